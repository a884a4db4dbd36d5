import { palette } from '@/constants/theme';
import type { Shape, TextStyle } from '@/types/document';
import { place, textBlock, type Block } from '../page/block';
import { hasText } from '../text/printable';
import { centred, styles } from '../text/styles';

const CELL_PADDING = { x: 2, y: 1.4 } as const;
/** In a taller row, which a page break may cut, cells start at the top. */
const TALLEST_CENTRED_ROW = 40;

interface Cell {
  width: number;
  content: Block;
  tinted?: boolean;
}

export const innerWidth = (cellWidth: number) => cellWidth - 2 * CELL_PADDING.x;

export const textCell = (text: string, width: number, style: TextStyle = styles.cell): Cell => ({
  width,
  content: textBlock(text, innerWidth(width), style),
});

export const labelCell = (label: string, width: number): Cell => ({
  ...textCell(label, width, centred(styles.label)),
  tinted: true,
});

export function tableRow(cells: Cell[], { minHeight = 0, atTop = false } = {}): Block {
  const height = Math.max(minHeight, ...cells.map(({ content }) => content.height + 2 * CELL_PADDING.y));
  let right = 0;
  const shapes = cells.flatMap(({ width, content, tinted }): Shape[] => {
    const x = right;
    right += width;
    const top = atTop || height > TALLEST_CENTRED_ROW ? CELL_PADDING.y : (height - content.height) / 2;
    const fill = tinted ? palette.paperTint : undefined;
    return [
      { kind: 'box', x, y: 0, width, height, stroke: palette.paperInk, fill },
      ...place(content, x + CELL_PADDING.x, top),
    ];
  });
  return { height, shapes };
}

export interface Column<Row> {
  label: string;
  width: number;
  style?: TextStyle;
  /** Text, or a block laid out for the width inside the cell. */
  cell: (row: Row, width: number) => string | Block;
}

/** The head row repeats on each page. */
export function table<Row>(columns: Column<Row>[], rows: Row[], gap = 0): Block[] {
  if (rows.length === 0) return [];
  const head = tableRow(columns.map(({ label, width }) => labelCell(label, width)));
  const cellsOf = (row: Row) =>
    columns.map(({ width, style, cell }) => {
      const content = cell(row, innerWidth(width));
      return typeof content === 'string' ? textCell(content, width, style) : { width, content };
    });
  return [
    { ...head, gap, keepWithNext: true },
    ...rows.map((row) => ({ ...tableRow(cellsOf(row)), runningHead: head })),
  ];
}

export type Field = [label: string, value: string];

export const filledIn = (fields: Field[]) => fields.filter(([, value]) => hasText(value));

/** A row for each field that is filled in: its label, then its value. */
export const fieldRows = (fields: Field[], labelWidth: number, width: number, style?: TextStyle) =>
  filledIn(fields).map(([label, value]) =>
    tableRow([labelCell(label, labelWidth), textCell(value, width - labelWidth, style)]),
  );
