import type { SummaryEntry } from '@/types/document';
import { formatDate } from '@/utils/dates';
import { slimHeader } from '../blocks/letterhead';
import { mountedPhoto } from '../blocks/photoCells';
import { table, type Column, type Field } from '../blocks/table';
import { byUrgency } from '../issueOrder';
import type { DocumentContext } from '../jobContent';
import { stack, textBlock, type Block } from '../page/block';
import { asName, centred, styles } from '../text/styles';

const THUMBNAIL_SLOT = { width: 32, height: 24 };

/** `placeOf` names where an issue was found, for a summary that spans several properties. */
export function issueSummary(
  context: DocumentContext,
  entries: SummaryEntry[],
  fields: Field[],
  placeOf: (entry: SummaryEntry) => string = () => '',
): Block[] {
  if (entries.length === 0) return [];
  const { t, locale } = context;
  const style = centred(styles.cell);
  const rows = [...entries]
    .sort((a, b) => byUrgency(a.issue, b.issue))
    .map((entry, index) => ({ ...entry, number: index + 1 }));

  const hasPhotos = entries.some(({ photo }) => photo);
  const photoColumn: Column<SummaryEntry> = {
    label: t('documents.fields.photo'),
    width: 36,
    cell: ({ photo }) => (photo ? mountedPhoto(photo, THUMBNAIL_SLOT) : ''),
  };
  const columns: Column<(typeof rows)[number]>[] = [
    { label: t('documents.fields.number'), width: 11, style, cell: ({ number }) => String(number) },
    {
      label: t('documents.fields.priority'),
      width: 18,
      cell: ({ issue: { priority } }, width) =>
        textBlock(t(`issues.priorities.${priority}`), width, {
          ...style,
          weight: priority === 'high' ? 700 : 400,
        }),
    },
    {
      label: t('documents.fields.description'),
      width: hasPhotos ? 76 : 76 + photoColumn.width,
      cell: (row, width) =>
        stack(
          textBlock(placeOf(row), width, asName(styles.note)),
          textBlock(row.issue.description, width, styles.cell),
        ),
    },
    ...(hasPhotos ? [photoColumn] : []),
    {
      label: t('documents.fields.foundOn'),
      width: 34,
      style,
      cell: ({ issue }) => formatDate(issue.createdAt, locale),
    },
  ];
  return [slimHeader(context, t('documents.headings.issueSummary'), fields), ...table(columns, rows, 5)];
}
