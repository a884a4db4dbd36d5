import { BODY } from '@/constants/documents';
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
import { centred, flushRight, styles } from '../text/styles';

const LABEL_WIDTH = 28;

export function workReport(context: DocumentContext, content: JobContent): Block[] {
  const { t, locale } = context;
  const { job } = content;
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
    ...headed(t('documents.headings.checks'), checkList(context, content)),
  ];
  const end = spaced(2, textBlock(t('documents.end'), BODY.width, flushRight(styles.body)));
  return endingWith(body, [end, ...confirmation(context, content)]);
}
