import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useT } from '@/hooks/useT';

export function NoMatches({ onShowAll }: { onShowAll(): void }) {
  const t = useT();
  return (
    <EmptyState icon="search" tone="slate" title={t('jobs.list.noMatch')} hint={t('jobs.list.noMatchHint')}>
      <Button label={t('jobs.list.showAll')} variant="tinted" onPress={onShowAll} />
    </EmptyState>
  );
}
