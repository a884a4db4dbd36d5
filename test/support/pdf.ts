import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { readPixels, type Pixels, type Region } from './pixels';

const loadPdfJs = () => import('pdfjs-dist/legacy/build/pdf.mjs');

export interface PdfImage {
  /** The image's own pixels. */
  width: number;
  height: number;
  /** Where it is drawn on its page. */
  region: Region;
}

export interface PdfPage {
  /** In points. */
  width: number;
  height: number;
  isA4: boolean;
  text: string;
  images: PdfImage[];
  /** The page as it prints, at `scale` pixels a point. */
  pixels(scale?: number): Promise<Pixels>;
  png(scale?: number): Promise<Buffer>;
}

export interface Pdf {
  pages: PdfPage[];
  text: string;
  images: PdfImage[];
}

async function imagesOn(page: PDFPageProxy): Promise<PdfImage[]> {
  const { OPS, Util } = await loadPdfJs();
  const viewport = page.getViewport({ scale: 1 });
  const { fnArray, argsArray } = await page.getOperatorList();
  const images: PdfImage[] = [];
  const saved: number[][] = [];
  let matrix = viewport.transform;

  fnArray.forEach((operator, index) => {
    const values = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) matrix = saved.pop()!;
    if (operator === OPS.transform) matrix = Util.transform(matrix, values);
    if (operator === OPS.paintFormXObjectBegin && values[0]) matrix = Util.transform(matrix, values[0]);
    if (operator !== OPS.paintImageXObject) return;

    // An image fills the unit square under the current matrix.
    const [a, b, c, d, e, f] = matrix as [number, number, number, number, number, number];
    const region = {
      x: (e + Math.min(a, 0) + Math.min(c, 0)) / viewport.width,
      y: (f + Math.min(b, 0) + Math.min(d, 0)) / viewport.height,
      width: (Math.abs(a) + Math.abs(c)) / viewport.width,
      height: (Math.abs(b) + Math.abs(d)) / viewport.height,
    };
    images.push({ width: values[1], height: values[2], region });
  });
  return images;
}

interface CanvasFactory {
  create(width: number, height: number): { canvas: HTMLCanvasElement & { toBuffer(type: string): Buffer } };
}

async function readPage(document: PDFDocumentProxy, number: number): Promise<PdfPage> {
  const page = await document.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });

  async function png(scale = 1) {
    const viewport = page.getViewport({ scale });
    const factory = document.canvasFactory as CanvasFactory;
    const { canvas } = factory.create(Math.round(viewport.width), Math.round(viewport.height));
    await page.render({ canvas, viewport }).promise;
    return canvas.toBuffer('image/png');
  }

  return {
    width,
    height,
    isA4: Math.abs(width - 595.3) < 1.5 && Math.abs(height - 841.9) < 1.5,
    text: items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''),
    images: await imagesOn(page),
    png,
    pixels: async (scale) => readPixels(await png(scale)),
  };
}

export async function readPdf(bytes: Uint8Array): Promise<Pdf> {
  const { getDocument } = await loadPdfJs();
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: PdfPage[] = [];
  for (let number = 1; number <= document.numPages; number += 1) pages.push(await readPage(document, number));
  return {
    pages,
    text: pages.map((page) => page.text).join('\n'),
    images: pages.flatMap((page) => page.images),
  };
}
