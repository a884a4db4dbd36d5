import type { CellObject, Image, Row } from 'write-excel-file/universal-single-thread';
import { PIXELS_PER_MM } from '@/constants/documents';
import { palette } from '@/constants/theme';
import type { Photo } from '@/types/photo';
import { formFields } from '../blocks/jobParts';
import { filledIn } from '../blocks/table';
import type { DocumentContext, JobContent } from '../jobContent';
import { breakLines } from '../text/breakLines';
import { printable } from '../text/printable';
import { styles } from '../text/styles';

export interface SheetPlan {
  name: string;
  columns: { width: number }[];
  rows: Row[];
  photos: (Omit<Image, 'content' | 'contentType'> & { photo: Photo })[];
  /** Rows count from 1. */
  pageBreaksAfter: number[];
  repeatedRow?: number;
}

type CellStyle = Omit<CellObject, 'value' | 'type'>;

// Row heights are in points.
const LINE_HEIGHT = 16;
const ROW_PADDING = 3;
const TALLEST_ROW = 409;
/** Column widths are counted in digits of the default font, so it is one that every computer has. */
export const DEFAULT_FONT = { fontFamily: 'Arial', fontSize: 10 };
const DIGIT_PIXELS = 7;

const PLAIN: CellStyle = { fontFamily: 'Yu Gothic', fontSize: 10, alignVertical: 'center', wrap: true };
export const RULED: CellStyle = { borderStyle: 'thin', borderColor: palette.paperInk };
export const LABEL: CellStyle = {
  ...RULED,
  fontWeight: 'bold',
  align: 'center',
  backgroundColor: palette.paperTint,
};

/** Text is stored and formatted as text, so =1+1 or 1-2 stays as typed, even after an edit. */
export const cell = (value: string | number, style: CellStyle = {}): CellObject =>
  typeof value === 'number'
    ? { ...PLAIN, ...style, type: Number, value }
    : { ...PLAIN, ...style, type: String, format: '@', value: printable(value) };

export const across = (columnSpan: number, first: CellObject): Row => [
  { ...first, columnSpan },
  ...Array<null>(columnSpan - 1).fill(null),
];

export const sheetColumns = (widths: number[]) =>
  widths.map((width) => ({ width: Math.round((width * PIXELS_PER_MM) / DIGIT_PIXELS) }));

const total = (widths: number[]) => widths.reduce((sum, width) => sum + width, 0);
// Measured in slightly larger type, since the reader's font isn't ours.
const linesIn = (text: string, width: number) => breakLines(text, width - 3, styles.body);

/** Spreadsheets don't fit merged cells to their text, and phone viewers fit none, so rows are measured here. */
export const rowHeight = (text: string, width: number) =>
  Math.min(TALLEST_ROW, Math.max(1, linesIn(text, width).length) * LINE_HEIGHT + ROW_PADDING);

/** The form's name and fields. Labels take the first `labelSpan` columns. */
export function headerRows(
  context: DocumentContext,
  content: JobContent,
  { name, widths, labelSpan }: { name: string; widths: number[]; labelSpan: number },
): Row[] {
  const { t, issuer } = context;
  const fields = filledIn([...formFields(context, content), [t('documents.fields.issuer'), issuer.name]]);
  const valueWidth = total(widths.slice(labelSpan));
  return [
    across(widths.length, cell(name, { fontSize: 16, fontWeight: 'bold', align: 'center', height: 30 })),
    ...fields.map(([label, value]) => [
      ...across(labelSpan, cell(label, LABEL)),
      ...across(widths.length - labelSpan, cell(value, { ...RULED, height: rowHeight(value, valueWidth) })),
    ]),
    [{ height: 8 }],
  ];
}

/** The job's text, a paragraph to a row. One too tall for any row gets a row for each line. */
export function textRows({ t }: DocumentContext, { text }: JobContent, widths: number[]): Row[] {
  const clean = printable(text);
  if (!clean) return [];
  const width = total(widths);
  const paragraphs = clean
    .split('\n')
    .flatMap((paragraph) =>
      rowHeight(paragraph, width) < TALLEST_ROW ? paragraph : linesIn(paragraph, width),
    );
  return [
    across(widths.length, cell(t('documents.headings.remarks'), { fontWeight: 'bold', height: 24 })),
    ...paragraphs.map((paragraph) =>
      across(widths.length, cell(paragraph, { alignVertical: 'top', height: rowHeight(paragraph, width) })),
    ),
  ];
}
