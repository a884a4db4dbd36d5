import { z } from 'zod';
import { JOB_LIMITS, SECTION_LABEL_LIMIT } from '@/constants/jobs';
import type { MessageKey } from '@/locales';
import { PHASES } from '@/types/job';
import { ADDRESSEE_LIMIT } from '@/utils/addressee';
import { foldText } from '@/utils/foldText';
import { optionalText, requiredText } from '@/utils/validation';

/** Pasted text may bring line breaks with it. */
const oneLine = (limit: number) => optionalText(limit).overwrite((text) => text.replace(/[\r\n\t]+/g, ' '));

export const jobRules = z.object({
  templateId: z.string(),
  clientId: z.string().nullable(),
  propertyName: oneLine(JOB_LIMITS.propertyName),
  address: oneLine(JOB_LIMITS.address),
  addressee: optionalText(ADDRESSEE_LIMIT),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  createdAt: z.number('jobs.form.badDate' satisfies MessageKey),
  // An emptied title follows the template again.
  title: oneLine(JOB_LIMITS.title)
    .nullable()
    .transform((title) => title || null),
});
export type JobDetails = z.infer<typeof jobRules>;

export const BLANK_DETAILS = {
  title: null,
  clientId: null,
  propertyName: '',
  address: '',
  addressee: '',
  lat: null,
  lng: null,
} satisfies Partial<JobDetails>;

const namedSection = z.object({
  key: z.string(),
  label: requiredText(SECTION_LABEL_LIMIT, 'templates.errors.sectionEmpty'),
  phase: z.enum(PHASES),
});

export const sectionRules = z.object({
  sections: z
    .array(namedSection)
    .min(1, 'templates.errors.noSections' satisfies MessageKey)
    .superRefine((sections, faults) => {
      const names = sections.map(({ label }) => foldText(label));
      names.forEach((name, index) => {
        if (names.indexOf(name) === index) return;
        const message: MessageKey = 'templates.errors.sectionTwice';
        faults.addIssue({ code: 'custom', message, path: [index, 'label'] });
      });
    }),
});
export type NamedSections = z.infer<typeof sectionRules>;
