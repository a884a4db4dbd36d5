import { BODY } from '@/constants/documents';
import { place, textBlock, type Block } from '../page/block';
import { styles } from '../text/styles';

/** A block for each line, so that text flows over any number of pages. */
export function prose(text: string): Block[] {
  const { shapes } = textBlock(text, BODY.width, styles.prose);
  let bottom = 0;
  return shapes.map((line, index) => {
    const gap = line.y - bottom;
    bottom = line.y + line.height;
    // Neither the first line nor the last stands alone on a page.
    const keepWithNext = shapes.length > 1 && (index === 0 || index === shapes.length - 2);
    return { height: line.height, shapes: place({ shapes: [line] }, 0, -line.y), gap, keepWithNext };
  });
}
