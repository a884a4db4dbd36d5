import fc from 'fast-check';
import { expect, test } from 'vitest';
import { differingFacts } from './facts';

const NONE = { dropped: [], added: [] };

test.each([
  ['パッキン１５個', 'パッキンを15個交換いたしました'],
  ['15000円', '１５，０００円'],
  ['1万5千円', '￥15,000'],
  ['1.1万円', '一万千円'],
  ['1/7 に訪問', '1月7日に伺いました'],
  ['2027/01/07', '２０２７年１月７日'],
  ['jan 7th, 2027', '7 January 2027'],
  ['9:30から', '9時半より'],
  ['3ヶ所', '三箇所'],
  ['ｔｃｆー４７１３', 'TCF-4713'],
  ['13ミリ 20㎡ 42度', '13 mm、20平米、42℃'],
  ['2Fのトイレ', '2階のトイレ'],
  ['よごれあり', '一部に汚れがあり、万一に備えて十分に清掃いたしました'],
  ['201号室 2台', '2台（201号室）、201号室'],
])('%s and %s state the same facts', (draft, result) => {
  expect(differingFacts(draft, result)).toEqual(NONE);
});

test.each([
  ['15個', '50個'],
  ['15,000円', '150,000円'],
  ['1月7日', '7月1日'],
  ['TCF-4713', 'TCF-4731'],
  ['TCF4713', 'TCA4713'],
  ['13mm', '13cm'],
  ['0.2MPa', '2MPa'],
  ['0.2MPa', '0.2kPa'],
  ['-5°C', '5°C'],
  ['三箇所', '二箇所'],
  ['3日', '3週間'],
  ['10:30', '10:00'],
])('%s against %s is called out', (before, after) => {
  expect(differingFacts(`結果 ${before} です`, `結果は${after}でした`)).toEqual({
    dropped: [before],
    added: [after],
  });
});

test('a fact that is only dropped, or only added, is called out', () => {
  expect(differingFacts('2本交換 8000円', '2本交換いたしました')).toEqual({ dropped: ['8000円'], added: [] });
  expect(differingFacts('交換済み', '交換済みです。保証は1年です')).toEqual({ dropped: [], added: ['1年'] });
});

test('width never makes a difference, and a changed number always does', () => {
  const fullWidth = (text: string) =>
    text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(fc.string(), (text) => void expect(differingFacts(text, fullWidth(text))).toEqual(NONE)),
  );
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom('', '円', 'mm', '台', '万円'),
      (n, more, unit) => {
        expect(differingFacts(`計${n}${unit}`, `計${n + more}${unit}`).added).toEqual([`${n + more}${unit}`]);
      },
    ),
  );
});
