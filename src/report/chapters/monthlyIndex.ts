import { formatDate } from '@/utils/dates';
import { headed } from '../blocks/headings';
import { slimHeader } from '../blocks/letterhead';
import { table, type Column, type Field } from '../blocks/table';
import type { DocumentContext, JobContent } from '../jobContent';
import type { Block } from '../page/block';
import { asName, centred, styles } from '../text/styles';

interface IndexEntry {
  content: JobContent;
  openIssues: number;
  page: number;
}

export function monthlyIndex(context: DocumentContext, entries: IndexEntry[], fields: Field[]): Block[] {
  const { t, locale } = context;
  const style = centred(styles.caption);
  const columns: Column<IndexEntry>[] = [
    {
      label: t('documents.fields.workDate'),
      width: 32,
      style,
      cell: ({ content }) => formatDate(content.job.createdAt, locale),
    },
    {
      label: t('documents.fields.property'),
      width: 65,
      style: asName(styles.caption),
      cell: ({ content }) => content.job.propertyName,
    },
    {
      label: t('documents.fields.title'),
      width: 48,
      style: asName(styles.caption),
      cell: ({ content }) => content.heading,
    },
    {
      label: t('documents.fields.openIssues'),
      width: 15,
      style,
      cell: ({ openIssues }) => String(openIssues),
    },
    { label: t('documents.fields.page'), width: 15, style, cell: ({ page }) => String(page) },
  ];
  return [
    slimHeader(context, t('documents.headings.monthly'), fields),
    ...headed(t('documents.headings.index'), table(columns, entries)),
  ];
}
