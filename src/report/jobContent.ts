import type { Translate } from '@/locales';
import type { Issuer } from '@/types/document';
import type { CheckItem, Signature } from '@/types/findings';
import type { Job, JobRecord } from '@/types/job';
import type { Photo } from '@/types/photo';
import type { Locale } from '@/types/preferences';
import { formatDateTime, formatIsoDate } from '@/utils/dates';
import { safeFileName } from '@/utils/fileName';
import { jobText, jobTitle, sectionLabel, undatedTitle } from './jobLabels';
import { arrangePhotos, type NumberedPhoto } from './photoRows';
import { signatureState, type SignatureState } from './signatureState';

/** What all the pages of one document share. */
export interface DocumentContext {
  t: Translate;
  locale: Locale;
  issuer: Issuer;
}

/** A photo with its details in words. Any of them may be empty. */
export interface ShownPhoto {
  photo: Photo;
  number: number;
  section: string;
  area: string;
  takenAt: string;
}

export interface ShownSection {
  label: string;
  /** Each row is a before with its after. */
  paired: boolean;
  areas: { area: string; rows: ShownPhoto[][] }[];
}

/** A job as its recipient reads it, in any layout. */
export interface JobContent {
  job: Job;
  title: string;
  /** The title where the date stands beside it, so that an unedited one doesn't repeat it. */
  heading: string;
  text: string;
  sections: ShownSection[];
  /** The same photos by number. */
  photos: ShownPhoto[];
  checks: CheckItem[];
  signature: (Signature & SignatureState & { imageLost: boolean }) | null;
}

function shownSections(job: Job, photos: Photo[], locale: Locale): ShownSection[] {
  const shown: ShownSection[] = [];
  for (const { sections, area, paired, rows } of arrangePhotos(job, photos).groups) {
    const inWords = ({ photo, number, section }: NumberedPhoto): ShownPhoto => ({
      photo,
      number,
      section: sectionLabel(section, locale.language),
      area: photo.area || area,
      takenAt: photo.takenAt === null ? '' : formatDateTime(photo.takenAt, locale),
    });
    const label = sections.map((section) => sectionLabel(section, locale.language)).join(' / ');
    const inArea = { area, rows: rows.map((row) => row.map(inWords)) };
    const last = shown.at(-1);
    if (last?.label === label && last.paired === paired) last.areas.push(inArea);
    else shown.push({ label, paired, areas: [inArea] });
  }
  return shown;
}

interface LostFiles {
  photos: Photo[];
  signatureImage: boolean;
}

export function jobContent(record: JobRecord, locale: Locale, lost: LostFiles): JobContent {
  const { job, checks, signature } = record;
  const sections = shownSections(
    job,
    record.photos.filter((photo) => !lost.photos.includes(photo)),
    locale,
  );
  const state = signatureState(record);
  return {
    job,
    title: jobTitle(job, locale),
    heading: undatedTitle(job, locale.language),
    text: jobText(job),
    sections,
    photos: sections.flatMap(({ areas }) => areas.flatMap(({ rows }) => rows.flat())),
    checks,
    signature: signature && state && { ...signature, ...state, imageLost: lost.signatureImage },
  };
}

export const jobFileName = (job: Job, title: string, extension: string) =>
  safeFileName([formatIsoDate(job.createdAt), job.propertyName, title], extension);
