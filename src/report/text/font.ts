import { MM_PER_POINT } from '@/constants/documents';
import type { FontWeight, TextStyle } from '@/types/document';
import tables from './fontTables.generated.json';

type Slice = (typeof tables.slices)[number];

/** Thousandths of an em, for each character that isn't full width. */
const advances: Record<FontWeight, Record<string, number>> = tables.advances;
/** For what the phone's own fonts draw, such as emoji. It errs on the wide side. */
const FALLBACK_EMS = 1.4;
const EMOJI_SELECTOR = '\ufe0f';
const ZERO_WIDTH = /[\u200b-\u200d\ufe00-\ufe0e\u{e0020}-\u{e01ef}]/u;

const slicesByCharacter = new Map<string, Slice | undefined>();

/** The font file that draws one code point. */
export function sliceOf(character: string): Slice | undefined {
  if (!slicesByCharacter.has(character)) {
    const slice = tables.slices.find(({ characters }) => characters.includes(character));
    slicesByCharacter.set(character, slice);
  }
  return slicesByCharacter.get(character);
}

function measure(character: string, weight: FontWeight): number {
  if (character === EMOJI_SELECTOR) return FALLBACK_EMS - 1;
  if (ZERO_WIDTH.test(character)) return 0;
  return sliceOf(character) ? (advances[weight][character] ?? 1000) / 1000 : FALLBACK_EMS;
}

const emsByCharacter: Record<FontWeight, Record<string, number>> = { 400: {}, 700: {} };

/** In millimetres. Exact, because the pages turn kerning and ligatures off. */
export function textWidth(text: string, { size, weight }: TextStyle): number {
  const known = emsByCharacter[weight];
  let ems = 0;
  for (const character of text) ems += known[character] ??= measure(character, weight);
  return ems * size * MM_PER_POINT;
}
