import { StyleSheet, Text } from 'react-native';
import { Txt } from '@/components/common/Txt';
import { palette } from '@/constants/theme';
import type { Span } from '@/services/polish/changes';

/** A change gets a line as well as a colour, so that it shows in sunlight and to the colour-blind. */
export function MarkedText({ spans, change }: { spans: Span[]; change: 'removed' | 'added' }) {
  return (
    <Txt selectable>
      {spans.map(({ text, changed }, index) => (
        <Text key={index} style={changed && styles[change]}>
          {text}
        </Text>
      ))}
    </Txt>
  );
}

const styles = StyleSheet.create({
  removed: { color: palette.redInk, backgroundColor: palette.redTint, textDecorationLine: 'line-through' },
  added: { color: palette.greenInk, backgroundColor: palette.greenTint, textDecorationLine: 'underline' },
});
