import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HONORIFICS, joinAddressee, splitAddressee } from './addressee';

test.each([
  ['さくら管理', '御中', 'さくら管理 御中'],
  ['山田様　', '様', '山田様'],
  ['さくら管理　御中', '様', 'さくら管理　御中'],
  ['入居者各位', '御中', '入居者各位'],
  ['　', '御中', ''],
])('%s with %s prints as "%s"', (name, honorific, printed) => {
  expect(joinAddressee(name, honorific)).toBe(printed);
});

test('opening and saving an addressee never doubles or drops its honorific', () => {
  const names = fc
    .array(fc.constantFrom('山田', '管理', ' ', '様', '御中', '殿', 'A'))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(names, fc.constantFrom(...HONORIFICS), (typed, chosen) => {
      const printed = joinAddressee(typed, chosen);
      const { name, honorific } = splitAddressee(printed);
      expect(joinAddressee(name, honorific).replaceAll(' ', '')).toBe(printed.replaceAll(' ', ''));
      expect(joinAddressee(printed, chosen)).toBe(printed);
    }),
  );
});
