import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { photosInPhase } from '@/report/photoPairs';
import { sectionOf } from '@/report/photoSections';
import { latestShot } from '@/services/photos/latestShot';
import {
  afterFailing,
  afterShooting,
  afterSkipping,
  nextMatch,
  WALK_START,
} from '@/services/photos/matchWalk';
import type { PhotoDetails } from '@/services/photos/storePhoto';
import type { JobPhotos } from './useJobPhotos';

export type ShotPlan = ReturnType<typeof useShotPlan>;

/** Where the next shot goes: its section, its area and, for an after, its before. It opens where it left off. */
export function useShotPlan(job: JobPhotos, firstSection: string | undefined) {
  const latest = latestShot(job.photos);
  const [sectionKey, setSection] = useState(firstSection ?? latest?.section ?? '');
  const [ownArea, setOwnArea] = useState(latest?.area ?? '');
  const [walk, setWalk] = useState(WALK_START);
  // An after may have been deleted on the screen that covered the camera.
  useFocusEffect(useCallback(() => setWalk((last) => ({ ...last, shotIds: [] })), []));

  const section = sectionOf(job, { section: sectionKey });
  const matching =
    section?.phase === 'after' && photosInPhase(job, job.photos, 'before').some((photo) => !photo.excluded);
  const { waiting, target } = nextMatch(job, matching ? job.photos : [], walk);
  const details = {
    jobId: job.jobId,
    section: section?.key ?? sectionKey,
    area: target ? target.area : ownArea,
  };

  /** On the walk, an area leads to its first before that still waits. */
  function setArea(area: string) {
    setOwnArea(area);
    if (matching) setWalk({ ...walk, chosenId: waiting.find((photo) => photo.area === area)?.id ?? null });
  }

  async function take(shoot: (details: PhotoDetails) => Promise<boolean>) {
    if (target) setWalk((last) => afterShooting(last, target));
    setOwnArea(details.area);
    const stored = await shoot({ ...details, beforePhotoId: target?.id });
    if (!stored && target) setWalk((last) => afterFailing(last, target));
  }

  return {
    ...details,
    matching,
    waiting,
    target,
    take,
    setSection,
    setArea,
    choose: (chosenId: string | null) => setWalk({ ...walk, chosenId }),
    skip: () => target && setWalk(afterSkipping(walk, target, waiting)),
  };
}
