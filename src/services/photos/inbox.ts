import pLimit from 'p-limit';
import type { Photo } from '@/types/photo';
import { AppError } from '@/utils/errors';
import { perApp } from '../perApp';
import type { Services } from '../services';
import { storedPath, storePhoto, type Arrival, type PhotoDetails } from './storePhoto';

// Every new picture waits here, beside a note of where it belongs, until its row is written.
// The note is written first and removed last, so whenever the app stops, start-up can carry on.
const INBOX = 'inbox';
const notePath = (id: string) => `${INBOX}/${id}.json`;
const picturePath = (id: string) => `${INBOX}/${id}.jpg`;

/** `uri` is a temporary file, which the inbox takes over. */
export type NewPicture = PhotoDetails & { uri: string };

const inboxOf = perApp(() => ({
  /** One at a time, which keeps the order of shooting and holds one full-size picture in memory. */
  inTurn: pLimit(1),
  arriving: new Set<string>(),
  storing: new Set<Promise<unknown>>(),
}));

/** Counts the work among what `whenShotsStored` waits for. */
export function whileStoring<Result>(services: Services, work: Promise<Result>): Promise<Result> {
  const { storing } = inboxOf(services);
  const forget = () => storing.delete(work);
  storing.add(work);
  work.then(forget, forget);
  return work;
}

/** Await it before reading a job for a recipient, or it would miss a shot just taken or held back by a full disk. */
export async function whenShotsStored(services: Services) {
  const { storing } = inboxOf(services);
  while (storing.size > 0) await Promise.allSettled([...storing]);
  await storeWaiting(services);
}

/** Runs work once the pictures that are now waiting have been stored. */
export const afterInbox = (services: Services, work: () => Promise<void>) => inboxOf(services).inTurn(work);

async function clear({ files }: Services, id: string) {
  await files.documents.remove(picturePath(id));
  await files.documents.remove(notePath(id));
}

/** For a picture that has no row and is not to get one. */
export async function withdraw(services: Services, id: string) {
  await services.files.documents.remove(storedPath(id));
  await clear(services, id);
}

const leaveToStartUp = () => undefined;

/** Two small file operations, after which the picture outlives a crash. */
export async function receive(services: Services, { uri, ...details }: NewPicture): Promise<Arrival> {
  const { documents } = services.files;
  const { arriving } = inboxOf(services);
  const arrival = { ...details, id: details.id ?? services.newId(), receivedAt: services.now() };
  arriving.add(arrival.id);
  try {
    await documents.write(notePath(arrival.id), JSON.stringify(arrival));
    await documents.adopt(uri, picturePath(arrival.id));
    if (!(await documents.size(picturePath(arrival.id)))) throw new AppError('photos.errors.emptyFile');
    return arrival;
  } catch (error) {
    await clear(services, arrival.id).catch(leaveToStartUp);
    throw error;
  } finally {
    arriving.delete(arrival.id);
  }
}

/** Null if the photo or its job has been deleted meanwhile. After a failure the picture is still waiting. */
export const deliver = (services: Services, arrival: Arrival): Promise<Photo | null> =>
  inboxOf(services).inTurn(async () => {
    const photo = await storePhoto(services, arrival, picturePath(arrival.id));
    await (photo ? clear : withdraw)(services, arrival.id).catch(leaveToStartUp);
    return photo;
  });

async function readNotes({ files }: Services): Promise<Arrival[]> {
  const notes = (await files.documents.list(INBOX)).filter(({ path }) => path.endsWith('.json'));
  const read = await Promise.allSettled(
    notes.map(async ({ path }) => JSON.parse(await files.documents.readText(path)) as Arrival),
  );
  return read
    .flatMap((note) => (note.status === 'fulfilled' ? note.value : []))
    .sort((a, b) => a.receivedAt - b.receivedAt);
}

async function storeWaiting(services: Services): Promise<number> {
  let waiting = 0;
  for (const arrival of await readNotes(services)) {
    if (inboxOf(services).arriving.has(arrival.id)) continue;
    if (await services.files.documents.size(picturePath(arrival.id))) {
      await deliver(services, arrival).catch(() => waiting++);
    } else {
      await clear(services, arrival.id).catch(leaveToStartUp);
    }
  }
  return waiting;
}

/** Stores whatever a stop or a full disk left waiting, and returns how many pictures must wait on. */
export async function finishInbox(services: Services): Promise<number> {
  const waiting = await whileStoring(services, storeWaiting(services));
  await afterInbox(services, async () => {});
  return waiting;
}
