import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { useT } from '@/hooks/useT';

export function NoPhotoScreen({ title }: { title: string }) {
  const t = useT();
  const goBack = useGoBack();
  return (
    <Screen title={title}>
      <EmptyState icon="images-outline" title={t('photos.nothing.title')} hint={t('photos.nothing.hint')}>
        <Button label={t('photos.nothing.leave')} variant="tinted" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
