import { beforesLackingAfter } from '@/report/photoPairs';
import type { Sectioned } from '@/report/photoSections';
import type { Photo } from '@/types/photo';

type Before = Pick<Photo, 'id' | 'area'> & Partial<Pick<Photo, 'order'>>;

/** How far the camera has got in walking through the befores that lack an after. */
export interface MatchWalk {
  /** The user's own choice of before. Null is "no pair", and undefined leaves it to the walk. */
  chosenId?: string | null;
  /** The order of the before last shot or skipped. The walk goes on from there, and comes round again. */
  passedOrder: number;
  /** Befores whose after has been shot and may not be stored yet. */
  shotIds: string[];
  /** Befores shot since the camera opened. One that isn't stored yet still gets its after. */
  fresh: Before[];
}

export const WALK_START: MatchWalk = { passedOrder: -Infinity, shotIds: [], fresh: [] };

/** `partner` is what the next shot pairs with, and `target` is the same once there is a photo of it to show. */
export function nextMatch(
  job: Sectioned,
  photos: Photo[],
  { chosenId, passedOrder, shotIds, fresh }: MatchWalk,
) {
  const lacksShot = ({ id }: Before) => !shotIds.includes(id);
  const waiting = beforesLackingAfter(job, photos).filter(lacksShot);
  if (chosenId === null) return { waiting };

  const target =
    photos.find(({ id }) => id === chosenId) ??
    waiting.find(({ order }) => order > passedOrder) ??
    waiting[0];
  const isUnstored = ({ id }: Before) => !photos.some((photo) => photo.id === id);
  return { waiting, target, partner: target ?? fresh.filter(lacksShot).find(isUnstored) };
}

/** A new before also ends a pause, for those who finish one room at a time. */
export const withFresh = (walk: MatchWalk, before: Before): MatchWalk => ({
  ...walk,
  chosenId: undefined,
  fresh: [...walk.fresh, before],
});

export const afterShooting = (walk: MatchWalk, { id, order }: Before): MatchWalk => ({
  ...walk,
  chosenId: undefined,
  passedOrder: order ?? walk.passedOrder,
  shotIds: [...walk.shotIds, id],
});

/** Skipping the only one left would bring it straight back, so that stops the pairing. */
export const afterSkipping = (walk: MatchWalk, target: Photo, waiting: Photo[]): MatchWalk => ({
  ...walk,
  chosenId: waiting.some(({ id }) => id !== target.id) ? undefined : null,
  passedOrder: target.order,
});

/** A failed before is forgotten, and a failed after brings its before back. */
export const afterFailing = (walk: MatchWalk, shotId: string, partner?: Before): MatchWalk => ({
  ...walk,
  chosenId: partner?.id ?? walk.chosenId,
  shotIds: walk.shotIds.filter((id) => id !== partner?.id),
  fresh: walk.fresh.filter(({ id }) => id !== shotId),
});
