import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '@/constants/theme';
import type { Layout } from '@/types/job';

const photo = (x: number, y: number, width: number, height: number) => (
  <Rect key={`${x},${y}`} x={x} y={y} width={width} height={height} rx={1} fill={palette.steel} />
);
const lines = (path: string) => <Path d={path} stroke={palette.faint} strokeWidth={1.2} fill="none" />;
const twoAcross = (y: number, height: number) => [photo(5, y, 15, height), photo(22, y, 15, height)];

const BODIES: Record<Layout, ReactNode> = {
  report: (
    <>
      {lines('M5 14h13M5 20h32M5 24h24')}
      <Circle cx={34} cy={13.5} r={2.8} stroke={palette.vermilion} fill="none" />
      {[29, 42].map((y) => twoAcross(y, 11))}
    </>
  ),
  ledger: [12, 26.5, 41].map((y) => (
    <G key={y}>
      {photo(5, y, 18, 12.5)}
      {lines(`M26 ${y + 2}h11m-11 4h11m-11 4h7`)}
    </G>
  )),
  inspection: (
    <>
      {lines('M5 13h32v40H5zM5 21h32M5 29h32M5 37h32M5 45h32M11 13v40M28 13v40')}
      {[17, 25, 33, 41, 49].map((y) => (
        <Circle key={y} cx={32.5} cy={y} r={2} stroke={palette.steel} strokeWidth={1.2} fill="none" />
      ))}
    </>
  ),
  album: [12, 26.5, 41].map((y) => (
    <G key={y}>
      {twoAcross(y, 10)}
      {lines(`M5 ${y + 12}h10m7 0h10`)}
    </G>
  )),
};

/** A page of the layout in miniature. */
export function LayoutPicture({ layout }: { layout: Layout }) {
  return (
    <Svg width={42} height={59} viewBox="0 0 42 59" aria-hidden>
      <Rect x={0.5} y={0.5} width={41} height={58} rx={2} fill={palette.paper} stroke={palette.faint} />
      <Path d="M13 7h16" stroke={palette.ink} strokeWidth={2} />
      {BODIES[layout]}
    </Svg>
  );
}
