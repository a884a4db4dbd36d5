import { FONT_WEIGHTS, sliceFileName } from '@/constants/documents';
import type { FontWeight, Page } from '@/types/document';
import { sliceOf } from '../text/font';

export interface FontUse {
  fileName: string;
  byteSize: number;
  weight: FontWeight;
  characters: string[];
}

/** Only the slices, in only the weights, that these pages draw. */
export function pageFonts(pages: Page[]): FontUse[] {
  const lines = pages.flat().filter((shape) => shape.kind === 'text');
  const uses = new Map<string, FontUse>();
  for (const weight of FONT_WEIGHTS) {
    const text = lines.map((line) => (line.style.weight === weight ? line.text : '')).join('');
    // The slice that has the space sets the baseline, so it is always there.
    for (const character of new Set(` ${text}`)) {
      const slice = sliceOf(character);
      if (!slice) continue;
      const fileName = sliceFileName(slice.name, weight);
      const use = uses.get(fileName) ?? { fileName, byteSize: slice.byteSize, weight, characters: [] };
      use.characters.push(character);
      uses.set(fileName, use);
    }
  }
  return [...uses.values()];
}
