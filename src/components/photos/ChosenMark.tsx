import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { palette, radius } from '@/constants/theme';

/** Lies over a thumbnail that can be chosen: an empty ring, or a frame and a tick. */
export function ChosenMark({ chosen }: { chosen: boolean }) {
  return (
    <View style={[styles.frame, chosen && styles.chosenFrame]}>
      <View style={[styles.ring, chosen && styles.tick]}>
        {chosen && <Icon name="checkmark" size={16} color={palette.onSolid} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: 3,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  chosenFrame: { borderColor: palette.steel },
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.onSolid,
    backgroundColor: palette.scrim,
  },
  tick: { backgroundColor: palette.steel },
});
