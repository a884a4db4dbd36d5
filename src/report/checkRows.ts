import { RESULT_MARKS } from '@/constants/findings';
import type { MessageKey, Translate } from '@/locales';
import type { TextStyle } from '@/types/document';
import { CHECK_RESULTS, type CheckItem } from '@/types/findings';
import { groupChecks } from './checkGroups';
import type { JobContent } from './jobContent';
import { centred, styles } from './text/styles';

export interface CheckRow extends Pick<CheckItem, 'area' | 'label' | 'result' | 'reading' | 'note'> {
  number: number;
  /** Missing if the check has no photo, or its photo is left out. */
  photoNumber?: number;
}

export function checkRows({ checks, photos }: JobContent): CheckRow[] {
  const numbers = new Map(photos.map(({ photo, number }) => [photo.id, number]));
  return groupChecks(checks)
    .flatMap((group) => group.checks)
    .map((check, index) => ({ ...check, number: index + 1, photoNumber: numbers.get(check.photoId ?? '') }));
}

/** The rows of an inspection record. A job without checks gets one for each photo. */
export function inspectionRows(content: JobContent): CheckRow[] {
  if (content.checks.length > 0) return checkRows(content);
  return content.photos.map(({ photo, number, area, section }) => ({
    number,
    area,
    label: section,
    result: 'unchecked',
    reading: '',
    note: photo.caption,
    photoNumber: number,
  }));
}

interface InspectionColumn {
  label: MessageKey;
  /** In millimetres. */
  width: number;
  style?: TextStyle;
  value: (row: CheckRow) => string | number;
}

const NUMBER_STYLE = centred(styles.cell);

/** On paper and in the workbook alike. */
export const INSPECTION_COLUMNS: InspectionColumn[] = [
  { label: 'documents.fields.number', width: 11, style: NUMBER_STYLE, value: (row) => row.number },
  { label: 'documents.fields.area', width: 25, value: (row) => row.area },
  { label: 'documents.fields.item', width: 44, value: (row) => row.label },
  {
    label: 'documents.fields.result',
    width: 15,
    style: styles.mark,
    value: (row) => RESULT_MARKS[row.result],
  },
  { label: 'documents.fields.reading', width: 22, value: (row) => row.reading },
  { label: 'documents.fields.note', width: 44, value: (row) => row.note },
  { label: 'documents.fields.photo', width: 14, style: NUMBER_STYLE, value: (row) => row.photoNumber ?? '' },
];

/** "○ Good". Empty for an item that wasn't checked. */
export const resultLabel = (t: Translate, result: CheckItem['result']) =>
  RESULT_MARKS[result] && `${RESULT_MARKS[result]} ${t(`checks.results.${result}`)}`;

export const resultLegend = (t: Translate) =>
  CHECK_RESULTS.flatMap((result) => resultLabel(t, result) || []).join('　');
