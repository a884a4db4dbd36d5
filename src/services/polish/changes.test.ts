import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markChanges, type Span } from './changes';

const textOf = (spans: Span[]) => spans.map(({ text }) => text).join('');
const changedIn = (spans: Span[]) => spans.filter(({ changed }) => changed).map(({ text }) => text);

test('whole words and numbers are marked', () => {
  const { draft, result } = markChanges('バッキン15個を交換', 'パッキン16個を交換しました');
  expect(changedIn(draft)).toEqual(['バッキン15']);
  expect(changedIn(result)).toEqual(['パッキン16', 'しました']);
  expect(changedIn(markChanges('fixed the leek', 'fixed the leak').result)).toEqual(['leak']);
});

test('long texts with nothing in common are marked whole', () => {
  expect(changedIn(markChanges('あ'.repeat(2000), 'い'.repeat(2000)).result)).toEqual(['い'.repeat(2000)]);
});

test('each side shows exactly its text, and what is unmarked is the same on both', () => {
  const text = fc.string({ unit: fc.constantFrom('あ', '𠮷', '工', 'ア', 'a', '1', ' ', '\n', '👷‍♂️') });
  const unmarked = (spans: Span[]) => textOf(spans.filter(({ changed }) => !changed));
  fc.assert(
    fc.property(text, text, (before, after) => {
      const { draft, result } = markChanges(before, after);
      expect([textOf(draft), textOf(result), unmarked(draft)]).toEqual([before, after, unmarked(result)]);
    }),
  );
});
