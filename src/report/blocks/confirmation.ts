import { BODY } from '@/constants/documents';
import { formatDate, formatDateTime } from '@/utils/dates';
import type { DocumentContext, JobContent } from '../jobContent';
import { EMPTY, indented, spaced, stack, textBlock, type Block } from '../page/block';
import { centred, flushRight, styles } from '../text/styles';
import { fieldRows, innerWidth, labelCell, tableRow, textCell } from './table';

const WIDTH = 96;
const LABEL_WIDTH = 22;
const DRAWING_HEIGHT = 19;

function signedRows(
  { t, locale }: DocumentContext,
  signature: NonNullable<JobContent['signature']>,
): Block[] {
  const size = { width: innerWidth(WIDTH), height: DRAWING_HEIGHT };
  const label = t('documents.confirmation.signature');
  const drawing: Block = {
    height: DRAWING_HEIGHT,
    shapes: [{ kind: 'picture', path: signature.imagePath, label, x: 0, y: 0, ...size }],
  };
  const textUpdated =
    signature.textUpdatedAt === null
      ? ''
      : t('documents.confirmation.textUpdated', { date: formatDate(signature.textUpdatedAt, locale) });
  return [
    tableRow([{ width: WIDTH, content: drawing }]),
    ...fieldRows(
      [
        [t('documents.confirmation.name'), signature.signerName],
        [t('documents.confirmation.signedAt'), formatDateTime(signature.signedAt, locale)],
      ],
      LABEL_WIDTH,
      WIDTH,
    ),
    signature.changed
      ? tableRow([textCell(t('documents.confirmation.changed'), WIDTH, centred(styles.label))])
      : EMPTY,
    spaced(0.8, textBlock(textUpdated, WIDTH, flushRight(styles.note))),
  ];
}

/** The customer's signature, or word that nobody was in. Without either there is no box. */
export function confirmation(context: DocumentContext, { job, signature }: JobContent): Block {
  if (!signature && !job.customerAbsent) return EMPTY;
  const { t } = context;
  const rows = signature
    ? signedRows(context, signature)
    : [
        tableRow([textCell(t('documents.confirmation.absent'), WIDTH, centred(styles.cell))], {
          minHeight: 12,
        }),
      ];
  const box = stack(tableRow([labelCell(t('documents.confirmation.heading'), WIDTH)]), ...rows);
  return spaced(4, indented(BODY.width - WIDTH, box));
}
