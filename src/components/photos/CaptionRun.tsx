import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { useCaption } from '@/hooks/useCaption';
import { useGoBack } from '@/hooks/useGoBack';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useLocale } from '@/hooks/useLocale';
import { usePhotoCursor, type PhotoCursor } from '@/hooks/usePhotoCursor';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import { sectionOf } from '@/report/photoSections';
import { CaptionField } from './CaptionField';
import { PhotoPager } from './detail/PhotoPager';
import { NoPhotoScreen } from './NoPhotoScreen';
import { Stage } from './Stage';

/** Captions one photo after another, from the first that has none. One field serves all, so the keyboard stays. */
export function CaptionRun({ job }: { job: JobPhotos }) {
  const t = useT();
  const cursor = usePhotoCursor(job, ({ caption, excluded }) => !caption && !excluded);
  return cursor ? (
    <Captioning job={job} cursor={cursor} />
  ) : (
    <NoPhotoScreen title={t('photos.list.captions')} />
  );
}

function Captioning({ job, cursor }: { job: JobPhotos; cursor: PhotoCursor }) {
  const t = useT();
  const goBack = useGoBack();
  const { language } = useLocale();
  const { photo, photos, index, goTo } = cursor;
  const caption = useCaption(photo);
  const section = sectionOf(job, photo);
  const isLast = index === photos.length - 1;

  function moveOn() {
    if (caption.error) return;
    if (isLast) goBack();
    else goTo(index + 1);
  }
  return (
    <Screen
      scroll={false}
      title={t('photos.detail.position', { number: index + 1, total: photos.length })}
      subtitle={[section && sectionLabel(section, language), photo.area].filter(Boolean).join(' · ')}
      actions={
        <Button
          label={t(isLast ? 'common.done' : 'photos.nextCaption')}
          disabled={!!caption.error}
          onPress={moveOn}
        />
      }
      footer={
        <CaptionField
          jobId={job.jobId}
          caption={caption}
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          // The same, by the only name that react-native-web knows.
          blurOnSubmit={false}
          onSubmitEditing={moveOn}
        />
      }
    >
      <Stage>{(frame) => <PhotoPager cursor={cursor} frame={frame} />}</Stage>
    </Screen>
  );
}
