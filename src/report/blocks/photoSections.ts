import type { DocumentContext, ShownPhoto, ShownSection } from '../jobContent';
import type { Block } from '../page/block';
import { headed, heading } from './headings';
import { photoRow } from './photoCells';

const ROW_GAP = 3;

/** Photos two across, under their section and area. One heading names both, so that three rows fit a page. */
export function photoSections(context: DocumentContext, sections: ShownSection[]): Block[] {
  const { t } = context;
  return sections.flatMap(({ label, paired, areas }) =>
    areas.flatMap(({ area, rows }) => {
      const name = area ? t('documents.sectionInArea', { section: label, area }) : label;
      const runningHead = heading(t('documents.continued', { heading: name }));
      const tagsOf = (shown: ShownPhoto) => [
        paired ? shown.section : '',
        shown.area === area ? '' : shown.area,
      ];
      const blocks = rows.map((photos, index) => ({
        ...photoRow(context, photos, tagsOf),
        gap: index === 0 ? 0 : ROW_GAP,
        runningHead,
      }));
      return headed(name, blocks);
    }),
  );
}
