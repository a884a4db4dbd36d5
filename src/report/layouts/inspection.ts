import { BODY, GRID_SLOT } from '@/constants/documents';
import { palette } from '@/constants/theme';
import { formHeader, textAndSignature } from '../blocks/jobParts';
import { photoSections } from '../blocks/photoSections';
import { table, type Column } from '../blocks/table';
import { INSPECTION_COLUMNS, inspectionRows, resultLegend, type CheckRow } from '../checkRows';
import type { DocumentContext, JobContent } from '../jobContent';
import { spaced, textBlock, type Block } from '../page/block';
import { flushRight, styles } from '../text/styles';
import type { LayoutDefinition } from './define';

export const INSPECTION_HEADING = { ja: '点検記録表', en: 'Inspection record' };

function blocks(context: DocumentContext, content: JobContent): Block[] {
  const { t } = context;
  const rows = inspectionRows(content);
  const columns = INSPECTION_COLUMNS.map(({ label, width, style, value }): Column<CheckRow> => ({
    label: t(label),
    width,
    style,
    cell: (row) => String(value(row)),
  }));
  return [
    formHeader(context, content, INSPECTION_HEADING),
    spaced(3, textBlock(rows.length > 0 ? resultLegend(t) : '', BODY.width, flushRight(styles.caption))),
    ...table(columns, rows, 1.2),
    ...photoSections(context, content.sections),
    ...textAndSignature(context, content),
  ];
}

export const inspection: LayoutDefinition = {
  name: { ja: '点検記録表', en: 'Inspection table' },
  position: 3,
  picture: {
    lines: 'M5 13h32v40H5zM5 21h32M5 29h32M5 37h32M5 45h32M11 13v40M28 13v40',
    rings: [17, 25, 33, 41, 49].map((cy) => ({ cx: 32.5, cy, r: 2, stroke: palette.steel })),
  },
  needsPro: true,
  photoSlot: GRID_SLOT,
  showsChecks: true,
  blocks,
};
