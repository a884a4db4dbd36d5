import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MOST_FILES_PER_PART } from '@/constants/storage';
import { splitIntoParts, totalOf } from './parts';

test('parts keep every item in order, and only a lone item exceeds a limit', () => {
  const load = fc.record({ byteSize: fc.nat(150), fileCount: fc.nat(MOST_FILES_PER_PART) });
  fc.assert(
    fc.property(fc.array(load), (loads) => {
      const parts = splitIntoParts(loads, 100);
      expect(parts.flat()).toEqual(loads);
      for (const part of parts.filter(({ length }) => length > 1)) {
        expect(totalOf(part).byteSize).toBeLessThanOrEqual(100);
        expect(totalOf(part).fileCount).toBeLessThanOrEqual(MOST_FILES_PER_PART);
      }
    }),
  );
});
