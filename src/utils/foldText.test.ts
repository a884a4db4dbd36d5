import { expect, test } from 'vitest';
import { foldText } from './foldText';

test.each([
  ['ﾔﾏﾀﾞ', 'やまだ'],
  ['ヤマダ', 'やまだ'],
  ['ヤマタ\u3099', 'やまだ'],
  ['２０１', '201'],
  ['ＭＡＩＳＯＮ', 'maison'],
  ['コーポⅡ', 'こーぽii'],
  ['さくら　ハイツ', 'さくらはいつ'],
  ['１ー２－３', '1-2-3'],
  ['髙﨑𠮷田', '高崎吉田'],
  ['葛\u{e0100}飾', '葛飾'],
  ['緑ヶ丘', '緑ケ丘'],
  ['㈱山田', '(株)山田'],
])('%s folds like %s', (typed, other) => expect(foldText(typed)).toBe(foldText(other)));

test('voiced and plain kana stay apart', () => expect(foldText('やまだ')).not.toBe(foldText('やまた')));
