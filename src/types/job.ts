import type { CheckItem, Issue, Signature } from './findings';
import type { Photo } from './photo';

/** Filled in by `report/layouts`, which this folder may not import. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Registered {}
export type Layout = Registered['layout'];

export const JOB_STATUSES = ['draft', 'sent'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const PHASES = ['before', 'during', 'after', 'none'] as const;
export type Phase = (typeof PHASES)[number];

export interface Section {
  key: string;
  /** Null for a built-in section, whose label is translated from its key when shown. */
  label: string | null;
  phase: Phase;
}

/** Instants, here and in every other record, are milliseconds since the epoch. */
export interface Job {
  id: string;
  /** Null until the user edits it: the title then follows the template, date and language. */
  title: string | null;
  templateId: string;
  /** A copy of the name of the user's own template. Null for a built-in one. */
  templateName: string | null;
  /** The job's own copy, so that editing a template never alters an old report. */
  sections: Section[];
  clientId: string | null;
  propertyName: string;
  address: string;
  /** As printed, with its 御中 or 様. */
  addressee: string;
  lat: number | null;
  lng: number | null;
  /** The job's date, which the user can correct. */
  createdAt: number;
  status: JobStatus;
  sentAt: number | null;
  draftText: string;
  /** Null until a polish is accepted. From then on this is the text that shows and prints. */
  finalText: string | null;
  layout: Layout;
  /** The client's choice. Null leaves it to the company's setting. */
  coverEnabled: boolean | null;
  customerAbsent: boolean;
  previousJobId: string | null;
  updatedAt: number;
}

/** A job with all that belongs to it. Photos and checks are in the user's order. */
export interface JobRecord {
  job: Job;
  photos: Photo[];
  checks: CheckItem[];
  issues: Issue[];
  signature: Signature | null;
}

export interface OwnTemplate {
  id: string;
  name: string;
  sections: Section[];
  checks: Pick<CheckItem, 'area' | 'label'>[];
  updatedAt: number;
}

export const PHRASE_KINDS = ['caption', 'sentence'] as const;
export type PhraseKind = (typeof PHRASE_KINDS)[number];

export interface Phrase {
  id: string;
  kind: PhraseKind;
  text: string;
  /** Saved phrases stay. The others are only the recently used. */
  saved: boolean;
  updatedAt: number;
}
