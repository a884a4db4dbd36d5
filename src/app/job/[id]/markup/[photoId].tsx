import { Stack, useLocalSearchParams } from 'expo-router';
import { Markup } from '@/components/photos/markup/Markup';
import { WithJobPhotos } from '@/components/photos/WithJobPhotos';
import { useT } from '@/hooks/useT';

export default function MarkupScreen() {
  const t = useT();
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <>
      {/* A stroke from the left edge must draw, not go back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <WithJobPhotos title={t('photos.markup.title')}>
        {(job) => <Markup job={job} photoId={photoId} />}
      </WithJobPhotos>
    </>
  );
}
