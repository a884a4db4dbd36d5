import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useFreeSpace } from '@/hooks/useFreeSpace';
import { useT } from '@/hooks/useT';
import { formatBytes } from '@/utils/bytes';
import { LowSpaceNotice } from './LowSpaceNotice';

export function FreeSpaceCard() {
  const t = useT();
  const { data: space } = useFreeSpace();
  if (!space) return null;
  const roughly = Number(space.roomForPhotos.toPrecision(2)).toLocaleString('en');
  return (
    <Card>
      <ListRow
        icon="phone-portrait-outline"
        title={t('storage.free', { size: formatBytes(space.freeBytes) })}
        detail={space.isLow ? undefined : t('storage.room', { number: roughly })}
      />
      <LowSpaceNotice />
    </Card>
  );
}
