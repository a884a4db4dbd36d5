import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { CardSkeleton } from '@/components/common/CardSkeleton';
import { EmptyState } from '@/components/common/EmptyState';
import { Loaded } from '@/components/common/Loaded';
import { Segmented } from '@/components/common/Segmented';
import { space } from '@/constants/theme';
import type { JobSummary } from '@/db/jobList';
import { useJobList } from '@/hooks/useJobList';
import { useT } from '@/hooks/useT';
import { JOB_STATUSES } from '@/types/job';
import { JOB_PICTURE_SIZE, JobCard } from './JobCard';
import { JobSearchField } from './JobSearchField';
import { NoMatches } from './NoMatches';
import { SHOOT_FIRST_CLEARANCE, ShootFirstButton } from './ShootFirstButton';

const renderJob = ({ item }: { item: JobSummary }) => <JobCard job={item} />;
const idOf = (job: JobSummary) => job.id;

export function JobList() {
  const t = useT();
  const list = useRef<FlashListRef<JobSummary>>(null);
  const { query, hasNoJobs, filter, narrow, showAll, showMore } = useJobList();
  const statuses = [
    { value: null, label: t('jobs.list.all') },
    ...JOB_STATUSES.map((status) => ({ value: status, label: t(`jobs.statuses.${status}`) })),
  ];
  const searchFor = (search: string) => {
    narrow({ search });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const welcome = (
    <ScrollView contentContainerStyle={styles.welcome}>
      <EmptyState icon="briefcase-outline" title={t('jobs.list.empty')} hint={t('jobs.list.emptyHint')} />
    </ScrollView>
  );
  const jobs = (
    <>
      <View style={styles.search}>
        <JobSearchField value={filter.search} onChange={searchFor} />
      </View>
      <FlashList
        ref={list}
        data={query.error ? undefined : query.data?.jobs}
        renderItem={renderJob}
        keyExtractor={idOf}
        onEndReached={showMore}
        // Holding the first card in place would hide a new job, or a wider search's results, above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <Segmented
              label={t('jobs.list.filter')}
              hideLabel
              options={statuses}
              value={filter.status}
              onChange={(status) => narrow({ status })}
            />
            {!filter.search && <BackupReminder />}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <Loaded query={query} skeleton={<CardSkeleton count={4} pictureSize={JOB_PICTURE_SIZE} />}>
              {() => <NoMatches onShowAll={showAll} />}
            </Loaded>
          </View>
        }
      />
    </>
  );
  return (
    <>
      {hasNoJobs ? welcome : jobs}
      {!query.error && <ShootFirstButton />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingTop: 12, paddingBottom: space.sm },
  list: { paddingHorizontal: space.md, paddingBottom: SHOOT_FIRST_CLEARANCE },
  welcome: { flexGrow: 1, paddingBottom: SHOOT_FIRST_CLEARANCE },
  header: { gap: 12 },
  empty: { marginTop: 12 },
});
