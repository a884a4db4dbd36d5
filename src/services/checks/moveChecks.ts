import { updateCheckOrder } from '@/db/checks';
import { selectChecks } from '@/db/jobRecord';
import { groupChecks, type CheckGroup } from '@/report/checkGroups';
import type { Services } from '../services';

/** One place up or down. */
export type Step = -1 | 1;

function moved<Item>(items: Item[], isMoving: (item: Item) => boolean, step: Step): Item[] {
  const others = items.filter((item) => !isMoving(item));
  others.splice(Math.max(0, items.findIndex(isMoving) + step), 0, ...items.filter(isMoving));
  return others;
}

const rearrange = (
  { database, now }: Services,
  jobId: string,
  change: (groups: CheckGroup[]) => CheckGroup[],
) =>
  database.write(async (db) => {
    const groups = change(groupChecks(await selectChecks(db, jobId)));
    const listed = groups.flatMap((group) => group.checks);
    await updateCheckOrder(db, listed, now());
  });

/** Moves a check within its area. */
export const moveCheck = (services: Services, jobId: string, checkId: string, step: Step) =>
  rearrange(services, jobId, (groups) =>
    groups.map(({ area, checks }) => ({ area, checks: moved(checks, ({ id }) => id === checkId, step) })),
  );

export const moveArea = (services: Services, jobId: string, area: string, step: Step) =>
  rearrange(services, jobId, (groups) => moved(groups, (group) => group.area === area, step));
