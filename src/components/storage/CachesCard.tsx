import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useFreeSpace } from '@/hooks/useFreeSpace';
import { useT } from '@/hooks/useT';
import { clearCaches } from '@/services/storage/usage';

export function CachesCard({ byteSize, onCleared }: { byteSize: number; onCleared(): unknown }) {
  const t = useT();
  const freeSpace = useFreeSpace();
  const clearing = useAction(async (services) => {
    await clearCaches(services);
    await Promise.all([freeSpace.refetch(), onCleared()]);
    toast.success(t('storage.cleared'));
  });
  return (
    <Card title={t('storage.caches')} icon="file-tray-full-outline">
      <Txt variant="detail" color={palette.mutedInk}>
        {t('storage.cachesHint')}
      </Txt>
      <Button
        variant="tinted"
        label={t('storage.clear')}
        disabled={byteSize === 0}
        busy={clearing.busy}
        onPress={() => clearing.run()}
      />
    </Card>
  );
}
