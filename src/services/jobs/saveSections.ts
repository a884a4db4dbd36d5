import { sectionLabel } from '@/report/jobLabels';
import { validate } from '@/utils/validation';
import { loadLocale } from '../preferences';
import type { Services } from '../services';
import { sectionRules, type NamedSections } from './jobRules';
import { updateJob } from './updateJob';

/** A built-in section that keeps its name goes on being translated. */
export async function saveSections(services: Services, jobId: string, input: NamedSections) {
  const { language } = await loadLocale(services);
  const sections = validate(sectionRules, input).sections.map((section) => {
    const builtIn = { ...section, label: null };
    return sectionLabel(builtIn, language) === section.label ? builtIn : section;
  });
  return updateJob(services, jobId, { sections });
}
