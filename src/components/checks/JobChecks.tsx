import { useRouter } from 'expo-router';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Loaded } from '@/components/common/Loaded';
import { useChecks } from '@/hooks/useChecks';
import { useT } from '@/hooks/useT';
import { CheckTally } from './CheckTally';
import { useMarkChecks } from './useMarkChecks';

export function JobChecks({ jobId }: { jobId: string }) {
  const t = useT();
  const router = useRouter();
  const query = useChecks(jobId);
  const { markRest } = useMarkChecks(jobId);
  const open = () => router.push(`/job/${jobId}/checks`);
  return (
    <Card
      title={t('checks.title')}
      icon="list-outline"
      tone="green"
      action={
        query.data?.length === 0 && (
          <IconButton icon="add" variant="tinted" label={t('checks.add')} onPress={open} />
        )
      }
    >
      <Loaded query={query} skeleton={null}>
        {(checks) =>
          checks.length > 0 && (
            <>
              <CheckTally checks={checks} />
              <Button label={t('checks.open')} icon="create-outline" variant="tinted" onPress={open} />
              {checks.some(({ result }) => result === 'unchecked') && (
                <Button label={t('checks.markRest')} variant="neutral" onPress={markRest} />
              )}
            </>
          )
        }
      </Loaded>
    </Card>
  );
}
