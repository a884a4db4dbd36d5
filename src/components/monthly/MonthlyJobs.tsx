import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, TOUCH_SIZE } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { jobTitle, placeOf } from '@/report/jobLabels';
import type { Job } from '@/types/job';
import { formatDate } from '@/utils/dates';

interface MonthlyJobsProps {
  jobs: Job[];
  ticked: Job[];
  onTick(jobIds: string[], ticked: boolean): void;
}

export function MonthlyJobs({ jobs, ticked, onTick }: MonthlyJobsProps) {
  const t = useT();
  const locale = useLocale();
  if (jobs.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t('documents.errors.noJobs')}
        hint={t('monthly.noJobsHint')}
      />
    );
  }
  const allTicked = ticked.length === jobs.length;
  const allIds = jobs.map(({ id }) => id);
  return (
    <Card
      title={t('monthly.jobs')}
      action={
        <Button
          variant="plain"
          label={t(allTicked ? 'monthly.untickAll' : 'monthly.tickAll')}
          onPress={() => onTick(allIds, !allTicked)}
        />
      }
    >
      {jobs.map((job) => {
        const checked = ticked.includes(job);
        // A title that the user hasn't edited already holds the date.
        const details = [
          job.title && formatDate(job.createdAt, locale),
          job.propertyName && jobTitle(job, locale),
        ];
        return (
          <Tappable
            key={job.id}
            role="checkbox"
            aria-checked={checked}
            style={styles.row}
            onPress={() => onTick([job.id], !checked)}
          >
            <Icon
              name={checked ? 'checkbox' : 'square-outline'}
              size={28}
              color={checked ? palette.steel : palette.muted}
            />
            <View style={layout.fill}>
              <Txt variant="label" numberOfLines={2}>
                {placeOf(job, locale)}
              </Txt>
              <Txt variant="detail" color={palette.muted} numberOfLines={2}>
                {details.filter(Boolean).join(' · ')}
              </Txt>
            </View>
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
