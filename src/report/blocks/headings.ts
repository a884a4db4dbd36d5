import { BODY } from '@/constants/documents';
import { palette } from '@/constants/theme';
import { beside, HAIRLINE, indented, place, rule, spaced, stack, textBlock, type Block } from '../page/block';
import { styles } from '../text/styles';

const ACCENT = palette.steelInk;
const BAR_WIDTH = 1.2;
const INDENT = 3.2;
const GAP_ABOVE_HEADING = 4.5;

/** With the space below it, so that it can also open a page as a running head. */
export function heading(text: string): Block {
  const words = textBlock(text, BODY.width - INDENT, styles.heading);
  const bar = place(rule(BAR_WIDTH, { height: words.height - 1, fill: ACCENT }), 0, 0.6);
  return {
    ...beside({ height: words.height + 1.6, shapes: bar }, indented(INDENT, words)),
    gap: GAP_ABOVE_HEADING,
    keepWithNext: true,
  };
}

/** An empty section is left out, heading and all. */
export const headed = (text: string, blocks: Block[]) =>
  blocks.length > 0 ? [heading(text), ...blocks] : [];

export const underlined = (block: Block, gap: number, width: number = BODY.width) =>
  stack(
    block,
    spaced(gap, indented((BODY.width - width) / 2, rule(width, { height: 2 * HAIRLINE, fill: ACCENT }))),
  );
