import { BODY, PHOTO_SLOTS } from '@/constants/documents';
import { formHeader, textAndSignature } from '../blocks/jobParts';
import { captionBlock, photoRow } from '../blocks/photoCells';
import type { DocumentContext, JobContent, ShownPhoto } from '../jobContent';
import { spaced, stack, type Block } from '../page/block';

const ROWS_PER_PAGE = 3;
const GAP = 4;
const SMALLEST_SLOT_HEIGHT = 48;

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

export function album(context: DocumentContext, content: JobContent): Block[] {
  const header = formHeader(context, content, 'album');
  const rows = twoAcross(content).map((photos) =>
    photos.map((shown) => ({
      photo: shown.photo,
      caption: captionBlock(context, shown, [shown.section, shown.area]),
    })),
  );
  const fullRows = rows.map((cells) => spaced(GAP, photoRow(cells)));

  // The first photos give way to the header, so that page one holds three rows as well.
  const excess = stack(header, ...fullRows.slice(0, ROWS_PER_PAGE)).height - BODY.height;
  const firstHeight = PHOTO_SLOTS.grid.height - excess / ROWS_PER_PAGE;
  const shrunk = excess > 0 && firstHeight >= SMALLEST_SLOT_HEIGHT ? rows.slice(0, ROWS_PER_PAGE) : [];
  return [
    header,
    ...shrunk.map((cells) => spaced(GAP, photoRow(cells, firstHeight))),
    ...fullRows.slice(shrunk.length),
    ...textAndSignature(context, content),
  ];
}
