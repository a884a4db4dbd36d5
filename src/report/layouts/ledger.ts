import { BODY } from '@/constants/documents';
import { formHeader, textAndSignature } from '../blocks/jobParts';
import { mountedPhoto } from '../blocks/photoCells';
import { fieldRows, tableRow, textCell, type Field } from '../blocks/table';
import type { DocumentContext, JobContent, ShownPhoto } from '../jobContent';
import { beside, indented, spaced, stack, type Block } from '../page/block';
import { styles } from '../text/styles';
import type { LayoutDefinition } from './define';

export const LEDGER_HEADING = { ja: '工事写真台帳', en: 'Photo ledger' };
export const LEDGER_PHOTOS_PER_PAGE = 3;
const SLOT = { width: 104, height: 78 };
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
  const photo = mountedPhoto(shown.photo, SLOT, scale);
  const notesWidth = BODY.width - photo.width - GAP;
  const fields = stack(...fieldRows(ledgerFields(context, shown), LABEL_WIDTH, notesWidth, styles.caption));
  const caption = tableRow([textCell(shown.photo.caption, notesWidth)], {
    minHeight: photo.height - fields.height,
    atTop: true,
  });
  return beside(photo, indented(BODY.width - notesWidth, stack(fields, caption)));
}

function blocks(context: DocumentContext, content: JobContent): Block[] {
  const header = formHeader(context, content, LEDGER_HEADING);
  // The first photos give way to the header, so that page one holds three as well.
  const fitting = ((BODY.height - header.height) / LEDGER_PHOTOS_PER_PAGE - GAP) / SLOT.height;
  const firstScale = fitting < SMALLEST_SCALE ? 1 : Math.min(fitting, 1);
  return [
    header,
    ...content.photos.map((shown, index) =>
      spaced(GAP, entry(context, shown, index < LEDGER_PHOTOS_PER_PAGE ? firstScale : 1)),
    ),
    ...textAndSignature(context, content),
  ];
}

const PICTURE_ROWS = [12, 26.5, 41];

export const ledger: LayoutDefinition = {
  name: { ja: '写真台帳', en: 'Photo ledger' },
  position: 2,
  picture: {
    lines: PICTURE_ROWS.map((y) => `M26 ${y + 2}h11m-11 4h11m-11 4h7`).join(''),
    photos: PICTURE_ROWS.map((y) => ({ x: 5, y, width: 18, height: 12.5 })),
  },
  needsPro: true,
  photoSlot: SLOT,
  showsChecks: false,
  blocks,
};
