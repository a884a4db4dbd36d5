import { useLocalSearchParams } from 'expo-router';
import { LoadedScreen } from '@/components/common/LoadedScreen';
import { SelectPhotos } from '@/components/photos/select/SelectPhotos';
import { useJobId } from '@/hooks/useJob';
import { useJobPhotos } from '@/hooks/useJobPhotos';
import { useT } from '@/hooks/useT';

export default function SelectPhotosScreen() {
  const t = useT();
  const { chosen } = useLocalSearchParams<{ chosen?: string }>();
  return (
    <LoadedScreen title={t('photos.selecting.title')} query={useJobPhotos(useJobId())}>
      {(job) => <SelectPhotos job={job} firstChosenId={chosen} />}
    </LoadedScreen>
  );
}
