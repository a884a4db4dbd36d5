import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '@/constants/theme';
import type { Miniature } from '@/report/layouts/define';

export function LayoutPicture({ lines, photos, rings }: Miniature) {
  return (
    <Svg width={42} height={59} viewBox="0 0 42 59" aria-hidden>
      <Rect x={0.5} y={0.5} width={41} height={58} rx={2} fill={palette.paper} stroke={palette.faint} />
      <Path d="M13 7h16" stroke={palette.ink} strokeWidth={2} />
      <Path d={lines} stroke={palette.faint} strokeWidth={1.2} fill="none" />
      {photos?.map((photo, index) => (
        <Rect key={index} {...photo} rx={1} fill={palette.steel} />
      ))}
      {rings?.map((ring, index) => (
        <Circle key={index} {...ring} strokeWidth={1.2} fill="none" />
      ))}
    </Svg>
  );
}
