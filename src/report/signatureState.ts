import type { JobRecord } from '@/types/job';
import { digestOf } from '@/utils/digest';
import { jobText } from './jobLabels';

type Signable = Pick<JobRecord, 'job' | 'photos' | 'checks'>;

export interface SignatureState {
  /** The property, date, photos or checks differ from what was signed for. */
  changed: boolean;
  /** Set while the text or a caption differs from what it was at signing. */
  textUpdatedAt: number | null;
}

const inAnyOrder = (rows: unknown[][]) => rows.map((row) => JSON.stringify(row)).sort();
const shownPhotos = ({ photos }: Signable) => photos.filter((photo) => !photo.excluded);

// Stored signatures are compared with these. To vouch for something else, add a version and keep this one.
const VERSION = 'v1';

/** What a signature vouches for. Layout, rotation, order, language, paths and Pro are no part of it. */
export function signedDigest(record: Signable): string {
  const { propertyName, address, createdAt } = record.job;
  const photos = shownPhotos(record).map(({ id, section, marks }) => [
    id,
    section,
    marks.map((mark) => [
      mark.kind,
      (mark.kind === 'freehand' ? mark.points : [mark.from, mark.to]).map(({ x, y }) => [x, y]),
    ]),
  ]);
  const checks = record.checks.map((check) => [
    check.area,
    check.label,
    check.result,
    check.reading,
    check.note,
    check.photoId,
  ]);
  return `${VERSION}:${digestOf([propertyName, address, createdAt, inAnyOrder(photos), inAnyOrder(checks)])}`;
}

/** The wording, which may be polished after signing. */
export function textDigest(record: Signable): string {
  const captions = shownPhotos(record)
    .map(({ id, caption, area }) => [id, caption.trim(), area])
    .filter(([, caption, area]) => caption || area);
  return `${VERSION}:${digestOf([jobText(record.job).trim(), inAnyOrder(captions)])}`;
}

/** Null for a job that nobody has signed. */
export function signatureState(record: JobRecord): SignatureState | null {
  const { job, photos, signature } = record;
  if (!signature) return null;
  const lastWriteAt = photos.reduce((latest, photo) => Math.max(latest, photo.updatedAt), job.updatedAt);
  return {
    changed: signature.digest !== signedDigest(record),
    textUpdatedAt:
      signature.textDigest === textDigest(record) ? null : (signature.textUpdatedAt ?? lastWriteAt),
  };
}
