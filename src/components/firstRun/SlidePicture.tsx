import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Icon, type IconName } from '@/components/common/Icon';
import { palette, radius, shadows } from '@/constants/theme';

function House({ x, ground, walls }: { x: number; ground: string; walls: string }) {
  return (
    <G transform={`translate(${x} 72)`}>
      <Rect width={46} height={38} rx={4} fill={ground} />
      <Path d="M9 20L23 8l14 12h-4v11h-7v-8h-6v8h-7V20z" fill={walls} />
    </G>
  );
}

/** A report with its before and after. Once `finished`, it is signed and sealed. */
export function SlidePicture({ icon, finished }: { icon: IconName; finished: boolean }) {
  return (
    <View aria-hidden>
      <Svg width={200} height={200} viewBox="0 0 200 200" fill="none" strokeLinecap="round">
        <Circle cx={100} cy={100} r={100} fill={palette.steelTint} />
        <Rect x={40} y={18} width={120} height={164} rx={8} fill={palette.paper} stroke={palette.line} />
        <Path d="M78 36h44" stroke={palette.ink} strokeWidth={5} />
        <Path d="M53 56h30M53 120h30M105 120h34" stroke={palette.line} strokeWidth={4} />
        <House x={51} ground={palette.well} walls={palette.faint} />
        <House x={103} ground={palette.steelTint} walls={palette.steel} />
        {finished ? (
          <>
            <G stroke={palette.vermilion} strokeWidth={1.8}>
              <Circle cx={138} cy={55} r={11} />
              <Path d="M138 49v11M133 53v7h10v-7" />
            </G>
            <Path
              d="M56 158c8-24 16-22 9-4s10-12 13-4 8-8 12-2 8 2 18-2"
              stroke={palette.ink}
              strokeWidth={2.2}
            />
            <Path d="M53 167h62" stroke={palette.faint} />
          </>
        ) : (
          <Path d="M53 140h94M53 152h94M53 164h52" stroke={palette.line} strokeWidth={4} />
        )}
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} size={30} color={palette.onSolid} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    padding: 17,
    borderRadius: radius.round,
    backgroundColor: palette.steel,
    ...shadows.high,
  },
});
