import fc from 'fast-check';
import { expect, test } from 'vitest';
import { safeFileName } from './fileName';

test('a title stays readable', () => {
  expect(safeFileName(['2027-01-07', '', '報告書 1/7 髙﨑様邸#201'], '.pdf')).toBe(
    '2027-01-07_報告書 1-7 髙﨑様邸-201.pdf',
  );
});

test('any text makes one whole, harmless name of at most 255 bytes', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), fc.string());
  fc.assert(
    fc.property(fc.array(text, { maxLength: 3 }), (parts) => {
      const name = safeFileName(parts, '.pdf');
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(name).toMatch(/^[^./\\][^/\\:*?"<>|\n]*\.pdf$/);
      expect(name.isWellFormed()).toBe(true);
    }),
  );
});
