import { selectJobRecord, selectSignature } from '@/db/jobRecord';
import { signatureState, type SignatureState } from '@/report/signatureState';
import type { Signature } from '@/types/findings';
import type { Services } from '../services';

export type Signing = Pick<Signature, 'signerName' | 'imagePath' | 'signedAt'> & SignatureState;

/** Who signed and whether it still holds. An unsigned job costs one small query. */
export const loadSigning = ({ database }: Services, jobId: string): Promise<Signing | null> =>
  database.read(async (db) => {
    const signature = await selectSignature(db, jobId);
    const record = signature && (await selectJobRecord(db, jobId));
    const state = record && signatureState(record);
    return signature && state && { ...signature, ...state };
  });
