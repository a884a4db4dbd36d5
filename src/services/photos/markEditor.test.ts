import fc from 'fast-check';
import { expect, test } from 'vitest';
import { marksSvg, unrotatePoint } from '@/report/marks';
import type { Mark } from '@/types/photo';
import {
  editMarks,
  MARK_TOOLS,
  settledMarks,
  startEditing,
  type MarkEdit,
  type MarkTool,
} from './markEditor';

const pick = (tool: MarkTool): MarkEdit => ({ type: 'tool', tool });
const stroke = (...points: [x: number, y: number][]): MarkEdit[] => [
  ...points.map(([x, y], index): MarkEdit => ({ type: index === 0 ? 'press' : 'drag', point: { x, y } })),
  { type: 'release' },
];
const edited = (marks: Mark[], ...edits: (MarkEdit | MarkEdit[])[]) =>
  edits.flat().reduce(editMarks, startEditing(marks));
const box = (kind: 'mask' | 'circle', from: number, to: number): Mark => ({
  kind,
  from: { x: from, y: from },
  to: { x: to, y: to },
});

test('a mask dragged from outside the photo reaches its very edge', () => {
  expect(edited([], pick('mask'), stroke([-0.1, -0.1], [0.4, 0.4])).marks).toEqual([box('mask', 0, 0.4)]);
});

test('a tap draws nothing, and a stroke counts only once the finger lifts', () => {
  expect(edited([], stroke([0.5, 0.5], [0.501, 0.5]))).toEqual(startEditing([]));
  expect(settledMarks(edited([], stroke([0.1, 0.1], [0.5, 0.5]).slice(0, -1)))).toEqual([]);
});

test('a stored mark can be moved, resized and removed, also inside a larger one', () => {
  const [circle, mask] = [box('circle', 0.1, 0.9), box('mask', 0.4, 0.6)];
  const adjusted = (...edits: (MarkEdit | MarkEdit[])[]) =>
    edited([mask, circle], pick('adjust'), ...edits).marks;

  expect(adjusted(stroke([0.5, 0.5], [2, 2]))).toEqual([box('mask', 0.8, 1), circle]);
  expect(adjusted(stroke([0.5, 0.5]), stroke([0.6, 0.6], [0.7, 0.7]))).toEqual([
    box('mask', 0.4, 0.7),
    circle,
  ]);
  expect(adjusted(stroke([0.5, 0.5]), { type: 'remove' })).toEqual([circle]);
});

test('a touch on a turned photo lands on the same spot of the stored one', () => {
  const topLeftAfter = { 0: { x: 0, y: 0 }, 90: { x: 1, y: 0 }, 180: { x: 1, y: 1 }, 270: { x: 0, y: 1 } };
  for (const rotation of [0, 90, 180, 270] as const)
    expect(unrotatePoint(topLeftAfter[rotation], rotation)).toEqual({ x: 0, y: 0 });
});

test('whatever is done, the marks stay on the photo and undo leads back to the start', () => {
  const fraction = fc.integer({ min: -20, max: 120 }).map((percent) => percent / 100);
  const anyEdit = fc.oneof(
    fc.constantFrom(...MARK_TOOLS).map((tool) => [pick(tool)]),
    fc.constantFrom<MarkEdit[]>([{ type: 'undo' }], [{ type: 'remove' }]),
    {
      weight: 3,
      arbitrary: fc.array(fc.tuple(fraction, fraction), { maxLength: 4 }).map((points) => stroke(...points)),
    },
  );
  const start = [box('mask', 0.2, 0.7)];
  fc.assert(
    fc.property(fc.array(anyEdit, { maxLength: 30 }), (edits) => {
      const editor = edited(start, ...edits);
      const points = editor.marks.flatMap((mark) =>
        mark.kind === 'freehand' ? mark.points : [mark.from, mark.to],
      );
      expect(points.filter(({ x, y }) => Math.min(x, y) < 0 || Math.max(x, y) > 1)).toEqual([]);
      expect(marksSvg(editor.marks, { width: 400, height: 300 })).not.toContain('NaN');
      expect(editor.past.reduce((state) => editMarks(state, { type: 'undo' }), editor).marks).toEqual(start);
    }),
  );
});
