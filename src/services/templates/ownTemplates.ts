import { z } from 'zod';
import { TEMPLATE_NAME_LIMIT } from '@/constants/jobs';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { deleteRows } from '@/db/deletions';
import { putRows } from '@/db/rows';
import { selectOwnTemplates } from '@/db/templates';
import type { MessageKey } from '@/locales';
import type { OwnTemplate } from '@/types/job';
import { foldText } from '@/utils/foldText';
import { requiredText, validate } from '@/utils/validation';
import { loadJobRecord } from '../jobRecord';
import type { Services } from '../services';

const isSameName = (one: string, other: string) => foldText(one) === foldText(other);

const isFreeName = (typed: string) =>
  !BUILT_IN_TEMPLATES.some(({ name }) => isSameName(name.ja, typed) || isSameName(name.en, typed));

export const templateRules = z.object({
  name: requiredText(TEMPLATE_NAME_LIMIT, 'templates.errors.nameEmpty').refine(
    isFreeName,
    'templates.errors.nameBuiltIn' satisfies MessageKey,
  ),
});

export const findOwnTemplate = async ({ database }: Services, name: string) =>
  (await database.read(selectOwnTemplates)).find((template) => isSameName(template.name, name));

/** Keeps a job's sections and checks under a name, in place of any own template that has it. */
export async function saveAsTemplate(services: Services, jobId: string, typedName: string) {
  const { name } = validate(templateRules, { name: typedName });
  const { job, checks } = await loadJobRecord(services, jobId);
  const template: OwnTemplate = {
    id: (await findOwnTemplate(services, name))?.id ?? services.newId(),
    name,
    sections: job.sections,
    checks: checks.map(({ area, label }) => ({ area, label })),
    updatedAt: services.now(),
  };
  await services.database.write((db) => putRows(db, 'templates', [template]));
  return template;
}

export const deleteOwnTemplate = ({ database, now }: Services, id: string) =>
  database.write((db) => deleteRows(db, 'templates', [{ id }], now()));
