import { BODY } from '@/constants/documents';
import { formatDateTime } from '@/utils/dates';
import type { DocumentContext, JobContent } from '../jobContent';
import { EMPTY, spaced, stack, textBlock, type Block } from '../page/block';
import { signatureNotes } from '../signatureNotes';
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

/** The customer's signature, or why it isn't there, and what has happened since. Otherwise there is no box. */
export function confirmation(context: DocumentContext, content: JobContent): Block[] {
  const { signature } = content;
  const { instead, changed, textUpdated = '' } = signatureNotes(context, content);
  const cells = instead
    ? [textCell(instead, BODY.width - LABEL_WIDTH)]
    : signature && [
        { width: DRAWING_WIDTH, content: drawing(context, signature) },
        { width: DETAILS_WIDTH, content: details(context, signature) },
      ];
  if (!cells) return [];
  const label = labelCell(context.t('documents.confirmation.heading'), LABEL_WIDTH);
  const box = stack(
    tableRow([label, ...cells], { minHeight: 12 }),
    changed ? tableRow([textCell(changed, BODY.width, centred(styles.label))]) : EMPTY,
    spaced(0.8, textBlock(textUpdated, BODY.width, flushRight(styles.note))),
  );
  return [spaced(4, box)];
}
