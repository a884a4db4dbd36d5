import { BODY } from '@/constants/documents';
import { palette } from '@/constants/theme';
import { underlined } from '../blocks/headings';
import { addresseeBlock, sealedName } from '../blocks/letterhead';
import { filledIn, type Field } from '../blocks/table';
import type { DocumentContext } from '../jobContent';
import {
  beside,
  EMPTY,
  indented,
  place,
  rule,
  spaced,
  stack,
  textBlock,
  widestLine,
  type Block,
} from '../page/block';
import { styles } from '../text/styles';

const TITLE_CENTRE = 76;
const FIELDS_CENTRE = 142;
const FIELDS = { width: 130, labelWidth: 28 } as const;
const LOGO = { width: 50, height: 20 } as const;
const MOST_LARGE_LINES = 3;
const LEAST_GAP = 6;

interface CoverContent {
  addressee: string;
  title: string;
  fields: Field[];
}

function fieldList(fields: Field[]): Block {
  const { width, labelWidth } = FIELDS;
  const labelStyle = { ...styles.body, lineHeight: styles.large.lineHeight, color: palette.paperMuted };
  const rows = filledIn(fields).map(([label, value]) => {
    const words = beside(
      indented(2, textBlock(label, labelWidth - 2, labelStyle)),
      indented(labelWidth, textBlock(value, width - labelWidth, styles.large)),
    );
    return spaced(4, stack(words, spaced(2, rule(width, { fill: palette.faint }))));
  });
  return indented((BODY.width - width) / 2, stack(...rows));
}

function foot(context: DocumentContext): Block {
  const { logoPath: path } = context.issuer;
  const label = context.t('documents.logo');
  const logo: Block = path
    ? {
        height: LOGO.height,
        shapes: [{ kind: 'picture', path, label, x: (BODY.width - LOGO.width) / 2, y: 0, ...LOGO }],
      }
    : EMPTY;
  const name = sealedName(context, FIELDS.width);
  return stack(logo, spaced(2, indented((BODY.width - name.width) / 2, name)));
}

export function cover(context: DocumentContext, content: CoverContent): Block[] {
  const large = textBlock(content.title, BODY.width, styles.coverTitle);
  const words =
    large.shapes.length > MOST_LARGE_LINES ? textBlock(content.title, BODY.width, styles.title) : large;
  const title = underlined(words, 5, Math.min(BODY.width, Math.max(FIELDS.width, widestLine(words))));
  const fields = fieldList(content.fields);
  const issuer = foot(context);
  const parts: [Block, number][] = [
    [addresseeBlock(content.addressee, FIELDS.width), LEAST_GAP],
    [title, TITLE_CENTRE - title.height / 2],
    [fields, FIELDS_CENTRE - fields.height / 2],
    [issuer, BODY.height - issuer.height - LEAST_GAP],
  ];

  // Each part takes its usual place unless long text needs the room, above it or below.
  let bottom = 0;
  let needed = parts.reduce((sum, [{ height }]) => sum + height + LEAST_GAP, 0);
  const shapes = parts.flatMap(([block, usualTop]) => {
    const top = Math.max(bottom + LEAST_GAP, Math.min(usualTop, BODY.height - needed));
    needed -= block.height + LEAST_GAP;
    bottom = top + block.height;
    return place(block, 0, top);
  });
  return [{ height: bottom, shapes }];
}
