import { useLocalSearchParams } from 'expo-router';
import { SelectPhotos } from '@/components/photos/select/SelectPhotos';
import { WithJobPhotos } from '@/components/photos/WithJobPhotos';
import { useT } from '@/hooks/useT';

export default function SelectPhotosScreen() {
  const t = useT();
  const { chosen } = useLocalSearchParams<{ chosen?: string }>();
  return (
    <WithJobPhotos title={t('photos.selecting.title')}>
      {(job) => <SelectPhotos job={job} firstChosenId={chosen} />}
    </WithJobPhotos>
  );
}
