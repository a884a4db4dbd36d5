import { PIXELS_PER_MM } from '@/constants/documents';
import { palette } from '@/constants/theme';
import type { BoxShape, Shape, TextStyle } from '@/types/document';
import { breakLines } from '../text/breakLines';
import { textWidth } from '../text/font';

/** A piece of a page, with its shapes placed from its own top left corner. */
export interface Block {
  height: number;
  shapes: Shape[];
  /** Space above, which is dropped at the top of a page or a stack. */
  gap?: number;
  keepWithNext?: boolean;
  /** Goes above the block wherever it opens a page: a table's head row, or "(continued)". */
  runningHead?: Block;
}

/** One CSS pixel, the thinnest that a printer draws. */
export const HAIRLINE = 1 / PIXELS_PER_MM;

export const EMPTY: Block = { height: 0, shapes: [] };

export const place = ({ shapes }: Pick<Block, 'shapes'>, x: number, y: number): Shape[] =>
  x === 0 && y === 0 ? shapes : shapes.map((shape) => ({ ...shape, x: shape.x + x, y: shape.y + y }));

export const spaced = (gap: number, block: Block): Block => ({ ...block, gap });

/** Keeps an ending, such as a signature, from standing alone on a page. */
export const endingWith = (body: Block[], ending: Block[]): Block[] =>
  [...body, ...ending].map((block, index, all) =>
    index >= body.length - 1 && index < all.length - 1 ? { ...block, keepWithNext: true } : block,
  );

export const indented = (x: number, block: Block): Block => ({ ...block, shapes: place(block, x, 0) });

export function textBlock(text: string, width: number, style: TextStyle): Block {
  const lines = breakLines(text, width, style);
  const height = style.lineHeight;
  return {
    height: lines.length * height,
    shapes: lines.flatMap((line, row): Shape[] =>
      line ? [{ kind: 'text', text: line, style, x: 0, y: row * height, width, height }] : [],
    ),
  };
}

export const widestLine = ({ shapes }: Block) =>
  shapes.reduce(
    (widest, shape) => Math.max(widest, shape.kind === 'text' ? textWidth(shape.text, shape.style) : 0),
    0,
  );

export const rule = (
  width: number,
  { height = HAIRLINE, fill = palette.paperInk }: Partial<BoxShape> = {},
): Block => ({
  height,
  shapes: [{ kind: 'box', x: 0, y: 0, width, height, fill }],
});

/** One below the other. Empty blocks leave no gap. */
export function stack(...blocks: Block[]): Block {
  let height = 0;
  const shapes = blocks.flatMap((block) => {
    if (block.height === 0) return [];
    const top = height && height + (block.gap ?? 0);
    height = top + block.height;
    return place(block, 0, top);
  });
  return { height, shapes };
}

/** Sharing one top edge. Each is indented to its own column. */
export const beside = (...blocks: Block[]): Block => ({
  height: Math.max(0, ...blocks.map(({ height }) => height)),
  shapes: blocks.flatMap(({ shapes }) => shapes),
});
