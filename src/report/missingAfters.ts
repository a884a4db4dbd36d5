import type { JobRecord } from '@/types/job';
import { beforesLackingAfter, findPairs, photosInPhase } from './photoPairs';

/** Before photos that no after answers. For someone who doesn't pair photos, any after answers one. */
export function countMissingAfters({ job, photos }: Pick<JobRecord, 'job' | 'photos'>): number {
  const shown = photos.filter((photo) => !photo.excluded);
  const looseAfters = findPairs(job, shown).length > 0 ? 0 : photosInPhase(job, shown, 'after').length;
  return Math.max(0, beforesLackingAfter(job, shown).length - looseAfters);
}
