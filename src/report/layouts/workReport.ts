import { BODY } from '@/constants/documents';
import { RESULT_MARKS } from '@/constants/findings';
import { formatLongDate } from '@/utils/dates';
import { confirmation } from '../blocks/confirmation';
import { headed, underlined } from '../blocks/headings';
import { siteFields } from '../blocks/jobParts';
import { parties } from '../blocks/letterhead';
import { photoSections } from '../blocks/photoSections';
import { prose } from '../blocks/prose';
import { fieldRows } from '../blocks/table';
import { checkRows, type CheckRow } from '../checkRows';
import type { DocumentContext, JobContent } from '../jobContent';
import { beside, indented, spaced, textBlock, type Block } from '../page/block';
import { centred, flushRight, styles } from '../text/styles';

const LABEL_WIDTH = 28;
const RESULT_WIDTH = { ja: 24, en: 32 } as const;

function checkLine({ t, locale }: DocumentContext, row: CheckRow): Block {
  const indent = RESULT_WIDTH[locale.language];
  const mark = RESULT_MARKS[row.result];
  const photo = row.photoNumber && t('documents.seePhoto', { number: row.photoNumber });
  const words = [row.area, row.label, row.reading, row.note, photo].filter(Boolean).join('　');
  const line = beside(
    textBlock(mark && `${mark} ${t(`checks.results.${row.result}`)}`, indent, styles.cell),
    indented(indent, textBlock(words, BODY.width - indent, styles.cell)),
  );
  return spaced(0.8, line);
}

export function workReport(context: DocumentContext, content: JobContent): Block[] {
  const { t, locale } = context;
  const { job } = content;
  const checks = checkRows(content).filter(
    ({ result, reading, note, photoNumber }) => result !== 'unchecked' || reading || note || photoNumber,
  );
  const body = [
    textBlock(formatLongDate(job.createdAt, locale), BODY.width, flushRight(styles.body)),
    spaced(2, underlined(textBlock(content.title, BODY.width, styles.title), 1.5)),
    spaced(4, parties(context, job.addressee)),
    spaced(3, textBlock(t('documents.opening'), BODY.width, styles.body)),
    spaced(2, textBlock(t('documents.begin'), BODY.width, centred(styles.body))),
    ...fieldRows(siteFields(context, content), LABEL_WIDTH, BODY.width, styles.body).map((row, index) =>
      spaced(index === 0 ? 2 : 0, row),
    ),
    ...headed(t('documents.headings.text'), prose(content.text)),
    ...photoSections(context, content.sections),
    ...headed(
      t('documents.headings.checks'),
      checks.map((row) => checkLine(context, row)),
    ),
  ];
  return [
    // The closing word never stands alone on a page.
    ...body.map((block, index) => (index === body.length - 1 ? { ...block, keepWithNext: true } : block)),
    spaced(1.5, textBlock(t('documents.end'), BODY.width, flushRight(styles.body))),
    confirmation(context, content),
  ];
}
