import { useState } from 'react';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IssueSheet } from '@/components/issues/IssueSheet';
import { useJobIssues } from '@/hooks/useIssues';
import { useT } from '@/hooks/useT';
import { groupChecks } from '@/report/checkGroups';
import { isRaised, issueFromCheck } from '@/services/checks/issueFromCheck';
import type { CheckItem } from '@/types/findings';
import { CheckRow } from './CheckRow';
import { CheckTally } from './CheckTally';

interface CheckListProps {
  jobId: string;
  checks: CheckItem[];
  onEdit(check: CheckItem): void;
}

export function CheckList({ jobId, checks, onEdit }: CheckListProps) {
  const t = useT();
  const { own = [], carried = [] } = useJobIssues(jobId).data ?? {};
  const issues = [...own, ...carried].map(({ issue }) => issue);
  const [raising, setRaising] = useState<CheckItem | null>(null);

  if (checks.length === 0) {
    return <EmptyState icon="list-outline" title={t('checks.empty.title')} hint={t('checks.empty.hint')} />;
  }
  return (
    <>
      <CheckTally checks={checks} asLegend />
      {groupChecks(checks).map((group) => (
        <Card key={group.area} title={group.area || t('checks.noArea')}>
          {group.checks.map((check) => (
            <CheckRow
              key={check.id}
              check={check}
              raised={isRaised(check, issues)}
              onEdit={onEdit}
              onRaise={setRaising}
            />
          ))}
        </Card>
      ))}
      {raising && <IssueSheet draft={issueFromCheck(raising)} onClose={() => setRaising(null)} />}
    </>
  );
}
