import { useState } from 'react';
import { Keyboard } from 'react-native';
import { QuickShotSheet } from '@/components/camera/QuickShotSheet';
import { Button } from '@/components/common/Button';
import { Labelled } from '@/components/common/Labelled';
import type { Finding } from '@/constants/templates/define';
import { useJobPhotos } from '@/hooks/useJobPhotos';
import { useSignatureGuard } from '@/hooks/useSignatureGuard';
import { useT } from '@/hooks/useT';
import { inSectionOrder } from '@/report/photoSections';
import { sectionForFinding } from '@/services/photos/sectionForFinding';
import { PhotoStrip } from './PhotoStrip';

interface PhotoChooserProps {
  jobId: string;
  finding: Finding;
  /** Given to a photo that is taken here. */
  area?: string;
  value: string | null;
  onChange(photoId: string | null): unknown;
}

/** A labelled field that links one of a job's photos, or takes a new one. */
export function PhotoChooser({ jobId, finding, area, ...choice }: PhotoChooserProps) {
  const t = useT();
  const { data: job } = useJobPhotos(jobId);
  const mayChange = useSignatureGuard(jobId);
  const [shooting, setShooting] = useState(false);
  const label = t('photos.chooser.label');
  const section = job && sectionForFinding(job, finding);

  async function openCamera() {
    Keyboard.dismiss();
    setShooting(await mayChange());
  }
  return (
    <Labelled label={label}>
      {!!job?.photos.length && (
        <PhotoStrip
          // Drawn anew after a shot, so that it opens at the photo just taken.
          key={String(shooting)}
          label={label}
          noneLabel={t('photos.chooser.none')}
          job={job}
          photos={inSectionOrder(job, job.photos)}
          {...choice}
        />
      )}
      <Button label={t('photos.chooser.take')} icon="camera-outline" variant="tinted" onPress={openCamera} />
      {shooting && section && (
        <QuickShotSheet
          jobId={jobId}
          section={section}
          area={area}
          onShot={choice.onChange}
          onClose={() => setShooting(false)}
        />
      )}
    </Labelled>
  );
}
