import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { photosInPhase } from '@/report/photoPairs';
import { sectionOf } from '@/report/photoSections';
import { latestShot } from '@/services/photos/latestShot';
import {
  afterFailing,
  afterShooting,
  afterSkipping,
  nextMatch,
  WALK_START,
  withFresh,
} from '@/services/photos/matchWalk';
import type { PhotoDetails } from '@/services/photos/storePhoto';
import type { JobPhotos } from './useJobPhotos';

export type ShotPlan = ReturnType<typeof useShotPlan>;

/** Where the next shot goes: its section, its area and, for an after, its before. It opens where it left off. */
export function useShotPlan(job: JobPhotos, firstSection: string | undefined) {
  const { newId } = useServices();
  const latest = latestShot(job.photos);
  const [sectionKey, setSection] = useState(firstSection ?? latest?.section ?? '');
  const [ownArea, setOwnArea] = useState(latest?.area ?? '');
  const [walk, setWalk] = useState(WALK_START);
  // A photo may have been deleted on the screen that covered the camera.
  useFocusEffect(useCallback(() => setWalk((last) => ({ ...last, shotIds: [], fresh: [] })), []));

  const section = sectionOf(job, { section: sectionKey });
  const matching =
    section?.phase === 'after' && photosInPhase(job, job.photos, 'before').some((photo) => !photo.excluded);
  const { waiting, target, partner } = nextMatch(
    job,
    job.photos,
    section?.phase === 'after' ? walk : { ...walk, chosenId: null },
  );
  const details = {
    jobId: job.jobId,
    section: section?.key ?? sectionKey,
    area: partner?.area ?? ownArea,
  };

  /** On the walk, an area leads to its first before that still waits. */
  function setArea(area: string) {
    setOwnArea(area);
    if (matching) setWalk({ ...walk, chosenId: waiting.find((photo) => photo.area === area)?.id ?? null });
  }

  async function take(shoot: (details: PhotoDetails) => Promise<boolean>) {
    const shot = { ...details, id: newId(), beforePhotoId: partner?.id };
    if (partner) setWalk((last) => afterShooting(last, partner));
    if (section?.phase === 'before') setWalk((last) => withFresh(last, shot));
    setOwnArea(shot.area);
    if (!(await shoot(shot))) setWalk((last) => afterFailing(last, shot.id, partner));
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
