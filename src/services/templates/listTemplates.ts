import { BUILT_IN_TEMPLATES, DEFAULT_TEMPLATE } from '@/constants/templates';
import type { BuiltInTemplate } from '@/constants/templates/define';
import { selectOwnTemplates } from '@/db/templates';
import type { Job, OwnTemplate } from '@/types/job';
import type { Language } from '@/types/preferences';
import { AppError } from '@/utils/errors';
import { loadLocale, loadPreferences } from '../preferences';
import type { Services } from '../services';

/** A built-in template in one language, or one of the user's own. */
export interface Template extends Omit<OwnTemplate, 'updatedAt'> {
  own: boolean;
}

export const translateTemplate = (template: BuiltInTemplate, language: Language): Template => ({
  id: template.id,
  name: template.name[language],
  sections: template.sections.map(({ key, phase }) => ({ key, label: null, phase })),
  checks: template.checks.flatMap(({ area, labels }) =>
    labels.map((label) => ({ area: area[language], label: label[language] })),
  ),
  own: false,
});

export async function listTemplates(services: Services): Promise<Template[]> {
  const { language } = await loadLocale(services);
  const ownTemplates = await services.database.read(selectOwnTemplates);
  return [
    ...BUILT_IN_TEMPLATES.map((template) => translateTemplate(template, language)),
    ...ownTemplates.map((template) => ({ ...template, own: true })),
  ];
}

export function requireTemplate(templates: Template[], templateId: string): Template {
  const template = templates.find(({ id }) => id === templateId);
  if (!template) throw new AppError('templates.errors.unknown', { id: templateId });
  return template;
}

/** The template last used, if it still exists. */
export async function usualTemplateId(services: Services): Promise<string> {
  const { lastTemplateId } = await loadPreferences(services);
  const templates = await listTemplates(services);
  return (templates.find(({ id }) => id === lastTemplateId) ?? DEFAULT_TEMPLATE).id;
}

/** What a job copies from its template. */
export const templateFields = (
  template: Template,
): Pick<Job, 'templateId' | 'templateName' | 'sections'> => ({
  templateId: template.id,
  templateName: template.own ? template.name : null,
  sections: template.sections,
});
