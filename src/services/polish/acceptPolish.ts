import { updateJob } from '../jobs/updateJob';
import type { Services } from '../services';
import { discardPolish, loadPolish } from './requestPolish';

/** The text is saved first, so a crash in between offers the result again and never loses it. */
export async function acceptPolish(services: Services, jobId: string) {
  const polish = await loadPolish(services, jobId);
  if (!polish?.result) return;
  await updateJob(services, jobId, { finalText: polish.result });
  await discardPolish(services, jobId);
}
