import { findBuiltInTemplate } from '@/constants/templates';
import type { Db } from '@/db/database';
import { deleteRows } from '@/db/deletions';
import { selectChecks } from '@/db/jobRecord';
import { putRows } from '@/db/rows';
import type { CheckItem } from '@/types/findings';
import type { OwnTemplate } from '@/types/job';
import { LANGUAGES } from '@/types/preferences';
import { BLANK_CHECK } from '../checks/saveCheck';
import type { Services } from '../services';
import { translateTemplate, type Template } from '../templates/listTemplates';

export type CheckName = OwnTemplate['checks'][number];

const isAmong = (names: CheckName[], check: CheckName) =>
  names.some(({ area, label }) => area === check.area && label === check.label);

const isBlank = ({ result, reading, note, photoId }: CheckItem) =>
  result === 'unchecked' && !reading && !note && !photoId;

/** The language may have been switched since the job took its copy. */
function checksInAnyLanguage(template: Template): CheckName[] {
  const builtIn = findBuiltInTemplate(template.id);
  return builtIn
    ? LANGUAGES.flatMap((language) => translateTemplate(builtIn, language).checks)
    : template.checks;
}

export const addBlankChecks = (
  { newId, now }: Services,
  db: Db,
  jobId: string,
  names: CheckName[],
  firstOrder = 0,
) =>
  putRows(
    db,
    'checks',
    names.map(({ area, label }, index) => ({
      ...BLANK_CHECK,
      id: newId(),
      jobId,
      area,
      label,
      order: firstOrder + index,
      updatedAt: now(),
    })),
  );

/** Swaps one template's checks for another's. Those that the user filled in or added stay. */
export async function swapTemplateChecks(
  services: Services,
  db: Db,
  jobId: string,
  { from, to }: { from: Template | undefined; to: Template },
) {
  const checks = await selectChecks(db, jobId);
  const brought = from ? checksInAnyLanguage(from) : [];
  const unused = checks.filter((check) => isBlank(check) && isAmong(brought, check));
  const kept = checks.filter((check) => !unused.includes(check));
  await deleteRows(db, 'checks', unused, services.now());
  const missing = to.checks.filter((check) => !isAmong(kept, check));
  await addBlankChecks(services, db, jobId, missing, (kept.at(-1)?.order ?? -1) + 1);
}
