import { StyleSheet, View } from 'react-native';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { tick } from './haptics';
import { Labelled, type LabelledProps } from './Labelled';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface SegmentedProps<Value> extends LabelledProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): unknown;
}

/** A few short choices across the width. */
export function Segmented<Value>({ options, value, onChange, ...labelled }: SegmentedProps<Value>) {
  const choose = (choice: Value) => {
    tick();
    onChange(choice);
  };
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} style={styles.track}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="radio"
              aria-checked={selected}
              style={[styles.segment, { minWidth: `${90 / options.length}%` }, selected && styles.selected]}
              onPress={() => choose(option.value)}
            >
              <Txt variant="label" centered color={selected ? palette.steelInk : palette.mutedInk}>
                {option.label}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.lg, backgroundColor: palette.line },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: palette.line,
  },
  selected: { backgroundColor: palette.card },
});
