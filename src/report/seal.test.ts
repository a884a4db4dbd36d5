import { expect, test } from 'vitest';
import { sealCells } from './seal';

function columnsOf(name: string): string[] {
  const cells = sealCells(name);
  const fromTheRight = [...new Set(cells.map(({ x }) => x))].sort((a, b) => b - a);
  return fromTheRight.map((x) =>
    cells
      .filter((cell) => cell.x === x)
      .sort((a, b) => a.y - b.y)
      .map(({ character }) => character)
      .join(''),
  );
}

test('columns run top to bottom, rightmost first', () => {
  expect(columnsOf('山田工務')).toEqual(['山田', '工務']);
  expect(columnsOf('髙﨑𠮷田工務店')).toEqual(['髙﨑', '𠮷田工', '務店']);
});

test('each length has its arrangement', () => {
  const arrangements = Array.from({ length: 12 }, (_, count) =>
    columnsOf('山'.repeat(count))
      .map(({ length }) => length)
      .join('+'),
  );
  expect(arrangements).toEqual([
    '',
    '1',
    '2',
    '3',
    '2+2',
    '3+2',
    '3+3',
    '2+3+2',
    '4+4',
    '3+3+3',
    '3+4+3',
    '',
  ]);
});

test('narrow characters are widened, and variant kanji are kept', () => {
  expect(columnsOf('ﾔﾏﾀﾞ A')).toEqual(['ヤマ', 'ダＡ']);
  expect(columnsOf('\ufa19田')).toEqual(['\ufa19田']);
});

test('dashes and brackets turn, and small kana move', () => {
  const postures = sealCells('(有)ショーA').map(({ posture }) => posture);
  expect(postures).toEqual(['turned', 'upright', 'turned', 'upright', 'small', 'dash', 'upright']);
});
