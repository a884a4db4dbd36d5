import { StyleSheet, View } from 'react-native';
import { tick } from '@/components/common/haptics';
import { Icon } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { Pill } from '@/components/common/Pill';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { PhotoThumb } from '@/components/photos/PhotoThumb';
import { PRIORITY_TONES } from '@/constants/findings';
import { palette, space, TOUCH_SIZE } from '@/constants/theme';
import type { IssueEntry } from '@/db/issues';
import { useLocale } from '@/hooks/useLocale';
import { useT } from '@/hooks/useT';
import { placeOf } from '@/report/jobLabels';
import { formatDate } from '@/utils/dates';
import { useToggleIssue } from './useToggleIssue';

interface IssueRowProps {
  entry: IssueEntry;
  /** Names the property, for a list that spans jobs. */
  showJob?: boolean;
  onOpen(entry: IssueEntry): void;
}

export function IssueRow({ entry, showJob, onOpen }: IssueRowProps) {
  const t = useT();
  const locale = useLocale();
  const toggle = useToggleIssue();
  const { issue, job, photo } = entry;
  const resolved = issue.status === 'resolved';
  const priority = t('issues.priorityTag', { priority: t(`issues.priorities.${issue.priority}`) });
  return (
    <View style={styles.row}>
      <Tappable
        role="checkbox"
        aria-checked={resolved}
        aria-label={t('issues.resolveToggle', { description: issue.description })}
        style={styles.toggle}
        onPress={() => {
          tick();
          void toggle(issue);
        }}
      >
        <Icon
          name={resolved ? 'checkbox' : 'square-outline'}
          size={28}
          color={resolved ? palette.greenInk : palette.muted}
        />
      </Tappable>
      <Tappable style={styles.body} onPress={() => onOpen(entry)}>
        <View style={styles.subject}>
          <View style={styles.words}>
            <Txt numberOfLines={3} color={resolved ? palette.muted : palette.ink}>
              {issue.description}
            </Txt>
            {showJob && (
              <Txt variant="label" color={palette.mutedInk} numberOfLines={1}>
                {placeOf(job, locale)}
              </Txt>
            )}
          </View>
          {photo && <PhotoThumb photo={photo} size={TOUCH_SIZE} />}
        </View>
        <View style={layout.wrap}>
          {resolved ? (
            <Pill label={t('issues.statuses.resolved')} tone="green" />
          ) : (
            <Pill label={priority} tone={PRIORITY_TONES[issue.priority]} dot />
          )}
          <Txt variant="tag" color={palette.muted}>
            {formatDate(issue.resolvedAt ?? issue.createdAt, locale)}
          </Txt>
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: -6 },
  toggle: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  // The priority shows first, and is read out last.
  body: { flex: 1, flexDirection: 'column-reverse', gap: space.xs, paddingTop: 12 },
  subject: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1, gap: space.xs },
});
