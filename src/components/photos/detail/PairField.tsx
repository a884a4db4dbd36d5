import { Labelled } from '@/components/common/Labelled';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useT } from '@/hooks/useT';
import { findPairs, phaseOf, photosInPhase } from '@/report/photoPairs';
import type { Photo } from '@/types/photo';
import { PhotoStrip } from '../PhotoStrip';

interface PairFieldProps {
  job: JobPhotos;
  photo: Photo;
  onChange(partnerId: string | null): unknown;
}

/** Shows only for a before or an after that has something to be paired with. */
export function PairField({ job, photo, onChange }: PairFieldProps) {
  const t = useT();
  const phase = phaseOf(job, photo);
  if (phase !== 'before' && phase !== 'after') return null;
  const other = phase === 'before' ? 'after' : 'before';
  const candidates = photosInPhase(job, job.photos, other);
  if (candidates.length === 0) return null;

  const partner = findPairs(job, job.photos).find((pair) => pair[phase].id === photo.id)?.[other];
  const label = t(`photos.detail.partner.${other}`);
  return (
    <Labelled label={label} hint={t('photos.detail.pairHint')}>
      <PhotoStrip
        key={photo.id}
        label={label}
        noneLabel={t('photos.detail.noPair')}
        job={job}
        photos={candidates}
        value={partner?.id ?? null}
        onChange={onChange}
      />
    </Labelled>
  );
}
