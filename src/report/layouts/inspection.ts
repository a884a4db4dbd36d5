import { BODY } from '@/constants/documents';
import { formHeader, textAndSignature } from '../blocks/jobParts';
import { photoSections } from '../blocks/photoSections';
import { table, type Column } from '../blocks/table';
import { INSPECTION_COLUMNS, inspectionRows, resultLegend, type CheckRow } from '../checkRows';
import type { DocumentContext, JobContent } from '../jobContent';
import { spaced, textBlock, type Block } from '../page/block';
import { flushRight, styles } from '../text/styles';

export function inspection(context: DocumentContext, content: JobContent): Block[] {
  const { t } = context;
  const rows = inspectionRows(content);
  const columns = INSPECTION_COLUMNS.map(({ label, width, style, value }): Column<CheckRow> => ({
    label: t(label),
    width,
    style,
    cell: (row) => String(value(row)),
  }));
  return [
    formHeader(context, content, 'inspection'),
    spaced(3, textBlock(rows.length > 0 ? resultLegend(t) : '', BODY.width, flushRight(styles.caption))),
    ...table(columns, rows, 1.2),
    ...photoSections(context, content.sections),
    ...textAndSignature(context, content),
  ];
}
