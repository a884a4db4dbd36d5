import type { Mark, Point } from '@/types/photo';

export const MARK_TOOLS = ['circle', 'arrow', 'freehand', 'mask', 'adjust'] as const;
export type MarkTool = (typeof MARK_TOOLS)[number];

interface Drag {
  /** The marks when the finger came down. */
  base: Mark[];
  index: number;
  start: Point;
  grip: 'from' | 'to' | 'whole';
}

export interface MarkEditor {
  marks: Mark[];
  past: Mark[][];
  tool: MarkTool;
  selected: number | null;
  drag: Drag | null;
}

export type MarkEdit =
  | { type: 'press' | 'drag'; point: Point }
  | { type: 'tool'; tool: MarkTool }
  | { type: 'release' | 'remove' | 'undo' };

// Like every length here, fractions of the photo.
const FINGER_REACH = 0.06;
const SMALLEST_MARK = 0.015;
const PEN_STEP = 0.004;

export const startEditing = (marks: Mark[]): MarkEditor => ({
  marks,
  past: [],
  tool: 'circle',
  selected: null,
  drag: null,
});

/** The marks without the stroke that is under way. */
export const settledMarks = ({ drag, marks }: MarkEditor) => drag?.base ?? marks;

const pointsOf = (mark: Mark) => (mark.kind === 'freehand' ? mark.points : [mark.from, mark.to]);
export const endsOf = (mark: Mark) => [...pointsOf(mark).slice(0, 1), ...pointsOf(mark).slice(-1)];

const between = (least: number, value: number, most: number) => Math.min(most, Math.max(least, value));
const fraction = (value: number) => Math.round(between(0, value, 1) * 1e4) / 1e4;
const inside = ({ x, y }: Point): Point => ({ x: fraction(x), y: fraction(y) });
const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

function boundsOf(mark: Mark) {
  const [xs, ys] = [pointsOf(mark).map(({ x }) => x), pointsOf(mark).map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  return { left, right, top, bottom, span: Math.hypot(right - left, bottom - top) };
}

/** The smallest mark under the finger, so that one inside another can be reached. */
function markAt(marks: Mark[], point: Point): number | null {
  const touched = marks
    .map((mark, index) => ({ index, ...boundsOf(mark) }))
    .filter(({ left, right, top, bottom }) => {
      const nearest = { x: between(left, point.x, right), y: between(top, point.y, bottom) };
      return distance(nearest, point) < FINGER_REACH / 2;
    });
  return touched.sort((a, b) => a.span - b.span)[0]?.index ?? null;
}

function press(editor: MarkEditor, point: Point): MarkEditor {
  const { marks, tool, selected } = editor;
  const hold = (index: number, grip: Drag['grip']): Drag => ({ base: marks, index, start: point, grip });
  if (tool !== 'adjust') {
    const at = inside(point);
    const mark: Mark = tool === 'freehand' ? { kind: tool, points: [at] } : { kind: tool, from: at, to: at };
    return { ...editor, marks: [...marks, mark], drag: hold(marks.length, 'to') };
  }

  const current = marks[selected ?? -1];
  if (selected !== null && current && current.kind !== 'freehand') {
    // A small mark keeps its middle for being moved.
    const reach = Math.min(FINGER_REACH, boundsOf(current).span / 3);
    const end = (['to', 'from'] as const).find((grip) => distance(current[grip], point) < reach);
    if (end) return { ...editor, drag: hold(selected, end) };
  }
  const index = markAt(marks, point);
  return { ...editor, selected: index, drag: index === null ? null : hold(index, 'whole') };
}

/** Stops at the photo's edge, and so keeps its shape. */
function moved(mark: Mark, from: Point, to: Point): Mark {
  const { left, right, top, bottom } = boundsOf(mark);
  const [dx, dy] = [between(-left, to.x - from.x, 1 - right), between(-top, to.y - from.y, 1 - bottom)];
  const shift = ({ x, y }: Point) => inside({ x: x + dx, y: y + dy });
  return mark.kind === 'freehand'
    ? { ...mark, points: mark.points.map(shift) }
    : { ...mark, from: shift(mark.from), to: shift(mark.to) };
}

function dragged(mark: Mark, { base, index, start, grip }: Drag, point: Point): Mark {
  if (grip === 'whole') return moved(base[index] ?? mark, start, point);
  const at = inside(point);
  if (mark.kind !== 'freehand') return { ...mark, [grip]: at };
  return distance(mark.points.at(-1) ?? start, at) < PEN_STEP
    ? mark
    : { ...mark, points: [...mark.points, at] };
}

function release(editor: MarkEditor, { base, index }: Drag): MarkEditor {
  const mark = editor.marks[index];
  // A tap draws nothing, and leaves nothing to undo.
  const counts =
    mark && boundsOf(mark).span >= SMALLEST_MARK && JSON.stringify(mark) !== JSON.stringify(base[index]);
  return counts
    ? { ...editor, past: [...editor.past, base], drag: null }
    : { ...editor, marks: base, drag: null };
}

export function editMarks(editor: MarkEditor, edit: MarkEdit): MarkEditor {
  const { marks, past, drag, selected } = editor;
  if (drag) {
    if (edit.type !== 'drag') return editMarks(release(editor, drag), edit);
    return {
      ...editor,
      marks: marks.map((mark, index) => (index === drag.index ? dragged(mark, drag, edit.point) : mark)),
    };
  }
  switch (edit.type) {
    case 'press':
      return press(editor, edit.point);
    case 'tool':
      return { ...editor, tool: edit.tool, selected: null };
    case 'remove':
      if (selected === null) return editor;
      return {
        ...editor,
        marks: marks.filter((_, index) => index !== selected),
        past: [...past, marks],
        selected: null,
      };
    case 'undo':
      return { ...editor, marks: past.at(-1) ?? marks, past: past.slice(0, -1), selected: null };
    default:
      return editor;
  }
}
