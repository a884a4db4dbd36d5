import { beforesLackingAfter } from '@/report/photoPairs';
import type { Sectioned } from '@/report/photoSections';
import type { Photo } from '@/types/photo';

/** How far the camera has got in walking through the befores that lack an after. */
export interface MatchWalk {
  /** The user's own choice of before. Null is "no pair", and undefined leaves it to the walk. */
  chosenId?: string | null;
  /** The order of the before last shot or skipped. The walk goes on from there, and comes round again. */
  passedOrder: number;
  /** Befores whose after has been shot and may not be stored yet. */
  shotIds: string[];
}

export const WALK_START: MatchWalk = { passedOrder: -Infinity, shotIds: [] };

export function nextMatch(job: Sectioned, photos: Photo[], { chosenId, passedOrder, shotIds }: MatchWalk) {
  const waiting = beforesLackingAfter(job, photos).filter(({ id }) => !shotIds.includes(id));
  const next =
    photos.find(({ id }) => id === chosenId) ??
    waiting.find(({ order }) => order > passedOrder) ??
    waiting[0];
  return { waiting, target: chosenId === null ? null : (next ?? null) };
}

export const afterShooting = ({ shotIds }: MatchWalk, { id, order }: Photo): MatchWalk => ({
  passedOrder: order,
  shotIds: [...shotIds, id],
});

/** Skipping the only one left would bring it straight back, so that stops the pairing. */
export const afterSkipping = ({ shotIds }: MatchWalk, target: Photo, waiting: Photo[]): MatchWalk => ({
  chosenId: waiting.some(({ id }) => id !== target.id) ? undefined : null,
  passedOrder: target.order,
  shotIds,
});

export const afterFailing = (walk: MatchWalk, { id }: Photo): MatchWalk => ({
  ...walk,
  chosenId: id,
  shotIds: walk.shotIds.filter((shot) => shot !== id),
});
