import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { useGoBack } from '@/hooks/useGoBack';
import { usePhotoActions } from '@/hooks/usePhotoActions';
import { useOriginalUri } from '@/hooks/usePhotoUri';
import { useSignatureGuard } from '@/hooks/useSignatureGuard';
import { useT } from '@/hooks/useT';
import type { Photo } from '@/types/photo';

export function PhotoActionBar({ photo, isOnlyPhoto }: { photo: Photo; isOnlyPhoto: boolean }) {
  const { id, jobId } = photo;
  const t = useT();
  const damaged = useOriginalUri(photo).isError;
  const router = useRouter();
  const goBack = useGoBack();
  const actions = usePhotoActions(jobId);
  const mayChange = useSignatureGuard(jobId);

  const markUp = async () => {
    if (await mayChange()) router.navigate(`/job/${jobId}/markup/${id}`);
  };
  const remove = async () => {
    if ((await actions.remove([id])) && isOnlyPhoto) goBack();
  };
  const tool = { stacked: true, variant: 'tinted', style: layout.fill } as const;
  return (
    <View style={layout.row}>
      <Button
        {...tool}
        icon="refresh"
        disabled={damaged}
        label={t('photos.rotate')}
        onPress={() => actions.rotate(id)}
      />
      <Button
        {...tool}
        icon="brush-outline"
        disabled={damaged}
        label={t('photos.markup.title')}
        onPress={markUp}
      />
      <Button {...tool} variant="danger" icon="trash-outline" label={t('common.delete')} onPress={remove} />
    </View>
  );
}
