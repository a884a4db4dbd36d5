import { Stack } from 'expo-router';
import { CaptionRun } from '@/components/photos/CaptionRun';
import { WithJobPhotos } from '@/components/photos/WithJobPhotos';
import { useT } from '@/hooks/useT';

export default function CaptionsScreen() {
  const t = useT();
  return (
    <>
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <WithJobPhotos title={t('photos.list.captions')}>{(job) => <CaptionRun job={job} />}</WithJobPhotos>
    </>
  );
}
