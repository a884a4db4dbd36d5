import { BODY, GRID_SLOT } from '@/constants/documents';
import { inGroupsOf } from '@/utils/lists';
import { formHeader, textAndSignature } from '../blocks/jobParts';
import { photoRow } from '../blocks/photoCells';
import type { DocumentContext, JobContent, ShownPhoto } from '../jobContent';
import { EMPTY, spaced, stack, type Block } from '../page/block';
import type { LayoutDefinition } from './define';

const NAME = { ja: '写真帳', en: 'Photo album' };
const ROWS_PER_PAGE = 3;
const GAP = 4;
const SCALES = [1, 0.96, 0.92, 0.88, 0.84, 0.8, 0.75];

/** Every place is filled, except that a pair always shares a row. */
function twoAcross({ sections }: JobContent): ShownPhoto[][] {
  const packed: ShownPhoto[][] = [];
  for (const { paired, areas } of sections) {
    const rows = areas.flatMap((area) => area.rows);
    for (const together of paired ? rows : rows.flat().map((shown) => [shown])) {
      const last = packed.at(-1);
      if (last && last.length + together.length <= 2) last.push(...together);
      else packed.push([...together]);
    }
  }
  return packed;
}

/** A page's rows. Their photos give way to the header and to long captions, if that keeps them together. */
function fitRows(context: DocumentContext, rows: ShownPhoto[][], above: Block): Block[] {
  const atScale = (scale: number) =>
    rows.map((photos) =>
      spaced(
        GAP,
        photoRow(context, photos, ({ section, area }) => [section, area], scale),
      ),
    );
  for (const scale of SCALES) {
    const scaled = atScale(scale);
    if (stack(above, ...scaled).height <= BODY.height) return scaled;
  }
  return atScale(1);
}

function blocks(context: DocumentContext, content: JobContent): Block[] {
  const header = formHeader(context, content, NAME);
  const pages = inGroupsOf(ROWS_PER_PAGE, twoAcross(content));
  return [
    header,
    ...pages.flatMap((rows, index) => fitRows(context, rows, index === 0 ? header : EMPTY)),
    ...textAndSignature(context, content),
  ];
}

const PICTURE_ROWS = [12, 26.5, 41];

export const album: LayoutDefinition = {
  name: NAME,
  position: 4,
  picture: {
    lines: PICTURE_ROWS.map((y) => `M5 ${y + 12}h10m7 0h10`).join(''),
    photos: PICTURE_ROWS.flatMap((y) => [5, 22].map((x) => ({ x, y, width: 15, height: 10 }))),
  },
  needsPro: true,
  photoSlot: GRID_SLOT,
  showsChecks: false,
  blocks,
};
