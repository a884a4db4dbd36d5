// Each schema must still produce the app's type. A new field therefore needs a default here, or a new version.
import { z } from 'zod';
import { LAYOUTS } from '@/report/layouts';
import type { Client, Company } from '@/types/business';
import {
  CHECK_RESULTS,
  ISSUE_STATUSES,
  PRIORITIES,
  type CheckItem,
  type Issue,
  type Signature,
} from '@/types/findings';
import { JOB_STATUSES, PHASES, PHRASE_KINDS, type Job, type OwnTemplate, type Phrase } from '@/types/job';
import type { ShareLink } from '@/types/link';
import { ROTATIONS, type Photo } from '@/types/photo';
import { CALENDARS, LANGUAGES, PDF_SIZES, type Preferences } from '@/types/preferences';

/** Ids become parts of cache paths and URLs. */
export const id = z.string().regex(/^[\w-]+$/);
const text = z.string();
const number = z.number();
const flag = z.boolean();
const instant = z.number();
const place = { lat: number.nullable(), lng: number.nullable() };
const point = z.object({ x: number, y: number });
const sections = z.array(z.object({ key: text, label: text.nullable(), phase: z.enum(PHASES) }));

export const jobRow = z.object({
  id,
  title: text.nullable(),
  templateId: text,
  templateName: text.nullable(),
  sections,
  clientId: text.nullable(),
  propertyName: text,
  address: text,
  addressee: text,
  ...place,
  createdAt: instant,
  status: z.enum(JOB_STATUSES),
  sentAt: instant.nullable(),
  draftText: text,
  finalText: text.nullable(),
  layout: z.enum(LAYOUTS),
  coverEnabled: flag.nullable(),
  customerAbsent: flag,
  previousJobId: text.nullable(),
  updatedAt: instant,
}) satisfies z.ZodType<Job>;

export const photoRow = z.object({
  id,
  jobId: id,
  section: text,
  filePath: text,
  width: number,
  height: number,
  byteSize: number,
  rotation: z.literal(ROTATIONS),
  caption: text,
  area: text,
  takenAt: instant.nullable(),
  ...place,
  order: number,
  beforePhotoId: text.nullable(),
  marks: z.array(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.enum(['circle', 'arrow', 'mask']), from: point, to: point }),
      z.object({ kind: z.literal('freehand'), points: z.array(point) }),
    ]),
  ),
  excluded: flag,
  updatedAt: instant,
}) satisfies z.ZodType<Photo>;

export const issueRow = z.object({
  id,
  jobId: id,
  description: text,
  priority: z.enum(PRIORITIES),
  status: z.enum(ISSUE_STATUSES),
  photoId: text.nullable(),
  createdAt: instant,
  resolvedAt: instant.nullable(),
  updatedAt: instant,
}) satisfies z.ZodType<Issue>;

export const checkRow = z.object({
  id,
  jobId: id,
  area: text,
  label: text,
  result: z.enum(CHECK_RESULTS),
  reading: text,
  note: text,
  photoId: text.nullable(),
  order: number,
  updatedAt: instant,
}) satisfies z.ZodType<CheckItem>;

export const signatureRow = z.object({
  jobId: id,
  signerName: text,
  imagePath: text,
  signedAt: instant,
  digest: text,
  textDigest: text,
  textUpdatedAt: instant.nullable(),
  updatedAt: instant,
}) satisfies z.ZodType<Signature>;

export const clientRow = z.object({
  id,
  name: text,
  addressee: text,
  defaultLayout: z.enum(LAYOUTS),
  defaultTemplateId: text,
  coverEnabled: flag,
  updatedAt: instant,
}) satisfies z.ZodType<Client>;

export const templateRow = z.object({
  id: text,
  name: text,
  sections,
  checks: z.array(z.object({ area: text, label: text })),
  updatedAt: instant,
}) satisfies z.ZodType<OwnTemplate>;

export const phraseRow = z.object({
  id: text,
  kind: z.enum(PHRASE_KINDS),
  text,
  saved: flag,
  updatedAt: instant,
}) satisfies z.ZodType<Phrase>;

export const linkRow = z.object({
  id,
  jobId: id,
  url: text,
  token: text,
  revokeKey: text,
  digest: text,
  photoMasks: z.record(text, text),
  createdAt: instant,
  expiresAt: instant,
  revoked: flag,
  updatedAt: instant,
}) satisfies z.ZodType<ShareLink>;

export const companyRow = z.object({
  tradeName: text,
  businessName: text,
  sealPath: text.nullable(),
  companyInfo: text,
  logoPath: text.nullable(),
  coverEnabled: flag,
  issueSummaryEnabled: flag,
  updatedAt: instant,
}) satisfies z.ZodType<Company>;

export const preferencesRow = z.object({
  language: z.enum(LANGUAGES).nullable(),
  calendar: z.enum(CALENDARS),
  pdfSize: z.enum(PDF_SIZES),
  lastTemplateId: text.nullable(),
}) satisfies z.ZodType<Partial<Preferences>>;
