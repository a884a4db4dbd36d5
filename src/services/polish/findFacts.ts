import { numeralValue } from './numerals';

/** Finds facts and names each `<kind> <value>`, so that two spellings of the same fact get the same name. */
interface FactRule {
  pattern: RegExp;
  name(...groups: string[]): string;
}

const rule = (source: string, name: FactRule['name']): FactRule => ({
  pattern: new RegExp(source, 'gi'),
  name,
});

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\b\\.?`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?\\b';
const ARABIC = '\\d+(?:,\\d{3})*(?:\\.\\d+)?';
const NUMBER = `${ARABIC}(?:[百千万億]+(?:${ARABIC})?)*`;
const KANJI_NUMBER = '[〇一二三四五六七八九十百千][〇一二三四五六七八九十百千万億]*';
const ANY_NUMBER = `(${NUMBER}|${KANJI_NUMBER})`;
// Without a counter, kanji numerals are mostly parts of words: 一部, 十分, 万一.
const COUNTER = '(?:[箇かヶカケヵ]所|[個本台枚回件名人基点号])';
const PERIOD = '([箇かヶカケヵ]月|時間|週間|[年月日])';
const UNIT_NAMES: Record<string, string> = {
  ミリメートル: 'mm',
  ミリ: 'mm',
  センチメートル: 'cm',
  センチ: 'cm',
  平方メートル: 'm2',
  平米: 'm2',
  メートル: 'm',
  リットル: 'l',
  パーセント: '%',
  度: '°c',
};
const UNIT = `(${Object.keys(UNIT_NAMES).join('|')}|%|(?:[mck]?m[23]?|[km]?g|m?l|[km]?pa|k?[wv]|m?a|[km]?ω|hz|°c)(?![a-z\\d]))`;

const dateName = (year: string, month: string, day: string) =>
  `date ${[year, month, day].map(numeralValue).join('-')}`;
const monthNumber = (month: string) => String(MONTHS.indexOf(month.toLowerCase()) + 1);
const timeName = (hour: string, minute: string) =>
  `time ${Number(hour)}:${minute === '半' ? 30 : parseInt(minute || '0', 10)}`;
const codeName = (code: string) => `code ${code.toUpperCase()}`;

/** In order: what one rule has matched is hidden from the rest. */
const RULES = [
  rule('(\\d{4})[-./](\\d{1,2})[-./](\\d{1,2})\\b', dateName),
  rule(`(?:${ANY_NUMBER}年 ?)?${ANY_NUMBER}月 ?${ANY_NUMBER}日`, dateName),
  rule('\\b(\\d{1,2})/(\\d{1,2})\\b', (month, day) => dateName('', month, day)),
  rule(`\\b${MONTH} ${DAY}(?:,? (\\d{4}))?`, (month, day, year) => dateName(year, monthNumber(month), day)),
  rule(`\\b${DAY} ${MONTH}(?:,? (\\d{4}))?`, (day, month, year) => dateName(year, monthNumber(month), day)),
  rule('(\\d{1,2}):(\\d{2})', timeName),
  rule('(\\d{1,2})時(?!間)(半|\\d{1,2}分)?', timeName),
  rule('\\b([a-z]+(?:-[a-z]+)*-?\\d[a-z\\d]*(?:[-#][a-z\\d]+|\\.\\d[a-z\\d]*)*)', codeName),
  rule(
    `¥ ?(${NUMBER})|${ANY_NUMBER} ?(?:円|yen\\b)`,
    (before, after) => `yen ${numeralValue(before || after)}`,
  ),
  rule(
    `(\\B[-−]|マイナス)?(${NUMBER}) ?${UNIT}`,
    (minus, number, unit) =>
      `${UNIT_NAMES[unit] ?? unit.toLowerCase()} ${minus && '-'}${numeralValue(number)}`,
  ),
  rule(
    `${ANY_NUMBER}${PERIOD}`,
    (number, period) => `${period.replace(/.月/, 'か月')} ${numeralValue(number)}`,
  ),
  rule(`${ANY_NUMBER}(?:階|f\\b)`, (number) => `floor ${numeralValue(number)}`),
  rule('\\b(\\d+(?!(?:st|nd|rd|th|am|pm)\\b)[a-z][a-z\\d]*(?:-[a-z\\d]+)*)', codeName),
  rule(
    `(${NUMBER})${COUNTER}?|(${KANJI_NUMBER})${COUNTER}`,
    (arabic, kanji) => `number ${numeralValue(arabic || kanji)}`,
  ),
];

export interface Fact {
  name: string;
  /** Only facts of one kind can be taken for each other. */
  kind: string;
  written: string;
}

/** In the order of the text. */
export function findFacts(text: string): Fact[] {
  const facts: (Fact & { index: number })[] = [];
  // A Japanese keyboard gives ー or − for the hyphen of a model code.
  let rest = text.normalize('NFKC').replace(/([a-z\d])[ー‐−–](?=[a-z\d])/gi, '$1-');
  for (const rule of RULES) {
    for (const match of rest.matchAll(rule.pattern)) {
      const [written, ...groups] = match;
      const name = rule.name(...groups.map((group) => group ?? ''));
      const kind = written.endsWith('号') ? 'room' : name.replace(/ .*/, '');
      facts.push({ name, kind, written, index: match.index });
    }
    rest = rest.replace(rule.pattern, (written) => '\n'.repeat(written.length));
  }
  return facts.sort((a, b) => a.index - b.index);
}
