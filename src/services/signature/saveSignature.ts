import { z } from 'zod';
import { MAX_SIGNER_CHARACTERS } from '@/constants/findings';
import { replaceSignature } from '@/db/signatures';
import { signedDigest, textDigest } from '@/report/signatureState';
import type { Signature } from '@/types/findings';
import { AppError } from '@/utils/errors';
import { requiredText, validate } from '@/utils/validation';
import { loadJobRecord } from '../jobRecord';
import { whenShotsStored } from '../photos/inbox';
import { tryRemovingDeletedFiles } from '../removeDeletedFiles';
import type { Services } from '../services';

export const signerSchema = z.object({
  signerName: requiredText(MAX_SIGNER_CHARACTERS, 'signature.errors.noName'),
});

interface SignatureInput {
  jobId: string;
  signerName: string;
  /** The drawing, or null for an empty pad. */
  png: Uint8Array | null;
  signedAt?: number;
}

/** Signs the job as it stands now, in place of any earlier signature. */
export async function saveSignature(services: Services, input: SignatureInput): Promise<Signature> {
  const { database, files, now, newId } = services;
  const { signerName } = validate(signerSchema, input);
  if (!input.png?.length) throw new AppError('signature.errors.emptyPad');

  await whenShotsStored(services);
  const record = await loadJobRecord(services, input.jobId);
  const signature: Signature = {
    jobId: input.jobId,
    signerName,
    imagePath: `signatures/${newId()}.png`,
    signedAt: input.signedAt ?? now(),
    digest: signedDigest(record),
    textDigest: textDigest(record),
    textUpdatedAt: null,
    updatedAt: now(),
  };
  await files.documents.write(signature.imagePath, input.png);
  await database.write((db) => replaceSignature(db, signature));
  await tryRemovingDeletedFiles(services);
  return signature;
}
