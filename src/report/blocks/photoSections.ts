import { BODY } from '@/constants/documents';
import type { DocumentContext, ShownSection } from '../jobContent';
import { spaced, stack, textBlock, type Block } from '../page/block';
import { styles } from '../text/styles';
import { headed, heading } from './headings';
import { captionBlock, photoRow } from './photoCells';

const ROW_GAP = 2.5;

function areaHeading(area: string): Block {
  const words = textBlock(area && `■ ${area}`, BODY.width, styles.label);
  return { ...words, height: words.height && words.height + 0.6 };
}

/** Photos two across, under their section and area. Both are named again on each new page. */
export function photoSections(context: DocumentContext, sections: ShownSection[]): Block[] {
  return sections.flatMap(({ label, paired, areas }) => {
    const continued = heading(context.t('documents.continued', { heading: label }));
    const rows = areas.flatMap(({ area, rows }) => {
      const name = areaHeading(area);
      const bothHeadings = stack(continued, name);
      return rows.map((photos, index): Block => {
        const row = photoRow(
          photos.map((shown) => ({
            photo: shown.photo,
            caption: captionBlock(context, shown, [
              paired ? shown.section : '',
              shown.area === area ? '' : shown.area,
            ]),
          })),
        );
        return index === 0
          ? { ...stack(name, row), runningHead: continued }
          : { ...row, runningHead: bothHeadings };
      });
    });
    return headed(
      label,
      rows.map((row, index) => spaced(index && ROW_GAP, row)),
    );
  });
}
