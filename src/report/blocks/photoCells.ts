import { BODY, GRID_SLOT } from '@/constants/documents';
import { palette } from '@/constants/theme';
import type { Shape, Size } from '@/types/document';
import type { Photo } from '@/types/photo';
import type { DocumentContext, ShownPhoto } from '../jobContent';
import { beside, indented, spaced, stack, textBlock, widestLine, type Block } from '../page/block';
import { fitPhoto } from '../printCopy';
import { flushRight, styles } from '../text/styles';

const GUTTER = BODY.width - 2 * GRID_SLOT.width;
const TIME_STYLE = { ...flushRight(styles.note), lineHeight: styles.label.lineHeight };

/** The whole photo, centred. A pale mat fills what it leaves of the slot, which keeps the grid even. */
export function mountedPhoto(photo: Photo, usualSlot: Size, scale = 1): Block & Size {
  const slot = { width: usualSlot.width * scale, height: usualSlot.height * scale };
  const size = fitPhoto(photo, slot);
  const [x, y] = [(slot.width - size.width) / 2, (slot.height - size.height) / 2];
  const mat: Shape[] = x + y > 0.3 ? [{ kind: 'box', x: 0, y: 0, ...slot, fill: palette.paperTint }] : [];
  return { ...slot, shapes: [...mat, { kind: 'photo', photo, slot: usualSlot, x, y, ...size }] };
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
  return beside(
    ...photos.map((shown, column) => {
      const photo = mountedPhoto(shown.photo, GRID_SLOT, scale);
      const left = (BODY.width + GUTTER) / 2 + (column - 1) * (photo.width + GUTTER);
      return indented(
        left,
        stack(photo, spaced(0.8, captionBlock(context, shown, tagsOf(shown), photo.width))),
      );
    }),
  );
}
