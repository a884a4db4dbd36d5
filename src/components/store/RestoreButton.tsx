import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { restorePurchases } from '@/services/purchases/purchase';

export function RestoreButton() {
  const t = useT();
  const restore = useAction(async (services) => {
    const { found } = await restorePurchases(services);
    if (found) toast.success(t('store.outcomes.restored'));
    else toast.info(t('store.outcomes.nothingToRestore'));
  });
  return (
    <Button
      label={t('store.restore')}
      icon="refresh"
      variant="tinted"
      busy={restore.busy}
      onPress={restore.run}
    />
  );
}
