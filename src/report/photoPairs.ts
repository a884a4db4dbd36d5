import type { Phase } from '@/types/job';
import type { Photo } from '@/types/photo';
import { sectionOf, type Sectioned } from './photoSections';

interface PhotoPair {
  before: Photo;
  after: Photo;
}

export const phaseOf = (job: Sectioned, photo: Photo): Phase => sectionOf(job, photo)?.phase ?? 'none';

export const photosInPhase = (job: Sectioned, photos: Photo[], phase: Phase) =>
  photos.filter((photo) => phaseOf(job, photo) === phase);

export const canPair = ({ sections }: Sectioned) =>
  sections.some(({ phase }) => phase === 'before') && sections.some(({ phase }) => phase === 'after');

/** In the order of the befores. A link counts only while it runs from an after section to a before section. */
export function findPairs(job: Sectioned, photos: Photo[]): PhotoPair[] {
  const afters = new Map(photosInPhase(job, photos, 'after').map((after) => [after.beforePhotoId, after]));
  return photosInPhase(job, photos, 'before').flatMap((before) => {
    const after = afters.get(before.id);
    return after ? { before, after } : [];
  });
}

/** The before photos that would print with no after beside them. */
export function beforesLackingAfter(job: Sectioned, photos: Photo[]): Photo[] {
  if (!canPair(job)) return [];
  const shown = photos.filter((photo) => !photo.excluded);
  const matched = new Set(findPairs(job, shown).map(({ before }) => before));
  return photosInPhase(job, shown, 'before').filter((photo) => !matched.has(photo));
}
