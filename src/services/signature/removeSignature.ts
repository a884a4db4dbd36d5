import { deleteSignatureRow } from '@/db/signatures';
import { tryRemovingDeletedFiles } from '../removeDeletedFiles';
import type { Services } from '../services';

export async function removeSignature(services: Services, jobId: string) {
  await services.database.write((db) => deleteSignatureRow(db, jobId, services.now()));
  await tryRemovingDeletedFiles(services);
}
