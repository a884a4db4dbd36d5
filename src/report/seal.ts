import { splitCharacters } from '@tsuzuri/contract';
import type { Rect } from '@/types/document';

/** The seal is drawn in a square of this side. */
export const SEAL_SIDE = 200;
export const SEAL_RING = { radius: 95, thickness: 6 } as const;
/** Every cell lies inside this circle, which keeps the characters clear of the ring. */
const TEXT_RADIUS = 89;

/** By character count: how many stand in each column from the right, and the whole width in radii. */
const ARRANGEMENTS = [
  { columns: [1], width: 1.41 },
  { columns: [2], width: 1.14 },
  { columns: [3], width: 0.96 },
  { columns: [2, 2], width: 1.41 },
  { columns: [3, 2], width: 1.32 },
  { columns: [3, 3], width: 1.3 },
  { columns: [2, 3, 2], width: 1.6 },
  { columns: [4, 4], width: 1.2 },
  { columns: [3, 3, 3], width: 1.41 },
  { columns: [3, 4, 3], width: 1.44 },
];

/** How a character written for a row stands in a column. A dash is mirrored too, as a brush draws it. */
export type Posture = 'upright' | 'turned' | 'dash' | 'small' | 'stop';

const POSTURES: [RegExp, Posture][] = [
  [/[ー〜～]/, 'dash'],
  [/[（）「」『』［］【】〔〕〈〉《》｛｝＜＞－−‐–—―＝：…‥]/, 'turned'],
  [/[ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶ]/, 'small'],
  [/[、。，．]/, 'stop'],
];

export interface SealCell extends Rect {
  character: string;
  posture: Posture;
}

/** Full-width forms, which all fill the same square. Spaces take no cell. */
function sealCharacters(tradeName: string): string[] {
  const widened = tradeName
    .replace(/\s/g, '')
    // Only these are normalised, because NFKC also replaces the variant kanji of family names.
    .replace(/[\uff61-\uff9f]+|.[\u0300-\u036f\u3099\u309a]/g, (run) => run.normalize('NFKC'))
    .replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
  return splitCharacters(widened);
}

/** A cell for each character, in reading order. Empty if the name has no seal: 0, or over 10, characters. */
export function sealCells(tradeName: string): SealCell[] {
  const characters = sealCharacters(tradeName);
  const arrangement = ARRANGEMENTS[characters.length - 1];
  if (!arrangement) return [];
  const { columns } = arrangement;
  const halfWidth = (arrangement.width * TEXT_RADIUS) / 2;
  const width = (2 * halfWidth) / columns.length;
  const isGrid = new Set(columns).size === 1;

  return columns.flatMap((count, column) => {
    const left = halfWidth - (column + 1) * width;
    const reach = isGrid ? halfWidth : Math.max(Math.abs(left), Math.abs(left + width));
    const halfHeight = Math.sqrt(TEXT_RADIUS ** 2 - reach ** 2);
    const height = (2 * halfHeight) / count;
    return characters.splice(0, count).map((character, row) => ({
      character,
      posture: POSTURES.find(([pattern]) => pattern.test(character))?.[1] ?? 'upright',
      x: SEAL_SIDE / 2 + left,
      y: SEAL_SIDE / 2 - halfHeight + row * height,
      width,
      height,
    }));
  });
}

interface Bounds {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

/** Outlines are drawn in a square of this side, centred on the origin. */
export const GLYPH_SIDE = 1000;

const POSTURE_TRANSFORMS: Record<Posture, string> = {
  upright: '',
  turned: 'rotate(90)',
  dash: 'matrix(0 1 1 0 0 0)',
  small: 'translate(90 -130)',
  stop: 'translate(540 -540)',
};

/** The SVG transform that puts an outline in its cell. One that overhangs its square, as g does, shrinks. */
export function glyphTransform({ x, y, width, height, posture }: SealCell, { x1, y1, x2, y2 }: Bounds) {
  const side = Math.max(GLYPH_SIDE, ...[x1, y1, x2, y2].map((edge) => 2 * Math.abs(edge)));
  const centre = `${(x + width / 2).toFixed(2)} ${(y + height / 2).toFixed(2)}`;
  const scale = `${(width / side).toFixed(5)} ${(height / side).toFixed(5)}`;
  return `translate(${centre}) scale(${scale}) ${POSTURE_TRANSFORMS[posture]}`.trim();
}
