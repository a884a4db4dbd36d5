import pLimit from 'p-limit';
import type { Db } from '@/db/database';
import { confirmRevoke, pendingRevokes, selectLiveLinks } from '@/db/links';
import type { ShareLink } from '@/types/link';
import { perApp } from '../perApp';
import { ServerError } from '../ports/server';
import type { Services } from '../services';

type Revocable = Pick<ShareLink, 'id' | 'revokeKey'>;

/** Ids of the shares being uploaded. Each has a revoke queued in case the app dies, which must wait till then. */
export const sharesUnderWay = perApp(() => new Set<string>());
const inTurn = perApp(() => pLimit(1));

export async function queueRevokes(db: Db, links: Revocable[], now: number) {
  for (const { id, revokeKey } of links) await pendingRevokes.put(db, id, { revokeKey }, now);
}

/** Call it in the transaction that deletes the job. Gives the number of links that are still live. */
export async function queueJobRevokes(db: Db, jobId: string, now: number): Promise<number> {
  const links = await selectLiveLinks(db, now, jobId);
  await queueRevokes(db, links, now);
  return links.length;
}

/** Tells the server of each queued revoke, and gives the number that must wait for the next try. */
export function sendPendingRevokes(services: Services): Promise<number> {
  const { database, network, shares, now } = services;
  return inTurn(services)(async () => {
    const due = await database.read(async (db) =>
      (await pendingRevokes.list(db)).filter(({ key }) => !sharesUnderWay(services).has(key)),
    );
    let waiting = due.length;
    if (waiting === 0 || !(await network.isOnline())) return waiting;

    for (const { key: id, payload } of due) {
      try {
        await shares.remove({ id, revokeKey: payload.revokeKey });
        await database.write((db) => confirmRevoke(db, id, now()));
        waiting -= 1;
      } catch (error) {
        // It stays queued. With the server out of reach, the rest would only time out one by one.
        if (error instanceof ServerError && error.status === null) break;
      }
    }
    return waiting;
  });
}

/** True if the links are gone, and false if they stay live until the server can be reached. */
export async function revokeLinks(services: Services, links: Revocable[]): Promise<boolean> {
  await services.database.write((db) => queueRevokes(db, links, services.now()));
  await sendPendingRevokes(services);
  const waiting = await services.database.read(pendingRevokes.list);
  return !waiting.some(({ key }) => links.some(({ id }) => id === key));
}
