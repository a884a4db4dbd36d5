import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { radius, shadows, space } from '@/constants/theme';
import { useShootFirst } from '@/hooks/useJobActions';
import { useT } from '@/hooks/useT';

const HEIGHT = 56;
/** The room that a list leaves at its end, for its last card to scroll clear of the button. */
export const SHOOT_FIRST_CLEARANCE = HEIGHT + 2 * space.lg;

export function ShootFirstButton() {
  const t = useT();
  const { run, busy } = useShootFirst();
  return (
    <Button
      label={t('jobs.list.shootFirst')}
      icon="camera"
      variant="dark"
      busy={busy}
      style={styles.floating}
      onPress={run}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.md,
    bottom: space.lg,
    minHeight: HEIGHT,
    paddingHorizontal: 20,
    borderRadius: radius.round,
    ...shadows.high,
  },
});
