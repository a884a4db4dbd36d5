import { polishes, selectPolish } from '@/db/polishes';
import { updateJob } from '../jobs/updateJob';
import type { Services } from '../services';

export const loadPolish = ({ database }: Services, jobId: string) =>
  database.read((db) => selectPolish(db, jobId));

export async function discardPolish({ database }: Services, jobId: string) {
  await database.write((db) => polishes.remove(db, jobId));
}

/** The text is saved first, so a crash in between offers the result again and never loses it. */
export async function acceptPolish(services: Services, jobId: string) {
  const polish = await loadPolish(services, jobId);
  if (!polish?.result) return;
  await updateJob(services, jobId, { finalText: polish.result });
  await discardPolish(services, jobId);
}
