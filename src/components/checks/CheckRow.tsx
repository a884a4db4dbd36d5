import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { Pill } from '@/components/common/Pill';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, space, TOUCH_SIZE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { checkName, needsAttention } from '@/services/checks/issueFromCheck';
import type { CheckItem } from '@/types/findings';
import { ResultButtons } from './ResultButtons';
import { useMarkChecks } from './useMarkChecks';

interface CheckRowProps {
  check: CheckItem;
  /** An issue has already been opened for it. */
  raised: boolean;
  onEdit(check: CheckItem): void;
  onRaise(check: CheckItem): void;
}

export function CheckRow({ check, raised, onEdit, onRaise }: CheckRowProps) {
  const t = useT();
  const { mark } = useMarkChecks(check.jobId);
  const remarks = [check.reading, check.note].filter(Boolean).join(' · ');
  return (
    <View>
      <Tappable
        accessibilityHint={t('checks.details')}
        style={[layout.row, styles.name]}
        onPress={() => onEdit(check)}
      >
        <View style={layout.fill}>
          <Txt>{check.label}</Txt>
          {!!remarks && (
            <Txt variant="detail" color={palette.muted} numberOfLines={2}>
              {remarks}
            </Txt>
          )}
        </View>
        {!!check.photoId && <Icon name="image" size={20} color={palette.muted} />}
        <Icon name="create-outline" color={palette.steelInk} />
      </Tappable>
      <ResultButtons
        label={checkName(check)}
        value={check.result}
        onChange={(result) => mark(check.id, result)}
      />
      {needsAttention(check) && (
        <View style={styles.followUp}>
          {raised ? (
            <Pill label={t('checks.issueRaised')} icon="flag" tone="amber" />
          ) : (
            <Button
              label={t('checks.raiseIssue')}
              icon="flag-outline"
              variant="tinted"
              style={layout.fill}
              onPress={() => onRaise(check)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { minHeight: TOUCH_SIZE, paddingVertical: space.xs },
  followUp: { flexDirection: 'row', marginTop: space.sm },
});
