import type { Services } from './services';

export const OUTBOX_FOLDER = 'outbox';

/** A fresh path in the cache for a file to be shared, which keeps its own name for the recipient. */
export const outboxPath = ({ newId }: Services, fileName: string) =>
  `${OUTBOX_FOLDER}/${newId()}/${fileName}`;

/** Opens the share sheet and tells whether the file really left. Where the phone can't say, the user is asked. */
export async function shareOutboxFile(
  { files, shareSheet }: Services,
  { path, mimeType }: { path: string; mimeType: string },
  askIfSent: () => Promise<boolean>,
): Promise<boolean> {
  const name = path.slice(path.lastIndexOf('/') + 1);
  const outcome = await shareSheet.shareFile({ uri: await files.cache.uri(path), name, mimeType });
  return outcome === 'unknown' ? askIfSent() : outcome === 'completed';
}
