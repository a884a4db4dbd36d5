import Svg, { Path } from 'react-native-svg';

// Drawn, since fonts give ○ △ × － four different sizes and weights.
const OUTLINES = {
  good: 'M3.5 12a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0',
  watch: 'M12 4l9 15.5H3z',
  repair: 'M5 5l14 14M19 5L5 19',
  notApplicable: 'M5 12h14',
};

interface ResultMarkProps {
  result: keyof typeof OUTLINES;
  size: number;
  color: string;
}

export function ResultMark({ result, size, color }: ResultMarkProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={OUTLINES[result]}
        fill="none"
        stroke={color}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
