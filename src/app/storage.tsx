import { CardSkeleton } from '@/components/common/CardSkeleton';
import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { CachesCard } from '@/components/storage/CachesCard';
import { FreeSpaceCard } from '@/components/storage/FreeSpaceCard';
import { HeldShots } from '@/components/storage/HeldShots';
import { UsageCard } from '@/components/storage/UsageCard';
import { useMeasured } from '@/hooks/useMeasured';
import { useT } from '@/hooks/useT';
import { measureUsage } from '@/services/storage/usage';

export default function StorageScreen() {
  const t = useT();
  const usage = useMeasured('storageUsage', [], measureUsage);
  return (
    <Screen title={t('storage.title')}>
      <HeldShots />
      <FreeSpaceCard />
      <Loaded query={usage} skeleton={<CardSkeleton count={2} />}>
        {(measured) => (
          <>
            <UsageCard usage={measured} />
            <CachesCard byteSize={measured.bytes.caches} onCleared={usage.refetch} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
