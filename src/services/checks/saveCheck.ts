import { z } from 'zod';
import { MAX_CHECK_CHARACTERS } from '@/constants/findings';
import { updateCheckOrder } from '@/db/checks';
import { selectChecks } from '@/db/jobRecord';
import { putRows } from '@/db/rows';
import { groupChecks } from '@/report/checkGroups';
import { CHECK_RESULTS, type CheckItem } from '@/types/findings';
import { optionalText, requiredText, validate } from '@/utils/validation';
import type { Services } from '../services';

export const checkSchema = z.object({
  area: optionalText(MAX_CHECK_CHARACTERS.area),
  label: requiredText(MAX_CHECK_CHARACTERS.label, 'checks.errors.empty'),
  result: z.enum(CHECK_RESULTS),
  reading: optionalText(MAX_CHECK_CHARACTERS.reading),
  note: optionalText(MAX_CHECK_CHARACTERS.note),
  photoId: z.string().nullable(),
});
type CheckFields = z.infer<typeof checkSchema>;

export const BLANK_CHECK: CheckFields = {
  area: '',
  label: '',
  result: 'unchecked',
  reading: '',
  note: '',
  photoId: null,
};

export type CheckDraft = Pick<CheckItem, 'jobId'> & Partial<CheckFields & Pick<CheckItem, 'id'>>;

/** Adds a check or, given the id of one, changes it. A check that is new to an area goes to that area's end. */
export function saveCheck({ database, now, newId }: Services, draft: CheckDraft): Promise<CheckItem> {
  return database.write(async (db) => {
    const checks = await selectChecks(db, draft.jobId);
    const saved = checks.find(({ id }) => id === draft.id);
    const check: CheckItem = {
      ...validate(checkSchema, { ...BLANK_CHECK, ...saved, ...draft }),
      id: saved?.id ?? newId(),
      jobId: draft.jobId,
      order: saved?.order ?? checks.length,
      updatedAt: now(),
    };
    await putRows(db, 'checks', [check]);
    if (saved?.area === check.area) return check;

    const others = checks.filter((other) => other !== saved);
    const listed = groupChecks([...others, check]).flatMap((group) => group.checks);
    await updateCheckOrder(db, listed, now());
    return { ...check, order: listed.indexOf(check) };
  });
}
