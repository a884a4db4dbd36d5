import { BODY, GRID_SLOT } from '@/constants/documents';
import { palette } from '@/constants/theme';
import { formatLongDate } from '@/utils/dates';
import { checkList } from '../blocks/checkList';
import { confirmation } from '../blocks/confirmation';
import { headed, underlined } from '../blocks/headings';
import { siteFields } from '../blocks/jobParts';
import { parties } from '../blocks/letterhead';
import { photoSections } from '../blocks/photoSections';
import { prose } from '../blocks/prose';
import { fieldRows } from '../blocks/table';
import type { DocumentContext, JobContent } from '../jobContent';
import { endingWith, spaced, textBlock, type Block } from '../page/block';
import { asName, centred, flushRight, styles } from '../text/styles';
import type { LayoutDefinition } from './define';

const LABEL_WIDTH = 28;

function blocks(context: DocumentContext, content: JobContent): Block[] {
  const { t, locale } = context;
  const { job } = content;
  const body = [
    textBlock(formatLongDate(job.createdAt, locale), BODY.width, flushRight(styles.body)),
    spaced(2, underlined(textBlock(content.heading, BODY.width, styles.title), 1.5)),
    spaced(4, parties(context, job.addressee)),
    spaced(3, textBlock(t('documents.opening'), BODY.width, styles.body)),
    spaced(2, textBlock(t('documents.begin'), BODY.width, centred(styles.body))),
    ...fieldRows(siteFields(context, content), LABEL_WIDTH, BODY.width, asName(styles.body)).map(
      (row, index) => spaced(index === 0 ? 2 : 0, row),
    ),
    ...headed(t('documents.headings.text'), prose(content.text)),
    ...photoSections(context, content.sections),
    ...headed(t('documents.headings.checks'), checkList(context, content)),
  ];
  const end = spaced(2, textBlock(t('documents.end'), BODY.width, flushRight(styles.body)));
  return endingWith(body, [end, ...confirmation(context, content)]);
}

export const report: LayoutDefinition = {
  name: { ja: '作業報告書', en: 'Work report' },
  position: 1,
  picture: {
    lines: 'M5 14h13M5 20h32M5 24h24',
    photos: [29, 42].flatMap((y) => [5, 22].map((x) => ({ x, y, width: 15, height: 11 }))),
    rings: [{ cx: 34, cy: 13.5, r: 2.8, stroke: palette.vermilion }],
  },
  needsPro: false,
  photoSlot: GRID_SLOT,
  showsChecks: true,
  blocks,
};
