import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { useCredits } from '@/hooks/useCredits';
import { useOpenPolish, useStoredPolish } from '@/hooks/usePolish';
import { useT } from '@/hooks/useT';

interface PolishButtonProps {
  jobId: string;
  /** Awaited first, to save what is still being typed. */
  beforeOpen(): unknown;
}

export function PolishButton({ jobId, beforeOpen }: PolishButtonProps) {
  const t = useT();
  const credits = useCredits();
  const waiting = !!useStoredPolish(jobId).data?.result;
  const open = useOpenPolish(jobId, beforeOpen);
  return (
    <Tappable disabled={open.busy} style={[layout.wrap, styles.button]} onPress={open.run}>
      <Icon name="sparkles" size={20} color={palette.steelInk} />
      <Txt variant="label" color={palette.steelInk}>
        {t('polish.button')}
      </Txt>
      {credits !== undefined && (
        <View style={styles.balance}>
          <Txt variant="tag" color={waiting ? palette.greenInk : palette.steelInk}>
            {t('polish.balance', { count: credits })}
            {waiting && ` · ${t('polish.resultWaiting')}`}
          </Txt>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    alignContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: palette.steelTint,
  },
  balance: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.md,
    backgroundColor: palette.card,
  },
});
