import { parse, type Font } from 'opentype.js';
import { SEAL_FONT_FILE } from '@/constants/documents';
import { palette } from '@/constants/theme';
import { GLYPH_SIDE, glyphTransform, SEAL_RING, SEAL_SIDE, sealCells, type SealCell } from '@/report/seal';
import { AppError } from '@/utils/errors';
import { perApp } from '../perApp';
import type { Services } from '../services';

/** A Japanese font's square reaches 0.88 of its side above the baseline. */
const BASELINE = GLYPH_SIDE * (0.88 - 0.5);

const loaded = perApp((): { font?: Promise<Font> } => ({}));

function sealFont(services: Services): Promise<Font> {
  const state = loaded(services);
  state.font ??= services.fonts
    .read(SEAL_FONT_FILE)
    .then((bytes) => parse(new Uint8Array(bytes).buffer, { lowMemory: true }))
    .catch((error: unknown) => {
      state.font = undefined;
      throw error;
    });
  return state.font;
}

function glyphPath(font: Font, cell: SealCell): string {
  const glyph = font.charToGlyph(cell.character);
  if (glyph.index === 0) throw new AppError('documents.errors.sealCharacter', { character: cell.character });
  const outline = glyph.getPath(-GLYPH_SIDE / 2, BASELINE, GLYPH_SIDE);
  return `<path transform="${glyphTransform(cell, outline.getBoundingBox())}" d="${outline.toPathData(0)}"/>`;
}

/** The seal as outlines, so that it looks the same wherever it is drawn. */
export async function sealSvg(services: Services, tradeName: string): Promise<string> {
  const font = await sealFont(services);
  const centre = SEAL_SIDE / 2;
  const ink = palette.vermilion;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SEAL_SIDE} ${SEAL_SIDE}">`,
    `<circle cx="${centre}" cy="${centre}" r="${SEAL_RING.radius}" fill="none" stroke="${ink}" stroke-width="${SEAL_RING.thickness}"/>`,
    // The stroke thickens the hairlines, as ink spreads under a real stamp.
    `<g fill="${ink}" stroke="${ink}" stroke-width="14" stroke-linejoin="round">`,
    ...sealCells(tradeName).map((cell) => glyphPath(font, cell)),
    '</g></svg>',
  ].join('');
}
