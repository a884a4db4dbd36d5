import { useState, useSyncExternalStore } from 'react';
import { toast } from 'sonner-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { heldShotsOf, type HeldShot } from '@/services/photos/heldShots';
import { retryShots } from '@/services/photos/settleHeldShots';
import { idsOf } from '@/utils/lists';
import { HeldShotCard } from './HeldShotCard';

/** Shows only while there are shots that couldn't be added: one job's, or else all. */
export function HeldShots({ jobId }: { jobId?: string }) {
  const { onChange, list } = heldShotsOf(useServices());
  const shots = useSyncExternalStore(onChange, list).filter((shot) => !jobId || shot.jobId === jobId);
  return shots.length > 0 && <HeldShotsNotice shots={shots} />;
}

function HeldShotsNotice({ shots }: { shots: HeldShot[] }) {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const retrying = useAction(async (services) => {
    await retryShots(services, idsOf(shots));
    toast.success(t('storage.held.added', { count: shots.length }));
  });
  return (
    <>
      <Notice tone="amber" message={t('storage.held.notice', { count: shots.length })}>
        <Button label={t('storage.held.review')} onPress={() => setOpen(true)} />
      </Notice>
      {isOpen && (
        <Sheet
          title={t('storage.held.title')}
          onClose={() => setOpen(false)}
          footer={
            <Button
              icon="refresh"
              label={t('common.retry')}
              busy={retrying.busy}
              onPress={() => retrying.run()}
            />
          }
        >
          {shots.map((shot) => (
            <HeldShotCard key={shot.id} shot={shot} />
          ))}
        </Sheet>
      )}
    </>
  );
}
