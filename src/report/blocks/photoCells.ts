import { BODY, PHOTO_SLOTS } from '@/constants/documents';
import { palette } from '@/constants/theme';
import type { Shape, Size } from '@/types/document';
import type { Photo } from '@/types/photo';
import type { DocumentContext, ShownPhoto } from '../jobContent';
import { beside, indented, spaced, stack, textBlock, widestLine, type Block } from '../page/block';
import { fitPhoto } from '../printCopy';
import { flushRight, styles } from '../text/styles';

const { width: CELL_WIDTH, height: SLOT_HEIGHT } = PHOTO_SLOTS.grid;
const TIME_STYLE = { ...flushRight(styles.note), lineHeight: styles.label.lineHeight };

/** The whole photo, centred. A pale mat fills what it leaves of the slot, which keeps the grid even. */
export function mountedPhoto(photo: Photo, slot: Size): Block {
  const size = fitPhoto(photo, slot);
  const [x, y] = [(slot.width - size.width) / 2, (slot.height - size.height) / 2];
  const mat: Shape[] = x + y > 0.3 ? [{ kind: 'box', x: 0, y: 0, ...slot, fill: palette.paperTint }] : [];
  return { height: slot.height, shapes: [...mat, { kind: 'photo', photo, x, y, ...size }] };
}

/** The number, any tags and the capture time on one line, then the caption. */
export function captionBlock({ t }: DocumentContext, shown: ShownPhoto, tags: string[]): Block {
  const time = textBlock(shown.takenAt, CELL_WIDTH, TIME_STYLE);
  const label = [t('documents.photoNumber', { number: shown.number }), ...tags].filter(Boolean).join('　');
  return stack(
    beside(textBlock(label, CELL_WIDTH - widestLine(time) - 2, styles.label), time),
    textBlock(shown.photo.caption, CELL_WIDTH, styles.caption),
  );
}

export interface PhotoCell {
  photo: Photo;
  caption: Block;
}

/** One or two photos across the page, each above its caption. */
export const photoRow = (cells: PhotoCell[], slotHeight: number = SLOT_HEIGHT): Block =>
  beside(
    ...cells.map(({ photo, caption }, column) =>
      indented(
        column * (BODY.width - CELL_WIDTH),
        stack(mountedPhoto(photo, { width: CELL_WIDTH, height: slotHeight }), spaced(0.8, caption)),
      ),
    ),
  );
