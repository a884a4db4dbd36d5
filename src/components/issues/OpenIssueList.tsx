import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { cardSurface } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { space } from '@/constants/theme';
import type { IssueEntry } from '@/db/issues';
import { useT } from '@/hooks/useT';
import { IssueJobLink } from './IssueJobLink';
import { IssueRow } from './IssueRow';
import { IssueSheet } from './IssueSheet';

export function OpenIssueList({ entries }: { entries: IssueEntry[] }) {
  const t = useT();
  const router = useRouter();
  const [opened, setOpened] = useState<IssueEntry | null>(null);
  const close = () => setOpened(null);
  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ issue }) => issue.id}
        contentContainerStyle={styles.list}
        // An issue that is undone or raised to the top must come into view, not be held above it.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={[cardSurface, styles.card]}>
            <IssueRow entry={item} showJob onOpen={setOpened} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('issues.empty.title')}
            hint={t('issues.empty.hint')}
          >
            <Button label={t('issues.empty.action')} variant="tinted" onPress={() => router.navigate('/')} />
          </EmptyState>
        }
      />
      {opened && (
        <IssueSheet
          draft={opened.issue}
          renderJobLink={(dirty) => <IssueJobLink job={opened.job} dirty={dirty} onLeave={close} />}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.md, paddingBottom: space.xl },
  card: {
    paddingLeft: 12,
    paddingRight: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
    marginBottom: 12,
  },
});
