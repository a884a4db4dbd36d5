import fc from 'fast-check';
import { expect, test } from 'vitest';
import { differingFacts } from './facts';

const NONE = { dropped: [], added: [], reordered: [] };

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
  ['8000円 1/7 13mm', '1月7日に13mmの管を交換し、費用は8,000円です'],
  ['13mmと20mm、13mmは交換', '13mm（交換）と20mm'],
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
    ...NONE,
    dropped: [before],
    added: [after],
  });
});

test('a fact that is only dropped, or only added, is called out', () => {
  expect(differingFacts('2本交換 8000円', '2本交換いたしました')).toEqual({ ...NONE, dropped: ['8000円'] });
  expect(differingFacts('交換済み', '交換済みです。保証は1年です')).toEqual({ ...NONE, added: ['1年'] });
});

test.each([
  ['給水13mm 排水40mm', '給水管は40mm、排水管は13mmです', ['40mm', '13mm']],
  ['部品3千円 工賃8000円 計11000円', '部品8,000円、工賃3,000円、計11,000円', ['8,000円', '3,000円']],
  ['1/7 点検、1月9日 交換', '1月9日に点検し、1月7日に交換しました', ['1月9日', '1月7日']],
  ['201号室は水漏れ、202号室は良好', '202号室は水漏れ、201号室は良好です', ['202号', '201号']],
  ['2 taps, 2 traps, 3 valves', '2 taps, 3 traps and 3 valves', ['3']],
])('%s against %s has numbers in each other’s places', (draft, result, reordered) => {
  expect(differingFacts(draft, result)).toEqual({ ...NONE, reordered });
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
