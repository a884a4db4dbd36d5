import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { layout } from '@/components/common/layout';
import { Pill } from '@/components/common/Pill';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { PhotoThumb } from '@/components/photos/PhotoThumb';
import { palette, space } from '@/constants/theme';
import type { JobSummary } from '@/db/jobList';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { undatedTitle } from '@/report/jobLabels';
import { formatDate } from '@/utils/dates';
import { StatusPill } from '../StatusPill';

export const JOB_PICTURE_SIZE = 76;

export function JobCard({ job }: { job: JobSummary }) {
  const t = useT();
  const locale = useLocale();
  const router = useRouter();
  return (
    <Tappable style={[cardSurface, styles.card]} onPress={() => router.navigate(`/job/${job.id}`)}>
      <View aria-hidden>
        {job.firstPhoto ? (
          <PhotoThumb photo={job.firstPhoto} size={JOB_PICTURE_SIZE} />
        ) : (
          <IconTile icon="image-outline" tone="slate" size={JOB_PICTURE_SIZE} />
        )}
      </View>
      <View style={styles.words}>
        <Txt variant="heading" numberOfLines={3} color={job.propertyName ? palette.ink : palette.muted}>
          {job.propertyName || t('jobs.noProperty')}
        </Txt>
        <View style={styles.titleAndDate}>
          <Txt variant="detail" numberOfLines={2}>
            {undatedTitle(job, locale.language)}{' '}
          </Txt>
          <Txt variant="detail" color={palette.muted}>
            {formatDate(job.createdAt, locale)}
          </Txt>
        </View>
        <View style={[layout.wrap, styles.pills]}>
          <StatusPill status={job.status} />
          {job.openIssues > 0 && (
            <Pill icon="flag" tone="amber" label={t('jobs.list.openIssues', { count: job.openIssues })} />
          )}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 12, marginTop: 12 },
  words: { flex: 1, gap: 2 },
  titleAndDate: { flexDirection: 'row', flexWrap: 'wrap' },
  pills: { marginTop: 2, gap: space.xs },
});
