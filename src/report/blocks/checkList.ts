import { BODY } from '@/constants/documents';
import { palette } from '@/constants/theme';
import { checkRows, resultLabel, type CheckRow } from '../checkRows';
import type { DocumentContext, JobContent } from '../jobContent';
import { beside, indented, rule, spaced, stack, textBlock, type Block } from '../page/block';
import { styles } from '../text/styles';

const AREA_WIDTH = 32;
const RESULT_WIDTH = 30;
const COLUMN_GAP = 3;
const LINE_GAP = 0.9;

const isFilledIn = ({ result, reading, note, photoNumber }: CheckRow) =>
  result !== 'unchecked' || reading || note || photoNumber;

/** The checks that were filled in, as a plain list. Those that need attention are bold. */
export function checkList({ t }: DocumentContext, content: JobContent): Block[] {
  const rows = checkRows(content).filter(isFilledIn);
  const itemLeft = rows.some(({ area }) => area) ? AREA_WIDTH + COLUMN_GAP : 0;
  const itemWidth = BODY.width - itemLeft - COLUMN_GAP - RESULT_WIDTH;

  return rows.map(({ area, label, result, reading, note, photoNumber }) => {
    const item = reading ? t('documents.withReading', { label, reading }) : label;
    const photo = photoNumber ? t('documents.seePhoto', { number: photoNumber }) : '';
    const verdict = resultLabel(t, result);
    const weight = result === 'watch' || result === 'repair' ? 700 : 400;
    const line = beside(
      textBlock(area, AREA_WIDTH, styles.cell),
      indented(
        itemLeft,
        stack(textBlock(item + photo, itemWidth, styles.cell), textBlock(note, itemWidth, styles.aside)),
      ),
      indented(BODY.width - RESULT_WIDTH, textBlock(verdict, RESULT_WIDTH, { ...styles.cell, weight })),
    );
    return spaced(LINE_GAP, stack(line, spaced(LINE_GAP, rule(BODY.width, { fill: palette.line }))));
  });
}
