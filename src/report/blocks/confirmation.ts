import { BODY } from '@/constants/documents';
import { formatDate, formatDateTime } from '@/utils/dates';
import type { DocumentContext, JobContent } from '../jobContent';
import { EMPTY, spaced, stack, textBlock, type Block } from '../page/block';
import { centred, flushRight, styles } from '../text/styles';
import { innerWidth, labelCell, tableRow, textCell } from './table';

const LABEL_WIDTH = 28;
const DRAWING_WIDTH = 85;
const DRAWING_HEIGHT = 21;
const DETAILS_WIDTH = BODY.width - LABEL_WIDTH - DRAWING_WIDTH;

type Signed = NonNullable<JobContent['signature']>;

function drawing({ t }: DocumentContext, { imagePath: path }: Signed): Block {
  const place = { x: 0, y: 0, width: innerWidth(DRAWING_WIDTH), height: DRAWING_HEIGHT };
  const label = t('documents.confirmation.signature');
  return { height: DRAWING_HEIGHT, shapes: [{ kind: 'picture', path, label, ...place }] };
}

function details({ t, locale }: DocumentContext, { signerName, signedAt }: Signed): Block {
  const width = innerWidth(DETAILS_WIDTH);
  return stack(
    textBlock(t('documents.confirmation.name'), width, styles.note),
    textBlock(signerName, width, styles.body),
    spaced(1.2, textBlock(t('documents.confirmation.signedAt'), width, styles.note)),
    textBlock(formatDateTime(signedAt, locale), width, styles.body),
  );
}

/** What has happened since the signing. */
function remarks({ t, locale }: DocumentContext, { changed, textUpdatedAt }: Signed): Block[] {
  const warning = textCell(t('documents.confirmation.changed'), BODY.width, centred(styles.label));
  const updated =
    textUpdatedAt && t('documents.confirmation.textUpdated', { date: formatDate(textUpdatedAt, locale) });
  return [
    changed ? tableRow([warning]) : EMPTY,
    updated ? spaced(0.8, textBlock(updated, BODY.width, flushRight(styles.note))) : EMPTY,
  ];
}

/** The customer's signature, or word that nobody was in. Without either there is no box. */
export function confirmation(context: DocumentContext, { job, signature }: JobContent): Block[] {
  const { t } = context;
  const label = labelCell(t('documents.confirmation.heading'), LABEL_WIDTH);
  if (!signature) {
    const absent = textCell(t('documents.confirmation.absent'), BODY.width - LABEL_WIDTH);
    return job.customerAbsent ? [spaced(4, tableRow([label, absent], { minHeight: 12 }))] : [];
  }
  const box = tableRow([
    label,
    { width: DRAWING_WIDTH, content: drawing(context, signature) },
    { width: DETAILS_WIDTH, content: details(context, signature) },
  ]);
  return [spaced(4, stack(box, ...remarks(context, signature)))];
}
