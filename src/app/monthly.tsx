import { EmptyState } from '@/components/common/EmptyState';
import { Loaded } from '@/components/common/Loaded';
import { Screen } from '@/components/common/Screen';
import { SeeProButton } from '@/components/common/SeeProButton';
import { CreateMonthly } from '@/components/monthly/CreateMonthly';
import { MonthlyJobs } from '@/components/monthly/MonthlyJobs';
import { PeriodCard } from '@/components/monthly/PeriodCard';
import { useMonthlySelection } from '@/hooks/useMonthlySelection';
import { usePro } from '@/hooks/usePro';
import { useT } from '@/hooks/useT';
import { AppError, describeError } from '@/utils/errors';

export default function MonthlyScreen() {
  const t = useT();
  const pro = usePro();
  const { filter, query, ticked, changeFilter, setTicked } = useMonthlySelection();
  const refusal = query.error instanceof AppError ? describeError(t, query.error) : undefined;

  if (!pro) {
    return (
      <Screen title={t('monthly.title')}>
        <EmptyState
          icon="documents-outline"
          title={t('monthly.locked.title')}
          hint={t('monthly.locked.hint')}
        >
          <SeeProButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('monthly.title')}
      subtitle={query.data && t('monthly.selected', { count: ticked.length })}
      footer={!!query.data?.length && <CreateMonthly filter={filter} jobs={ticked} />}
    >
      <PeriodCard filter={filter} error={refusal} onChange={changeFilter} />
      {!refusal && (
        <Loaded query={query}>
          {(jobs) => <MonthlyJobs jobs={jobs} ticked={ticked} onTick={setTicked} />}
        </Loaded>
      )}
    </Screen>
  );
}
