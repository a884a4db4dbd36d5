import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Loaded } from '@/components/common/Loaded';
import { Pill } from '@/components/common/Pill';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import type { IssueEntry } from '@/db/issues';
import { useJobIssues } from '@/hooks/useIssues';
import { useT } from '@/hooks/useT';
import type { IssueDraft } from '@/services/issues/saveIssue';
import { IssueRow } from './IssueRow';
import { IssueSheet } from './IssueSheet';

export function JobIssues({ jobId }: { jobId: string }) {
  const t = useT();
  const issues = useJobIssues(jobId);
  const [draft, setDraft] = useState<IssueDraft | null>(null);
  const all = issues.data ? [...issues.data.own, ...issues.data.carried] : [];
  const count = all.filter(({ issue }) => issue.status === 'open').length;
  const rows = (entries: IssueEntry[]) =>
    entries.map((entry) => (
      <IssueRow key={entry.issue.id} entry={entry} onOpen={() => setDraft(entry.issue)} />
    ));

  return (
    <Card
      title={t('issues.title')}
      icon="flag-outline"
      tone="amber"
      action={count > 0 && <Pill label={t('issues.openCount', { count })} tone="amber" />}
    >
      <Loaded query={issues} skeleton={null}>
        {({ own, carried }) => (
          <>
            {all.length === 0 && (
              <Txt variant="detail" color={palette.muted}>
                {t('issues.noneInJob')}
              </Txt>
            )}
            {own.length > 0 && <View>{rows(own)}</View>}
            {carried.length > 0 && (
              <View>
                <Txt variant="label" color={palette.mutedInk} role="heading" aria-level={3}>
                  {t('issues.carried')}
                </Txt>
                {rows(carried)}
              </View>
            )}
          </>
        )}
      </Loaded>
      <Button label={t('issues.add')} icon="add" variant="tinted" onPress={() => setDraft({ jobId })} />
      {draft && <IssueSheet draft={draft} onClose={() => setDraft(null)} />}
    </Card>
  );
}
