import { countCharacters, draftProblem, MAX_DRAFT_CHARACTERS } from '@tsuzuri/contract';
import pLimit from 'p-limit';
import { selectJob } from '@/db/jobRecord';
import { polishes, type Polish } from '@/db/polishes';
import { updateEntitlement } from '@/db/settings';
import { jobText } from '@/report/jobLabels';
import { AppError, isAppError } from '@/utils/errors';
import { loadJobRecord } from '../jobRecord';
import { perApp } from '../perApp';
import { loadEntitlement, refreshEntitlement } from '../purchases/entitlement';
import type { Services } from '../services';
import { discardPolish, loadPolish } from './storedPolish';

const polishQueue = perApp(() => pLimit(1));

/** Why a text can't be sent, if it can't. */
export function draftError(draft: string): AppError | null {
  const problem = draftProblem(draft);
  if (!problem) return null;
  return new AppError(`polish.errors.${problem}`, {
    length: countCharacters(draft).toLocaleString('en'),
    limit: MAX_DRAFT_CHARACTERS.toLocaleString('en'),
  });
}

/** Offline the store is no help, and an earlier polish may already be paid for. */
export async function needsCredits(services: Services, jobId: string) {
  if ((await loadEntitlement(services)).aiCredits > 0 || (await loadPolish(services, jobId))) return false;
  return services.network.isOnline();
}

/** Stores the result and the new balance together. False when there was no credit. */
async function send(services: Services, jobId: string, polish: Polish) {
  const { credits, database, now } = services;
  const ask = () => credits.polish(polish.draft, polish.requestKey);
  const reply = await ask().catch(async (error) => {
    if (isAppError(error, 'polish.errors.noReply')) return ask();
    // A balance that was cached while the model worked lacks the credit that has now come back.
    if (isAppError(error, 'polish.errors.failed')) await refreshEntitlement(services).catch(() => undefined);
    throw error;
  });
  if (!reply) return false;
  await database.write(async (db) => {
    await polishes.put(db, jobId, { ...polish, result: reply.result }, now());
    await updateEntitlement(db, { aiCredits: reply.balance }, now());
  });
  return true;
}

/** On a new phone every key reads as unpaid until the refresh has found the wallet. */
async function statusOf(services: Services, { requestKey }: Polish) {
  await refreshEntitlement(services);
  return services.credits.polishStatus(requestKey);
}

/** The key is stored before anything is sent, so that a reply lost to a crash can be asked for again. */
async function polishToSend(services: Services, jobId: string, draft: string, unanswered: Polish | null) {
  const { database, newId, now } = services;
  if (unanswered?.draft === draft) return unanswered;
  // The text has changed since. If the earlier one was charged for, its result comes first.
  if (unanswered && (await statusOf(services, unanswered)) !== 'unpaid') return unanswered;

  const polish = { requestKey: newId(), draft, result: null };
  await database.write((db) => polishes.put(db, jobId, polish, now()));
  return polish;
}

/** Polishes the job's text, unless a result is already waiting. */
export function requestPolish(services: Services, jobId: string): Promise<'ready' | 'noCredits'> {
  return polishQueue(services)(async () => {
    const earlier = await loadPolish(services, jobId);
    if (earlier?.result) return 'ready';

    const draft = jobText((await loadJobRecord(services, jobId)).job);
    const error = draftError(draft);
    if (error) throw error;
    if (!(await services.network.isOnline())) throw new AppError('polish.errors.offline');

    const polish = await polishToSend(services, jobId, draft, earlier);
    if (await send(services, jobId, polish)) return 'ready';

    // Credits that the app knows of and the server doesn't may only need restoring.
    const expected = (await loadEntitlement(services)).aiCredits > 0;
    const restored = expected && (await refreshEntitlement(services)).aiCredits > 0;
    if (restored && (await send(services, jobId, polish))) return 'ready';
    await discardPolish(services, jobId);
    return 'noCredits';
  });
}

/** Fetches results that were charged for but never arrived. It spends no credit. */
export function collectLostPolishes(services: Services): Promise<void> {
  const { database } = services;
  return polishQueue(services)(async () => {
    for (const { key: jobId, payload: polish } of await database.read(polishes.list)) {
      const job = await database.read((db) => selectJob(db, jobId));
      if (job && polish.result) continue;
      const status = job && (await statusOf(services, polish));
      if (status === 'paid') await send(services, jobId, polish);
      else if (status !== 'running') await discardPolish(services, jobId);
    }
  });
}
