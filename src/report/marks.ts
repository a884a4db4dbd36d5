import { palette } from '@/constants/theme';
import type { Size } from '@/types/document';
import type { Mark, Point, Rotation } from '@/types/photo';

/** An SVG path in the stored photo's pixels. The screen and the burned-in copy draw the same ones. */
interface MarkPath {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

// As fractions of the long edge, so that a mark weighs the same in a thumbnail and in print.
const STROKE = 0.009;
const ARROW_HEAD = 0.05;
const BARB_ANGLE = Math.PI / 6;

const at = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function outline(mark: Mark, { width, height }: Size): string {
  const inPixels = ({ x, y }: Point) => ({ x: x * width, y: y * height });
  if (mark.kind === 'freehand') return `M${mark.points.map(inPixels).map(at).join('L')}`;

  const [from, to] = [inPixels(mark.from), inPixels(mark.to)];
  switch (mark.kind) {
    case 'mask':
      return `M${at(from)}L${at({ x: to.x, y: from.y })}L${at(to)}L${at({ x: from.x, y: to.y })}Z`;
    case 'circle': {
      const radii = at({ x: Math.abs(to.x - from.x) / 2, y: Math.abs(to.y - from.y) / 2 });
      const [start, end] = [from, to].map(({ x }) => at({ x, y: (from.y + to.y) / 2 }));
      return `M${start}A${radii} 0 1 0 ${end}A${radii} 0 1 0 ${start}Z`;
    }
    case 'arrow': {
      const back = Math.atan2(from.y - to.y, from.x - to.x);
      const head = ARROW_HEAD * Math.max(width, height);
      const barb = (angle: number) =>
        at({ x: to.x + head * Math.cos(angle), y: to.y + head * Math.sin(angle) });
      return `M${at(from)}L${at(to)}M${barb(back - BARB_ANGLE)}L${at(to)}L${barb(back + BARB_ANGLE)}`;
    }
  }
}

/** In painting order. A white halo keeps a line visible on rust, and on a monochrome printer. */
export function markPaths(marks: Mark[], size: Size): MarkPath[] {
  const strokeWidth = STROKE * Math.max(size.width, size.height);
  return marks.flatMap((mark): MarkPath[] => {
    const d = outline(mark, size);
    if (mark.kind === 'mask')
      return [{ d, fill: palette.mask, stroke: palette.mask, strokeWidth: strokeWidth / 2 }];
    return [
      { d, fill: 'none', stroke: palette.markHalo, strokeWidth: strokeWidth * 1.7 },
      { d, fill: 'none', stroke: palette.markStroke, strokeWidth },
    ];
  });
}

export function marksSvg(marks: Mark[], size: Size): string {
  const paths = markPaths(marks, size).map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth.toFixed(1)}" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size.width} ${size.height}">${paths.join('')}</svg>`;
}

/** Where a point on the photo as shown, turned clockwise, lies on the photo as stored. */
export function unrotatePoint({ x, y }: Point, rotation: Rotation): Point {
  return { 0: { x, y }, 90: { x: y, y: 1 - x }, 180: { x: 1 - x, y: 1 - y }, 270: { x: 1 - y, y: x } }[
    rotation
  ];
}
