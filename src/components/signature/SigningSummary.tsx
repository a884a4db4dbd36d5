import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CheckTally } from '@/components/checks/CheckTally';
import { Card } from '@/components/common/Card';
import { Txt } from '@/components/common/Txt';
import { PhotoThumb } from '@/components/photos/PhotoThumb';
import { RESULT_MARKS } from '@/constants/findings';
import { palette, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import { checkName, needsAttention } from '@/services/checks/issueFromCheck';
import type { JobRecord } from '@/types/job';
import { formatLongDate } from '@/utils/dates';

/** What the customer signs for: the property, date, photos and checks. */
export function SigningSummary({ record: { job, photos, checks } }: { record: JobRecord }) {
  const t = useT();
  const locale = useLocale();
  const place = [job.propertyName, job.address].filter(Boolean).join('\n');
  const sections = job.sections
    .map((section) => ({
      label: sectionLabel(section, locale.language),
      shown: photos.filter((photo) => photo.section === section.key && !photo.excluded),
    }))
    .filter(({ shown }) => shown.length > 0);
  const counts = sections.map(({ label, shown }) =>
    t('signature.summary.photoCount', { label, count: shown.length }),
  );

  return (
    <Card>
      {!!place && <Fact label={t('signature.summary.property')} text={place} />}
      <Fact label={t('signature.summary.date')} text={formatLongDate(job.createdAt, locale)} />
      {sections.length > 0 && (
        <Fact label={t('signature.summary.photos')} text={counts.join(' · ')}>
          <FlatList
            horizontal
            tabIndex={0}
            data={sections.flatMap(({ shown }) => shown)}
            windowSize={3}
            contentContainerStyle={styles.strip}
            renderItem={({ item }) => <PhotoThumb photo={item} size={52} />}
          />
        </Fact>
      )}
      {checks.length > 0 && (
        <Fact label={t('signature.summary.checks')}>
          <CheckTally checks={checks} />
          {checks.filter(needsAttention).map((check) => (
            <Txt key={check.id} variant="detail">
              {RESULT_MARKS[check.result]} {checkName(check)}
            </Txt>
          ))}
        </Fact>
      )}
    </Card>
  );
}

function Fact({ label, text, children }: { label: string; text?: string; children?: ReactNode }) {
  return (
    <View style={styles.fact}>
      <Txt variant="detail" color={palette.muted} style={styles.label}>
        {label}
      </Txt>
      <View style={styles.value}>
        {!!text && <Txt variant="label">{text}</Txt>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.sm },
  label: { minWidth: 64 },
  value: { flex: 1, gap: 6 },
  strip: { gap: space.xs },
});
