import { splitCharacters } from '@tsuzuri/contract';
import type { TextStyle } from '@/types/document';
import { textWidth } from './font';
import { onOneLine, printable } from './printable';

const SPACES = ' \u3000';
/** May hang past the end of a line, as in Japanese typesetting. */
const STOPS = '、。，．';
const NEVER_FIRST = new Set(
  `${SPACES}${STOPS}・：；？！）］｝」』】〕〉》’”ー〜～…‥々ゝゞヽヾ％℃°` +
    'ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮヵヶ｡､｣･ｰﾞﾟｧｨｩｪｫｬｭｮｯ,.:;?!)]}%',
);
const NEVER_LAST = new Set('（［｛「『【〔〈《‘“｢([{¥￥$〒');
const IN_WORD = /^[!-~\u00a0-\u052f’０-９]/;
const LONGEST_HONORIFIC = 2;
/** Absorbs rounding, so that text fits a box that was measured from it. */
const TOLERANCE = 0.001;

const mayBreak = (before: string, after: string) =>
  !NEVER_LAST.has(before) && !NEVER_FIRST.has(after) && !(IN_WORD.test(before) && IN_WORD.test(after));

/** A break after a space in the line's second half. If there is a choice, 御中 or 様 isn't left alone. */
function spaceBreak(characters: string[], start: number, overflow: number): number | undefined {
  const ends = [];
  for (let end = overflow; end > (start + overflow) / 2; end -= 1) {
    const [before = '', after = ''] = characters.slice(end - 1, end + 1);
    if (SPACES.includes(before) && mayBreak(before, after)) ends.push(end);
  }
  return ends.find((end) => characters.length - end > LONGEST_HONORIFIC) ?? ends[0];
}

/** Where the line that begins at `start` ends. A word longer than the line is cut where it overflows. */
function lineEnd(characters: string[], start: number, width: number, style: TextStyle): number {
  const at = (index: number) => characters[index] ?? '';
  let used = 0;
  for (let index = start; index < characters.length; index += 1) {
    const hadRoom = used <= width;
    used += textWidth(at(index), style);
    if (used <= width || SPACES.includes(at(index)) || (hadRoom && STOPS.includes(at(index)))) continue;
    const atSpace = style.breaksAtSpaces && spaceBreak(characters, start, index);
    if (atSpace) return atSpace;
    for (let end = index; end > start; end -= 1) if (mayBreak(at(end - 1), at(end))) return end;
    return Math.max(index, start + 1);
  }
  return characters.length;
}

function breakParagraph(paragraph: string, width: number, style: TextStyle): string[] {
  if (textWidth(paragraph, style) <= width) return [paragraph.trimEnd()];
  const characters = splitCharacters(paragraph);
  const lines = [];
  for (let start = 0; start < characters.length;) {
    const end = lineEnd(characters, start, width, style);
    lines.push(characters.slice(start, end).join('').trimEnd());
    start = end;
  }
  return lines;
}

/** Lines of at most `width` millimetres. Empty text has none. */
export function breakLines(text: string, width: number, style: TextStyle): string[] {
  const clean = text && printable(text);
  if (!clean) return [];
  return clean.split('\n').flatMap((paragraph) => breakParagraph(paragraph, width + TOLERANCE, style));
}

/** For running heads and footers, which repeat what is printed in full elsewhere. */
export function shorten(text: string, width: number, style: TextStyle): string {
  const line = onOneLine(text);
  if (textWidth(line, style) <= width) return line;
  // Leaves room for a hanging stop as well as the ellipsis.
  return `${breakParagraph(line, width - textWidth('。…', style), style)[0]}…`;
}
