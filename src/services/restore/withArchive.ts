import { AppError } from '@/utils/errors';
import { ArchiveError, readZip, type ZipArchive } from '../archive/readZip';
import type { PickedFile } from '../ports/system';
import type { Services } from '../services';

/** Keeps a picked ZIP open during the work, and refuses a bad one by its name. */
export async function withArchive<Result>(
  { files }: Services,
  picked: PickedFile,
  work: (zip: ZipArchive) => Promise<Result> | Result,
): Promise<Result> {
  const file = await files.openReader(picked.uri);
  try {
    return await work(await readZip(file));
  } catch (error) {
    if (!(error instanceof ArchiveError)) throw error;
    throw new AppError(`backup.refused.${error.fault}`, { file: picked.name, entry: error.entry });
  } finally {
    await file.close();
  }
}
