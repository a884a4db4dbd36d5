import { StyleSheet, View } from 'react-native';
import { tick } from '@/components/common/haptics';
import { Tappable } from '@/components/common/Tappable';
import { GIVEN_RESULTS, RESULT_TONES } from '@/constants/findings';
import { palette, radius, space, tones, TOUCH_SIZE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import type { CheckResult } from '@/types/findings';
import { ResultMark } from './ResultMark';

interface ResultButtonsProps {
  label: string;
  value: CheckResult;
  onChange(result: CheckResult): unknown;
}

/** ○ △ × －, one tap each. Tapping the chosen one again clears it. */
export function ResultButtons({ label, value, onChange }: ResultButtonsProps) {
  const t = useT();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {GIVEN_RESULTS.map((result) => {
        const chosen = result === value;
        return (
          <Tappable
            key={result}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`checks.results.${result}`)}
            style={[styles.button, chosen && { backgroundColor: tones[RESULT_TONES[result]].ink }]}
            onPress={() => {
              tick();
              onChange(chosen ? 'unchecked' : result);
            }}
          >
            <ResultMark result={result} size={26} color={chosen ? palette.onSolid : palette.mutedInk} />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: {
    flex: 1,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.well,
  },
});
