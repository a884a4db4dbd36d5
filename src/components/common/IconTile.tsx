import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'steel', size = 36 }: IconTileProps) {
  const { ink, tint } = tones[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint }]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
