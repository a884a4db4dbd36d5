import { DEFAULT_TEMPLATE } from '@/constants/templates';
import { LAYOUTS } from '@/report/layouts';
import { BLANK_ISSUE } from '@/services/issues/saveIssue';
import { CHECK_RESULTS, ISSUE_STATUSES, PRIORITIES } from '@/types/findings';
import { JOB_STATUSES } from '@/types/job';
import { ROTATIONS } from '@/types/photo';
import { CALENDARS, LANGUAGES, PDF_SIZES } from '@/types/preferences';
import dayjs from 'dayjs';
import { z } from 'zod';

/** Left out or null, a field takes the app's default. */
const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema
    .nullish()
    .transform((value) => value ?? undefined)
    .optional();

const orElse = <Schema extends z.ZodType>(schema: Schema, usual: z.output<Schema>) =>
  schema.nullish().transform((value) => value ?? usual);

const text = optional(z.string());
const flag = optional(z.boolean());

/** Spreadsheets and databases write 2027/01/07 09:00:00+0900, which is no more ambiguous than ISO's form. */
const toIso = (written: string) =>
  written
    .replaceAll('/', '-')
    .replace(' ', 'T')
    .replace(/(T.+[+-]\d\d)(\d\d)$/, '$1:$2');
const isoForms = [z.iso.datetime({ offset: true, local: true }), z.iso.date()];
/** Without an offset, in the local zone. */
const instant = z
  .string()
  .overwrite(toIso)
  .pipe(z.union(isoForms, 'Expected an ISO 8601 date, such as 2027-01-07 or 2027-01-07T09:00:00+09:00'))
  .transform((iso) => dayjs(iso).valueOf());
const point = z.object({ x: z.number(), y: z.number() });
const position = { lat: optional(z.number()), lng: optional(z.number()) };

const mark = z.union([
  z.object({ kind: z.enum(['circle', 'arrow', 'mask']), from: point, to: point }),
  z.object({ kind: z.literal('freehand'), points: z.array(point) }),
]);

// An `id` only links entries within the file. Each load makes new rows.
const photo = z.object({
  id: text,
  filePath: z.string(),
  section: text,
  rotation: optional(z.literal(ROTATIONS)),
  caption: text,
  area: text,
  takenAt: optional(instant),
  ...position,
  order: optional(z.int()),
  beforePhotoId: text,
  marks: optional(z.array(mark)),
  excluded: flag,
});

const issue = z.object({
  description: z.string(),
  priority: orElse(z.enum(PRIORITIES), BLANK_ISSUE.priority),
  status: orElse(z.enum(ISSUE_STATUSES), BLANK_ISSUE.status),
  photoId: text,
  createdAt: optional(instant),
});

const check = z.object({
  label: z.string(),
  area: orElse(z.string(), ''),
  result: orElse(z.enum(CHECK_RESULTS), 'unchecked'),
  reading: orElse(z.string(), ''),
  note: orElse(z.string(), ''),
  photoId: text,
});

const job = z.object({
  id: text,
  title: text,
  templateId: orElse(z.string(), DEFAULT_TEMPLATE.id),
  layout: optional(z.enum(LAYOUTS)),
  clientId: text,
  previousJobId: text,
  propertyName: text,
  address: text,
  addressee: text,
  ...position,
  createdAt: optional(instant),
  status: optional(z.enum(JOB_STATUSES)),
  sentAt: optional(instant),
  draftText: text,
  // An empty one means that nothing has been polished.
  finalText: optional(z.string().transform((polished) => polished || null)),
  coverEnabled: flag,
  customerAbsent: flag,
  photos: orElse(z.array(photo), []),
  issues: orElse(z.array(issue), []),
  /** In place of the template's own. */
  checks: optional(z.array(check)),
  signature: optional(
    z.object({ signerName: z.string(), imagePath: z.string(), signedAt: optional(instant) }),
  ),
});

const client = z.object({
  id: text,
  name: z.string(),
  addressee: orElse(z.string(), ''),
  defaultLayout: orElse(z.enum(LAYOUTS), 'report'),
  defaultTemplateId: orElse(z.string(), DEFAULT_TEMPLATE.id),
  coverEnabled: orElse(z.boolean(), false),
});

export const jobsFileSchema = z.object({
  locale: optional(z.enum(LANGUAGES)),
  calendar: optional(z.enum(CALENDARS)),
  timeZone: text,
  pdfSize: optional(z.enum(PDF_SIZES)),
  pro: flag,
  company: orElse(
    z.object({
      tradeName: text,
      businessName: text,
      companyInfo: text,
      logoPath: text,
      coverEnabled: flag,
      issueSummaryEnabled: flag,
    }),
    {},
  ),
  period: optional(z.object({ from: instant, to: instant, clientId: text })),
  clients: orElse(z.array(client), []),
  jobs: orElse(z.array(job), []),
});

export type JobsFile = z.input<typeof jobsFileSchema>;
export type ParsedJobsFile = z.output<typeof jobsFileSchema>;
