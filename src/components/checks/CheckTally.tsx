import { View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Pill } from '@/components/common/Pill';
import { RESULT_MARKS, RESULT_TONES } from '@/constants/findings';
import { useT } from '@/hooks/useT';
import { CHECK_RESULTS, type CheckItem } from '@/types/findings';

interface CheckTallyProps {
  checks: CheckItem[];
  /** Lists the four marks whatever their counts, so that what is below stays put as they are tapped. */
  asLegend?: boolean;
}

export function CheckTally({ checks, asLegend }: CheckTallyProps) {
  const t = useT();
  return (
    <View style={layout.wrap}>
      {CHECK_RESULTS.map((result) => {
        const count = checks.filter((check) => check.result === result).length;
        const name = `${RESULT_MARKS[result]} ${t(`checks.results.${result}`)}`.trim();
        const shown = asLegend ? result !== 'unchecked' : count > 0;
        return (
          shown && (
            <Pill key={result} label={asLegend ? name : `${name} ${count}`} tone={RESULT_TONES[result]} />
          )
        );
      })}
    </View>
  );
}
