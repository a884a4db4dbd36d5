import { DEFAULT_TEMPLATE } from '@/constants/templates';
import { LAYOUTS } from '@/report/layouts';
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

const text = optional(z.string());
const flag = optional(z.boolean());
/** Without an offset, in the local zone. */
const instant = z
  .union([z.iso.datetime({ offset: true, local: true }), z.iso.date()], 'Expected an ISO 8601 date')
  .transform((written) => dayjs(written).valueOf());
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
  priority: z.enum(PRIORITIES).optional(),
  status: z.enum(ISSUE_STATUSES).optional(),
  photoId: text,
  createdAt: optional(instant),
});

const check = z.object({
  label: z.string(),
  area: z.string().optional(),
  result: z.enum(CHECK_RESULTS).optional(),
  reading: z.string().optional(),
  note: z.string().optional(),
  photoId: text,
});

const job = z.object({
  id: text,
  title: text,
  templateId: z.string().default(DEFAULT_TEMPLATE.id),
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
  photos: z.array(photo).default([]),
  issues: z.array(issue).default([]),
  /** In place of the template's own. */
  checks: optional(z.array(check)),
  signature: optional(
    z.object({ signerName: z.string(), imagePath: z.string(), signedAt: optional(instant) }),
  ),
});

const client = z.object({
  id: text,
  name: z.string(),
  addressee: z.string().default(''),
  defaultLayout: z.enum(LAYOUTS).default('report'),
  defaultTemplateId: z.string().default(DEFAULT_TEMPLATE.id),
  coverEnabled: z.boolean().default(false),
});

export const jobsFileSchema = z.object({
  locale: optional(z.enum(LANGUAGES)),
  calendar: optional(z.enum(CALENDARS)),
  timeZone: text,
  pdfSize: optional(z.enum(PDF_SIZES)),
  pro: flag,
  company: z
    .object({
      tradeName: text,
      businessName: text,
      companyInfo: text,
      logoPath: text,
      coverEnabled: flag,
      issueSummaryEnabled: flag,
    })
    .default({}),
  period: optional(z.object({ from: instant, to: instant, clientId: text })),
  clients: z.array(client).default([]),
  jobs: z.array(job).default([]),
});

export type JobsFile = z.input<typeof jobsFileSchema>;
export type ParsedJobsFile = z.output<typeof jobsFileSchema>;
