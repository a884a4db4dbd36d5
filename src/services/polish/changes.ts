import { splitCharacters } from '@tsuzuri/contract';
import { diffArrays } from 'diff';

export interface Span {
  text: string;
  changed: boolean;
}

/** Past this the texts have little in common, and a phone would take seconds to line them up. */
const MAX_EDITS = 1200;
const WORD_KINDS = [/^[0-9A-Za-z０-９Ａ-Ｚａ-ｚ]/, /^[ァ-ヺーｦ-ﾟ]/, /^[\u3400-\u9fff\uf900-\ufaff々]/];

/** Runs of Latin letters and digits, of katakana or of kanji. Anything else stands alone. */
function wordsOf(text: string) {
  const words: string[] = [];
  let lastKind = -1;
  for (const character of splitCharacters(text)) {
    const kind = WORD_KINDS.findIndex((pattern) => pattern.test(character));
    words.push(kind >= 0 && kind === lastKind ? words.pop() + character : character);
    lastKind = kind;
  }
  return words;
}

/** Each side's spans add up to its whole text. */
export function markChanges(draft: string, result: string): { draft: Span[]; result: Span[] } {
  const parts = diffArrays(wordsOf(draft), wordsOf(result), { maxEditLength: MAX_EDITS });
  if (!parts) return { draft: [{ text: draft, changed: true }], result: [{ text: result, changed: true }] };

  const spansWithout = (otherSide: 'added' | 'removed') =>
    parts
      .filter((part) => !part[otherSide])
      .map(({ value, added, removed }) => ({ text: value.join(''), changed: added || removed }));
  return { draft: spansWithout('added'), result: spansWithout('removed') };
}
