import { BODY, PHOTO_SLOTS } from '@/constants/documents';
import { palette } from '@/constants/theme';
import type { Shape, Size } from '@/types/document';
import type { Photo } from '@/types/photo';
import type { DocumentContext, ShownPhoto } from '../jobContent';
import { beside, indented, spaced, stack, textBlock, widestLine, type Block } from '../page/block';
import { fitPhoto } from '../printCopy';
import { flushRight, styles } from '../text/styles';

const GUTTER = BODY.width - 2 * PHOTO_SLOTS.grid.width;
const TIME_STYLE = { ...flushRight(styles.note), lineHeight: styles.label.lineHeight };

/** The whole photo, centred. A pale mat fills what it leaves of the slot, which keeps the grid even. */
export function mountedPhoto(photo: Photo, slot: Size): Block {
  const size = fitPhoto(photo, slot);
  const [x, y] = [(slot.width - size.width) / 2, (slot.height - size.height) / 2];
  const mat: Shape[] = x + y > 0.3 ? [{ kind: 'box', x: 0, y: 0, ...slot, fill: palette.paperTint }] : [];
  return { height: slot.height, shapes: [...mat, { kind: 'photo', photo, x, y, ...size }] };
}

/** The number, any tags and the capture time on one line, then the caption. */
function captionBlock({ t }: DocumentContext, shown: ShownPhoto, tags: string[], width: number): Block {
  const time = textBlock(shown.takenAt, width, TIME_STYLE);
  const label = [t('documents.photoNumber', { number: shown.number }), ...tags].filter(Boolean).join('　');
  return stack(
    beside(textBlock(label, width - widestLine(time) - 2, styles.label), time),
    textBlock(shown.photo.caption, width, styles.caption),
  );
}

/** One or two photos across the middle of the page, each above its caption. */
export function photoRow(
  context: DocumentContext,
  photos: ShownPhoto[],
  tagsOf: (shown: ShownPhoto) => string[],
  scale = 1,
): Block {
  const slot = { width: PHOTO_SLOTS.grid.width * scale, height: PHOTO_SLOTS.grid.height * scale };
  const lefts = [(BODY.width - GUTTER) / 2 - slot.width, (BODY.width + GUTTER) / 2];
  return beside(
    ...photos.map((shown, column) => {
      const caption = captionBlock(context, shown, tagsOf(shown), slot.width);
      return indented(lefts[column] ?? 0, stack(mountedPhoto(shown.photo, slot), spaced(0.8, caption)));
    }),
  );
}
