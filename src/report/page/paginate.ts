import { BODY } from '@/constants/documents';
import type { Page, Shape } from '@/types/document';
import { place, type Block } from './block';

/** A taller block may be cut, rather than leave most of a page empty. */
const TALLEST_WHOLE = BODY.height / 2;
/** Such a block starts only where the photo at its top fits. */
const SHORTEST_START = 90;
const PADDING_AFTER_CUT = 1.5;
const TOLERANCE = 0.001;

const roomToStart = ({ height }: Block) => (height > TALLEST_WHOLE ? SHORTEST_START : height);

/** The room for a block and those kept with it. What can't share any page isn't held together. */
function roomNeeded(blocks: Block[], first: number): number {
  const heights = [];
  for (let index = first, block = blocks[index]; block; block = blocks[++index]) {
    heights.push(roomToStart(block) + (index > first ? (block.gap ?? 0) : 0));
    if (!block.keepWithNext || block.height > TALLEST_WHOLE) break;
  }
  const together = heights.reduce((sum, height) => sum + height, 0);
  return together > BODY.height ? (heights[0] ?? 0) : together;
}

/** Lines and photos go whole to one side of the cut. Boxes close above it and open again below. */
function cut(block: Block, room: number): [Shape[], Block | null] {
  const overflows = (shape: Shape) => shape.y + shape.height > room + TOLERANCE;
  const above = block.shapes.flatMap((shape) => {
    if (!overflows(shape)) return [shape];
    return shape.kind === 'box' && shape.y < room ? [{ ...shape, height: room - shape.y }] : [];
  });
  const overflowing = block.shapes.filter(overflows);
  const moved = overflowing.filter(({ kind }) => kind !== 'box');
  if (moved.length === 0) return [above, null];

  const top = moved.reduce((highest, { y }) => Math.min(highest, y), room) - PADDING_AFTER_CUT;
  const shapes = overflowing.map((shape) => {
    const y = Math.max(shape.y, top);
    return { ...shape, y: y - top, height: shape.height - (y - shape.y) };
  });
  return [above, { height: block.height - top, shapes }];
}

/** Flows blocks into pages, starting on a new one. */
export function paginate(flow: Block[]): Page[] {
  const blocks = flow.filter(({ shapes }) => shapes.length > 0);
  const pages: Page[] = [];
  let page: Page = [];
  let y = 0;

  function turnPage(runningHead?: Block) {
    page = [...(runningHead?.shapes ?? [])];
    pages.push(page);
    y = runningHead?.height ?? 0;
  }

  blocks.forEach((block, index) => {
    y += block.gap ?? 0;
    if (index === 0 || y + roomNeeded(blocks, index) > BODY.height + TOLERANCE) turnPage(block.runningHead);

    for (let rest: Block | null = block; rest;) {
      const room = BODY.height - y;
      const [shapes, next]: [Shape[], Block | null] =
        rest.height <= room ? [rest.shapes, null] : cut(rest, room);
      page.push(...place({ shapes }, 0, y));
      y += rest.height;
      if (next) turnPage(block.runningHead);
      rest = next;
    }
  });
  return pages;
}
