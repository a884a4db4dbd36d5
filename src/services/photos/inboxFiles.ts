// Every new picture waits here, beside a note of where it belongs, until its row is written.
// The note is written first and removed last, so whenever the app stops, start-up can carry on.
import { INBOX_FOLDER } from '@/constants/storage';
import { AppError } from '@/utils/errors';
import type { Services } from '../services';
import type { Arrival } from './storePhoto';

const notePath = (id: string) => `${INBOX_FOLDER}/${id}.json`;
export const waitingPath = (id: string) => `${INBOX_FOLDER}/${id}.jpg`;
const idOf = (path: string) => path.slice(INBOX_FOLDER.length + 1, path.lastIndexOf('.'));

export const isWaiting = async ({ files }: Services, id: string) =>
  !!(await files.documents.size(waitingPath(id)));

/** Two small file operations, after which the picture outlives a crash. */
export async function putInInbox(services: Services, arrival: Arrival, uri: string) {
  const { documents } = services.files;
  await documents.write(notePath(arrival.id), JSON.stringify(arrival));
  await documents.adopt(uri, waitingPath(arrival.id));
  if (!(await isWaiting(services, arrival.id))) throw new AppError('photos.errors.emptyFile');
}

export async function clearFromInbox({ files }: Services, id: string) {
  await files.documents.remove(waitingPath(id));
  await files.documents.remove(notePath(id));
}

/** In the order received. `arrival` is null where the note is lost or spoiled. */
export async function listInbox({ files: { documents } }: Services) {
  const ids = new Set((await documents.list(INBOX_FOLDER)).map(({ path }) => idOf(path)));
  const readArrival = async (id: string) => JSON.parse(await documents.readText(notePath(id))) as Arrival;
  const listed = await Promise.all(
    [...ids].map(async (id) => ({ id, arrival: await readArrival(id).catch(() => null) })),
  );
  return listed.sort((a, b) => (a.arrival?.receivedAt ?? 0) - (b.arrival?.receivedAt ?? 0));
}
