import { inGroupsOf } from '@/utils/lists';
import type { DocumentContext, ShownPhoto, ShownSection } from '../jobContent';
import type { Block } from '../page/block';
import { headed, heading } from './headings';
import { photoRow } from './photoCells';

const ROW_GAP = 3;

/** Where an area would leave half a row empty, the section runs on, and each caption names its own area. */
function withoutGaps(areas: ShownSection['areas']): ShownSection['areas'] {
  const rows = areas.flatMap((area) => area.rows);
  const filled = inGroupsOf(2, rows.flat());
  return filled.length < rows.length ? [{ area: '', rows: filled }] : areas;
}

/** Photos two across, under their section and area. One heading names both, so that three rows fit a page. */
export function photoSections(context: DocumentContext, sections: ShownSection[]): Block[] {
  const { t } = context;
  return sections.flatMap(({ label, paired, areas }) =>
    withoutGaps(areas).flatMap(({ area, rows }) => {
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
