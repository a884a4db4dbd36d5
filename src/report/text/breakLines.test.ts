import fc from 'fast-check';
import { expect, test } from 'vitest';
import { breakLines, shorten } from './breakLines';
import { sliceOf, textWidth } from './font';
import { printable } from './printable';
import { styles } from './styles';

const ems = (count: number) => textWidth('あ'.repeat(count), styles.body);
const broken = (text: string, width: number) => breakLines(text, ems(width), styles.body);

test.each([
  ['a stop hangs', 'あいうえ。おか', ['あいうえ。', 'おか']],
  ['small kana start no line', 'あいうちょっと', ['あいう', 'ちょっと']],
  ['a closing bracket starts no line', '「あいう」え', ['「あい', 'う」え']],
  ['an opening bracket ends no line', 'あいう「えお」', ['あいう', '「えお」']],
  ['a reading stays whole', '抵抗は100MΩ', ['抵抗は', '100MΩ']],
  ['English breaks at spaces', 'the tap leaks', ['the tap', 'leaks']],
  ['an emoji stays whole', 'あいう👷‍♂️', ['あいう', '👷‍♂️']],
  ['an indent stays', '\n　あ\r\nい ', ['　あ', 'い']],
  ['empty lines become one', `あ${'\n '.repeat(99)}\nい`, ['あ', '', 'い']],
  ['controls are dropped', 'あ\0\u202e\ud800い', ['あい']],
  ['marks compose, but variant kanji stay', 'か\u3099\ufa19', ['が\ufa19']],
  ['blank text has no lines', ' \n　', []],
])('%s', (_, text, lines) => expect(broken(text, 4)).toEqual(lines));

test('any text keeps every character and its width', () => {
  const withoutSpaces = (text: string) => text.replace(/\s/g, '');
  const unit = fc.constantFrom(...'あっ漢。、「」ーW.i( \n　𠮷', 'https://example.com/', '👷‍♂️');
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 200, size: 'max' }),
      fc.integer({ min: 4, max: 50 }),
      (text, width) => {
        const lines = broken(text, width);
        expect(withoutSpaces(lines.join(''))).toBe(withoutSpaces(printable(text)));
        for (const line of lines) {
          expect(textWidth(line.replace(/[。、]$/, ''), styles.body)).toBeLessThan(ems(width) + 0.01);
        }
      },
    ),
  );
});

test('a footer is shortened to one line', () => {
  expect(shorten('報告\n書', ems(9), styles.body)).toBe('報告 書');
  expect(shorten('あ'.repeat(20), ems(5.5), styles.body)).toBe('あああ…');
});

test('the font has what tradespeople type', () => {
  expect([...'髙﨑𠮷㈱①㎡φΩμⅡ○△×－℃ﾔ〒'].filter((character) => !sliceOf(character))).toEqual([]);
});

test.each([
  ['さくら不動産管理 城南支店 御中', ['さくら不動産管理', '城南支店 御中']],
  ['さくら不動産 管理課 御中', ['さくら不動産', '管理課 御中']],
  ['㈱ さくら不動産コミュニティ', ['㈱ さくら不動産コ', 'ミュニティ']],
])('the name %s breaks at a space, unless that leaves a stub', (name, lines) => {
  expect(breakLines(name, textWidth('あ'.repeat(10), styles.large), styles.large)).toEqual(lines);
});
