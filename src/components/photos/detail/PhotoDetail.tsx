import { useKeyboardState } from 'react-native-keyboard-controller';
import { Screen } from '@/components/common/Screen';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useLocale } from '@/hooks/useLocale';
import { usePhotoCursor } from '@/hooks/usePhotoCursor';
import { useT } from '@/hooks/useT';
import { formatDateTime } from '@/utils/dates';
import { NoPhotoScreen } from '../NoPhotoScreen';
import { Stage } from '../Stage';
import { PhotoActionBar } from './PhotoActionBar';
import { PhotoFields } from './PhotoFields';
import { PhotoPager } from './PhotoPager';

export function PhotoDetail({ job, firstId }: { job: JobPhotos; firstId: string }) {
  const t = useT();
  const locale = useLocale();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const cursor = usePhotoCursor(job, ({ id }) => id === firstId);
  if (!cursor) return <NoPhotoScreen title={t('photos.detail.title')} />;

  const { photo, photos, index } = cursor;
  return (
    <Screen
      scroll={false}
      title={t('photos.detail.position', { number: index + 1, total: photos.length })}
      subtitle={photo.takenAt === null ? t('photos.detail.noTime') : formatDateTime(photo.takenAt, locale)}
      footer={!typing && <PhotoActionBar photo={photo} isOnlyPhoto={photos.length === 1} />}
    >
      <Stage>{(frame) => <PhotoPager cursor={cursor} frame={frame} />}</Stage>
      <PhotoFields job={job} photo={photo} />
    </Screen>
  );
}
