import { BODY } from '@/constants/documents';
import type { Shape, Size } from '@/types/document';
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
import { textWidth } from '../text/font';
import { asName, styles } from '../text/styles';
import { underlined } from './headings';
import { filledIn, type Field } from './table';

const SEAL = { side: 19, behindName: 3, belowName: 3.6 } as const;
const LOGO = { width: 22, height: 15, gap: 3 } as const;
const NAME_SIZES = [12, 11, 10, 9];
const ISSUER_WIDTH = 92;
const COLUMN_GAP = 5;
const SLIM_LABEL_WIDTH = 17;

/** A long name is set a little smaller, if that keeps it on one line. */
function nameBlock(name: string, width: number): Block {
  const sizes = NAME_SIZES.map((size) => ({ ...styles.name, size }));
  const fitting = sizes.find((style) => textWidth(name, style) <= width);
  return textBlock(name, width, fitting ?? asName(styles.heading));
}

/** The issuer's name with the seal behind its end, and the company's details below. */
export function sealedName({ issuer, t }: DocumentContext, maxWidth: number): Block & Size {
  const overhang = issuer.sealPath ? SEAL.side - SEAL.behindName : 0;
  const name = nameBlock(issuer.name, maxWidth - overhang);
  const details = textBlock(issuer.details, maxWidth, styles.detail);
  const nameWidth = widestLine(name);
  const words = stack(name, spaced(issuer.sealPath ? SEAL.belowName : 0.6, details));
  const width = Math.max(nameWidth + overhang, widestLine(details));
  if (!issuer.sealPath) return { ...words, width };

  // Level with the name's last line, or a little higher to keep clear of the details.
  const below = details.height > 0 ? SEAL.belowName : (SEAL.side - styles.name.lineHeight) / 2;
  const sealTop = name.height + below - SEAL.side;
  const top = Math.max(0, -sealTop);
  const seal: Shape = {
    kind: 'picture',
    path: issuer.sealPath,
    label: t('documents.seal'),
    x: nameWidth - SEAL.behindName,
    y: top + sealTop,
    width: SEAL.side,
    height: SEAL.side,
  };
  const height = Math.max(top + words.height, seal.y + seal.height);
  return { width, height, shapes: [seal, ...place(words, 0, top)] };
}

/** Flush with the right margin, with the logo on its left. */
function issuerBlock(context: DocumentContext): Block & Size {
  const { logoPath } = context.issuer;
  const logoRoom = logoPath ? LOGO.width + LOGO.gap : 0;
  const name = sealedName(context, ISSUER_WIDTH - logoRoom);
  const width = name.width + logoRoom;
  const words = indented(BODY.width - name.width, name);
  if (!logoPath) return { ...words, width };

  const height = Math.max(name.height, LOGO.height);
  const nameTop = name.shapes.find(({ kind }) => kind === 'text')?.y ?? 0;
  const logo: Shape = {
    kind: 'picture',
    path: logoPath,
    label: context.t('documents.logo'),
    align: 'right',
    x: BODY.width - width,
    y: Math.min(nameTop + 1, height - LOGO.height),
    width: LOGO.width,
    height: LOGO.height,
  };
  return { width, height, shapes: [logo, ...words.shapes] };
}

export function addresseeBlock(addressee: string, width: number): Block {
  const words = textBlock(addressee, width, styles.large);
  if (words.height === 0) return EMPTY;
  return stack(words, spaced(0.4, rule(Math.min(width, widestLine(words) + 4))));
}

/** The head of a business letter: the addressee on the left, the issuer on the right. */
export function parties(context: DocumentContext, addressee: string): Block {
  const issuer = issuerBlock(context);
  return beside(addresseeBlock(addressee, BODY.width - issuer.width - COLUMN_GAP), issuer);
}

/** The head of a form: its name and a few fields on the left, the issuer on the right. */
export function slimHeader(context: DocumentContext, name: string, fields: Field[]): Block {
  const issuer = issuerBlock(context);
  const width = BODY.width - issuer.width - COLUMN_GAP;
  const labelStyle = { ...styles.note, lineHeight: styles.caption.lineHeight };
  const lines = filledIn(fields).map(([label, value]) =>
    beside(
      textBlock(label, SLIM_LABEL_WIDTH, labelStyle),
      indented(SLIM_LABEL_WIDTH, textBlock(value, width - SLIM_LABEL_WIDTH, asName(styles.caption))),
    ),
  );
  const left = stack(textBlock(name, width, styles.slimTitle), spaced(1, stack(...lines)));
  return underlined(beside(left, issuer), 1.5);
}
