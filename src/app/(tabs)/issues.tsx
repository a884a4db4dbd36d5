import { useIsFocused } from 'expo-router';
import { CardSkeleton } from '@/components/common/CardSkeleton';
import { Loaded } from '@/components/common/Loaded';
import { Pill } from '@/components/common/Pill';
import { Screen } from '@/components/common/Screen';
import { OpenIssueList } from '@/components/issues/OpenIssueList';
import { useOpenIssues } from '@/hooks/useIssues';
import { useT } from '@/hooks/useT';

export default function IssuesScreen() {
  const t = useT();
  const issues = useOpenIssues(useIsFocused());
  const count = issues.data?.length;
  return (
    <Screen
      tab
      scroll={false}
      title={t('issues.title')}
      actions={!!count && <Pill label={t('issues.openCount', { count })} tone="amber" />}
    >
      <Loaded query={issues} skeleton={<CardSkeleton padded />}>
        {(entries) => <OpenIssueList entries={entries} />}
      </Loaded>
    </Screen>
  );
}
