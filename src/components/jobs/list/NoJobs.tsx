import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { JobFilter } from '@/db/jobList';
import { useT } from '@/hooks/useT';

export function NoJobs({ filter, onShowAll }: { filter: JobFilter; onShowAll(): void }) {
  const t = useT();
  if (!filter.search && !filter.status) {
    return (
      <EmptyState icon="briefcase-outline" title={t('jobs.list.empty')} hint={t('jobs.list.emptyHint')} />
    );
  }
  return (
    <EmptyState icon="search" tone="slate" title={t('jobs.list.noMatch')} hint={t('jobs.list.noMatchHint')}>
      <Button label={t('jobs.list.showAll')} variant="tinted" onPress={onShowAll} />
    </EmptyState>
  );
}
