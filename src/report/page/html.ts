import { BODY, PAGE, PIXELS_PER_MM } from '@/constants/documents';
import { palette } from '@/constants/theme';
import type {
  BoxShape,
  DocumentPlan,
  Page,
  PhotoShape,
  PictureShape,
  Rect,
  Shape,
  TextShape,
} from '@/types/document';
import { turned } from '../printCopy';
import type { FontUse } from './pageFonts';

interface PageAssets {
  fonts: (FontUse & { base64: string })[];
  /** JPEG for photos and PNG for pictures, in base64. */
  images: Map<Shape, string>;
}

const FAMILY = 'Document';

// Lines arrive broken and placed. Whatever would make one wider or narrower than measured is turned off.
const STYLE = `@page{size:A4;margin:0}
html{-webkit-text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{margin:0;background:${palette.paper};font-family:${FAMILY},"Hiragino Sans",sans-serif;font-kerning:none;
font-variant-ligatures:none;text-spacing-trim:space-all;text-autospace:no-autospace;text-rendering:geometricPrecision}
section{position:relative;width:${PAGE.width}mm;height:${PAGE.height}mm;overflow:hidden}
section+section{page-break-before:always;break-before:page}
section>*{position:absolute;box-sizing:border-box;margin:0;white-space:pre}`;

const escape = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
const mm = (length: number) => `${Math.round(length * 100) / 100}mm`;
const at = ({ x, y, width, height }: Rect) =>
  `left:${mm(BODY.x + x)};top:${mm(BODY.y + y)};width:${mm(width)};height:${mm(height)}`;

/** Printers snap boxes to whole pixels. Snapping both edges first makes neighbours share one rule. */
function boxHtml({ x, y, width, height, stroke, fill }: BoxShape): string {
  const pixels = (length: number) => Math.round(length * PIXELS_PER_MM + 0.001);
  const span = (start: number, length: number) =>
    stroke ? pixels(start + length) - pixels(start) + 1 : Math.max(1, pixels(length));
  const [left, top] = [BODY.x + x, BODY.y + y];
  const paint = (stroke ? `;border:1px solid ${stroke}` : '') + (fill ? `;background:${fill}` : '');
  return `<div style="left:${pixels(left)}px;top:${pixels(top)}px;width:${span(left, width)}px;height:${span(top, height)}px${paint}"></div>`;
}

/** Rotating in CSS lets the printer pass the JPEG's bytes through. */
function photoHtml(shape: PhotoShape, base64: string): string {
  const { rotation, caption } = shape.photo;
  const { width, height } = turned(shape, rotation);
  const x = shape.x + (shape.width - width) / 2;
  const y = shape.y + (shape.height - height) / 2;
  const turn = rotation ? `;transform:rotate(${rotation}deg)` : '';
  return `<img alt="${escape(caption)}" style="${at({ x, y, width, height })}${turn}" src="data:image/jpeg;base64,${base64}">`;
}

const pictureHtml = (shape: PictureShape, base64: string) =>
  `<img alt="${escape(shape.label)}" style="${at(shape)};object-fit:contain;object-position:${shape.align ?? 'center'}" src="data:image/png;base64,${base64}">`;

function textHtml(shape: TextShape): string {
  const { size, weight, color, align = 'left' } = shape.style;
  return `<p style="${at(shape)};line-height:${mm(shape.height)};font-size:${size}pt;font-weight:${weight};color:${color};text-align:${align}">${escape(shape.text)}</p>`;
}

function shapeHtml(shape: Shape, { images }: PageAssets): string {
  if (shape.kind === 'text') return textHtml(shape);
  if (shape.kind === 'box') return boxHtml(shape);
  const base64 = images.get(shape);
  if (!base64) return '';
  return shape.kind === 'photo' ? photoHtml(shape, base64) : pictureHtml(shape, base64);
}

function fontFace({ weight, characters, base64 }: PageAssets['fonts'][number]): string {
  const range = characters.map((character) => `U+${character.codePointAt(0)?.toString(16)}`).join();
  return `@font-face{font-family:${FAMILY};font-weight:${weight};font-display:swap;unicode-range:${range};src:url(data:font/woff2;base64,${base64})}`;
}

/** Static and self-contained, for the printer and the preview alike. */
export function pagesHtml({ title, language }: DocumentPlan, pages: Page[], assets: PageAssets): string {
  return [
    `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${escape(title)}</title><style>`,
    ...assets.fonts.map(fontFace),
    `${STYLE}</style></head><body>`,
    ...pages.flatMap((page) => ['<section>', ...page.map((shape) => shapeHtml(shape, assets)), '</section>']),
    '</body></html>',
  ].join('');
}
