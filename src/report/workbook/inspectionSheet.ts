import { INSPECTION_COLUMNS, inspectionRows, resultLegend, type CheckRow } from '../checkRows';
import type { DocumentContext, JobContent } from '../jobContent';
import { INSPECTION_HEADING } from '../layouts/inspection';
import {
  across,
  cell,
  headerRows,
  LABEL,
  rowHeight,
  RULED,
  sheetColumns,
  textRows,
  type SheetPlan,
} from './sheetParts';

function checkCells(row: CheckRow) {
  const height = Math.max(
    ...INSPECTION_COLUMNS.map(({ value, width }) => rowHeight(String(value(row)), width)),
  );
  return INSPECTION_COLUMNS.map(({ value, style }) =>
    cell(value(row), { ...RULED, align: style?.align, height }),
  );
}

export function inspectionSheet(context: DocumentContext, content: JobContent): SheetPlan {
  const { t, locale } = context;
  const name = INSPECTION_HEADING[locale.language];
  const widths = INSPECTION_COLUMNS.map(({ width }) => width);
  const head = [
    ...headerRows(context, content, { name, widths, labelSpan: 2 }),
    across(widths.length, cell(resultLegend(t), { align: 'right', height: 19 })),
    INSPECTION_COLUMNS.map(({ label }) => cell(t(label), { ...LABEL, height: 21 })),
  ];
  return {
    name,
    columns: sheetColumns(widths),
    rows: [...head, ...inspectionRows(content).map(checkCells), ...textRows(context, content, widths)],
    photos: [],
    pageBreaksAfter: [],
    repeatedRow: head.length,
  };
}
