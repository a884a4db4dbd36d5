// The queue that takes each new picture from the inbox to its row.
import pLimit from 'p-limit';
import { selectPhoto } from '@/db/photos';
import type { Photo } from '@/types/photo';
import { AppError } from '@/utils/errors';
import { perApp } from '../perApp';
import type { Services } from '../services';
import { heldShotsOf } from './heldShots';
import { clearFromInbox, isWaiting, listInbox, putInInbox, waitingPath } from './inboxFiles';
import { storedPath, storePhoto, type Arrival, type PhotoDetails } from './storePhoto';

/** `uri` is a temporary file, which the inbox takes over. */
export type NewPicture = PhotoDetails & { uri: string };

/** One at a time, which keeps the order of shooting and holds one full-size picture in memory. */
const inTurn = perApp(() => pLimit(1));
const arrivingIds = perApp(() => new Set<string>());
const workUnderWay = perApp(() => new Set<Promise<unknown>>());

const leaveToNextTry = () => undefined;

/** Runs work once the pictures that are now waiting have been stored. */
export const afterInbox = <Result>(services: Services, work: () => Promise<Result>) => inTurn(services)(work);

/** Counts the work among what `whenShotsStored` waits for. */
export function whileStoring<Result>(services: Services, work: Promise<Result>): Promise<Result> {
  const forget = () => workUnderWay(services).delete(work);
  workUnderWay(services).add(work);
  work.then(forget, forget);
  return work;
}

export async function receive(services: Services, { uri, ...details }: NewPicture): Promise<Arrival> {
  const arrival = { ...details, id: details.id ?? services.newId(), receivedAt: services.now() };
  arrivingIds(services).add(arrival.id);
  try {
    await putInInbox(services, arrival, uri);
    return arrival;
  } catch (error) {
    await clearFromInbox(services, arrival.id).catch(leaveToNextTry);
    throw error;
  } finally {
    arrivingIds(services).delete(arrival.id);
  }
}

async function clear(services: Services, id: string) {
  await clearFromInbox(services, id).finally(() => heldShotsOf(services).release(id));
}

async function withdraw(services: Services, id: string) {
  const hasRow = await services.database.read((db) => selectPhoto(db, id));
  if (!hasRow) await services.files.documents.remove(storedPath(id));
  await clear(services, id);
}

type OnFailure = 'hold' | 'withdraw';

async function store(services: Services, arrival: Arrival, onFailure: OnFailure) {
  const { id, jobId, takenAt } = arrival;
  try {
    const photo = await storePhoto(services, arrival, waitingPath(id));
    await (photo ? clear : withdraw)(services, id).catch(leaveToNextTry);
    return photo;
  } catch (error) {
    if (onFailure === 'hold') heldShotsOf(services).hold({ id, jobId, takenAt, error });
    else await withdraw(services, id).catch(leaveToNextTry);
    throw error;
  }
}

/** Null if the photo or its job has been deleted meanwhile. */
export const deliver = (services: Services, arrival: Arrival, onFailure: OnFailure): Promise<Photo | null> =>
  afterInbox(services, () => store(services, arrival, onFailure));

/** Only on the user's word: it may be the one copy of the picture. */
export const discardShot = (services: Services, id: string) =>
  afterInbox(services, () => withdraw(services, id));

async function tryAgain(services: Services, id: string, arrival: Arrival | null) {
  if (arrivingIds(services).has(id)) return;
  if (!(await isWaiting(services, id))) await clear(services, id);
  else if (arrival) await store(services, arrival, 'hold');
  else heldShotsOf(services).hold({ id, error: new AppError('storage.held.noJob') });
}

/**
 * Waits for the shots just taken, and tries again those that a stop or a failure left behind.
 * Await it before reading a job for a recipient.
 */
export async function whenShotsStored(services: Services) {
  const underWay = workUnderWay(services);
  while (underWay.size > 0) await Promise.allSettled([...underWay]);
  for (const { id, arrival } of await listInbox(services)) {
    await afterInbox(services, () => tryAgain(services, id, arrival)).catch(leaveToNextTry);
  }
}
