import dayjs from 'dayjs';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useJob } from '@/hooks/useJob';
import { useRepeatVisit } from '@/hooks/useJobActions';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { jobTitle } from '@/report/jobLabels';
import { formatDateTime, formatLongDate } from '@/utils/dates';
import { StatusPill } from '../StatusPill';

export function JobInfo({ jobId }: { jobId: string }) {
  const t = useT();
  const locale = useLocale();
  const router = useRouter();
  const { now } = useServices();
  const { data: job } = useJob(jobId);
  const repeat = useRepeatVisit(jobId);
  if (!job) return null;

  const edit = () => router.navigate(`/job/${jobId}/edit`);
  const isOver = job.status === 'sent' || dayjs(job.createdAt).isBefore(now(), 'day');
  return (
    <Card>
      <View style={layout.row}>
        <View style={[layout.fill, layout.wrap]}>
          <StatusPill status={job.status} />
          {job.sentAt !== null && (
            <Txt variant="tag" color={palette.muted}>
              {formatDateTime(job.sentAt, locale)}
            </Txt>
          )}
        </View>
        <Button
          label={t('common.edit')}
          aria-label={t('jobs.form.editTitle')}
          icon="create-outline"
          variant="plain"
          style={styles.edit}
          onPress={edit}
        />
      </View>
      <View style={styles.facts}>
        <Txt variant="heading">{jobTitle(job, locale)}</Txt>
        <Fact icon="business-outline" text={job.propertyName} />
        <Fact icon="location-outline" text={job.address} />
        <Fact icon="mail-outline" text={job.addressee} />
        <Fact icon="calendar-outline" text={formatLongDate(job.createdAt, locale)} />
      </View>
      {!job.propertyName && (
        <Button label={t('jobs.detail.addDetails')} icon="add" variant="tinted" onPress={edit} />
      )}
      {!!job.propertyName && isOver && (
        <Button
          label={t('jobs.repeat.action')}
          icon="repeat"
          variant="tinted"
          busy={repeat.busy}
          onPress={repeat.run}
        />
      )}
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  if (!text) return null;
  return (
    <View style={layout.row}>
      <Icon name={icon} size={18} color={palette.steelInk} />
      <Txt variant="detail" color={palette.mutedInk} selectable style={layout.fill}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  edit: { margin: -12 },
  facts: { gap: 6 },
});
