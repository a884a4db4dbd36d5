import { Stack, useLocalSearchParams } from 'expo-router';
import { PhotoDetail } from '@/components/photos/detail/PhotoDetail';
import { WithJobPhotos } from '@/components/photos/WithJobPhotos';
import { useT } from '@/hooks/useT';

export default function PhotoDetailScreen() {
  const t = useT();
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <>
      {/* A swipe turns to the previous photo, so only one from the edge goes back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <WithJobPhotos title={t('photos.detail.title')}>
        {(job) => <PhotoDetail key={photoId} job={job} firstId={photoId} />}
      </WithJobPhotos>
    </>
  );
}
