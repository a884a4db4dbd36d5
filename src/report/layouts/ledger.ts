import { BODY, PHOTO_SLOTS } from '@/constants/documents';
import { formHeader, textAndSignature } from '../blocks/jobParts';
import { mountedPhoto } from '../blocks/photoCells';
import { fieldRows, tableRow, textCell, type Field } from '../blocks/table';
import type { DocumentContext, JobContent, ShownPhoto } from '../jobContent';
import { beside, indented, spaced, stack, type Block } from '../page/block';
import { styles } from '../text/styles';

export const LEDGER_PHOTOS_PER_PAGE = 3;
const GAP = 4;
const SMALLEST_SCALE = 0.65;
const LABEL_WIDTH = 19;

export const ledgerFields = ({ t }: DocumentContext, shown: ShownPhoto): Field[] => [
  [t('documents.fields.number'), String(shown.number)],
  [t('documents.fields.takenAt'), shown.takenAt],
  [t('documents.fields.area'), shown.area],
  [t('documents.fields.section'), shown.section],
];

function entry(context: DocumentContext, shown: ShownPhoto, scale: number): Block {
  const photo = mountedPhoto(shown.photo, PHOTO_SLOTS.ledger, scale);
  const notesWidth = BODY.width - photo.width - GAP;
  const fields = stack(...fieldRows(ledgerFields(context, shown), LABEL_WIDTH, notesWidth, styles.caption));
  const caption = tableRow([textCell(shown.photo.caption, notesWidth)], {
    minHeight: photo.height - fields.height,
    atTop: true,
  });
  return beside(photo, indented(BODY.width - notesWidth, stack(fields, caption)));
}

export function ledger(context: DocumentContext, content: JobContent): Block[] {
  const header = formHeader(context, content, 'ledger');
  // The first photos give way to the header, so that page one holds three as well.
  const fitting = ((BODY.height - header.height) / LEDGER_PHOTOS_PER_PAGE - GAP) / PHOTO_SLOTS.ledger.height;
  const firstScale = fitting < SMALLEST_SCALE ? 1 : Math.min(fitting, 1);
  return [
    header,
    ...content.photos.map((shown, index) =>
      spaced(GAP, entry(context, shown, index < LEDGER_PHOTOS_PER_PAGE ? firstScale : 1)),
    ),
    ...textAndSignature(context, content),
  ];
}
