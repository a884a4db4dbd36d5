import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { layout } from './layout';
import { Txt } from './Txt';

const SHOWN = 5;

export function NameList({ names }: { names: string[] }) {
  const t = useT();
  if (names.length === 0) return null;
  const lines = names.slice(0, SHOWN);
  if (names.length > SHOWN) lines.push(t('common.andMore', { count: names.length - SHOWN }));
  return (
    <View role="list" style={styles.list}>
      {lines.map((line, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Txt aria-hidden variant="detail" color={palette.mutedInk} centered style={styles.bullet}>
            •
          </Txt>
          <Txt variant="detail" color={palette.mutedInk} style={layout.fill}>
            {line}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.sm },
  bullet: { minWidth: 20 },
});
