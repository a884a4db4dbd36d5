import { Stack, useLocalSearchParams } from 'expo-router';
import { Camera } from '@/components/camera/Camera';
import { WithJobPhotos } from '@/components/photos/WithJobPhotos';
import { useT } from '@/hooks/useT';

export default function CameraScreen() {
  const t = useT();
  const { section } = useLocalSearchParams<{ section?: string }>();
  return (
    <>
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <WithJobPhotos title={t('camera.title')}>
        {(job) => <Camera job={job} firstSection={section} />}
      </WithJobPhotos>
    </>
  );
}
