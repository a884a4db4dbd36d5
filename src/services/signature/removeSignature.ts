import { recordDeletions } from '@/db/deletions';
import { selectSignature } from '@/db/jobRecord';
import { deleteSignatureRow } from '@/db/signatures';
import { removeDeletedFiles } from '../removeDeletedFiles';
import type { Services } from '../services';

export async function removeSignature(services: Services, jobId: string) {
  await services.database.write(async (db) => {
    const signature = await selectSignature(db, jobId);
    if (!signature) return;
    await deleteSignatureRow(db, jobId);
    await recordDeletions(db, 'signatures', [{ id: jobId, filePath: signature.imagePath }], services.now());
  });
  await removeDeletedFiles(services);
}
