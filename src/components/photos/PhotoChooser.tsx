import { Labelled } from '@/components/common/Labelled';
import { useJobPhotos } from '@/hooks/useJobPhotos';
import { useT } from '@/hooks/useT';
import { inSectionOrder } from '@/report/photoSections';
import { PhotoStrip } from './PhotoStrip';

interface PhotoChooserProps {
  jobId: string;
  value: string | null;
  onChange(photoId: string | null): unknown;
}

/** A labelled field that links one of a job's photos. */
export function PhotoChooser({ jobId, ...choice }: PhotoChooserProps) {
  const t = useT();
  const { data: job } = useJobPhotos(jobId);
  const label = t('photos.chooser.label');
  return (
    <Labelled label={label} hint={job?.photos.length === 0 ? t('photos.chooser.empty') : undefined}>
      {!!job?.photos.length && (
        <PhotoStrip
          label={label}
          noneLabel={t('photos.chooser.none')}
          job={job}
          photos={inSectionOrder(job, job.photos)}
          {...choice}
        />
      )}
    </Labelled>
  );
}
