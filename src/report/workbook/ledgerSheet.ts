import type { Row } from 'write-excel-file/universal-single-thread';
import { GRID_SLOT, MM_PER_POINT, PIXELS_PER_MM } from '@/constants/documents';
import type { Photo } from '@/types/photo';
import type { DocumentContext, JobContent, ShownPhoto } from '../jobContent';
import { LEDGER_HEADING, LEDGER_PHOTOS_PER_PAGE, ledgerFields } from '../layouts/ledger';
import { fitPhoto } from '../printCopy';
import {
  cell,
  headerRows,
  LABEL,
  rowHeight,
  RULED,
  sheetColumns,
  textRows,
  type SheetPlan,
} from './sheetParts';

/** The photo's cell spans the first two columns. */
const FRAME = { width: 93, height: 68 } as const;
const LABEL_WIDTH = 22;
const VALUE_WIDTH = 60;
const WIDTHS = [LABEL_WIDTH, FRAME.width - LABEL_WIDTH, LABEL_WIDTH, VALUE_WIDTH];

const pixels = (length: number) => Math.round(length * PIXELS_PER_MM);

/** Empty fields keep their rows, for the office to fill in. */
function entryRows(context: DocumentContext, shown: ShownPhoto): Row[] {
  const fields = [
    ...ledgerFields(context, shown),
    [context.t('documents.fields.caption'), shown.photo.caption] as const,
  ];
  let room = Math.round(FRAME.height / MM_PER_POINT);
  return fields.map(([label, value], index) => {
    const isLast = index === fields.length - 1;
    const height = Math.max(rowHeight(value, VALUE_WIDTH), isLast ? room : 0);
    room -= height;
    return [
      index === 0 ? cell('', { ...RULED, columnSpan: 2, rowSpan: fields.length }) : null,
      null,
      cell(label, LABEL),
      cell(value, { ...RULED, height, alignVertical: isLast ? 'top' : 'center' }),
    ];
  });
}

function centredInFrame(photo: Photo, row: number): SheetPlan['photos'][number] {
  const { width, height } = fitPhoto(photo, GRID_SLOT);
  const left = (FRAME.width - width) / 2;
  // An offset can't reach past the cell that the picture is anchored in.
  const inFirstColumn = left < LABEL_WIDTH;
  return {
    photo,
    anchor: { row, column: inFirstColumn ? 1 : 2 },
    offsetX: pixels(inFirstColumn ? left : left - LABEL_WIDTH),
    offsetY: pixels((FRAME.height - GRID_SLOT.height) / 2),
    width: pixels(width),
    height: pixels(height),
    dpi: 96,
  };
}

export function ledgerSheet(context: DocumentContext, content: JobContent): SheetPlan {
  const name = LEDGER_HEADING[context.locale.language];
  const rows = headerRows(context, content, { name, widths: WIDTHS, labelSpan: 1 });
  const pageBreaksAfter: number[] = [];
  const photos = content.photos.map((shown, index) => {
    if (index > 0 && index % LEDGER_PHOTOS_PER_PAGE === 0) pageBreaksAfter.push(rows.length);
    const placement = centredInFrame(shown.photo, rows.length + 1);
    rows.push(...entryRows(context, shown));
    return placement;
  });
  rows.push(...textRows(context, content, WIDTHS));
  return { name, columns: sheetColumns(WIDTHS), rows, photos, pageBreaksAfter };
}
