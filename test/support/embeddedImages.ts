import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { unzipSync } from 'fflate';

/** The JPEGs inside a PDF as a curious recipient could pull them out, whatever is drawn over them. */
export async function jpegsInPdf(bytes: Uint8Array): Promise<Uint8Array[]> {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .flatMap(([, object]) =>
      object instanceof PDFRawStream && object.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode')
        ? [object.contents]
        : [],
    );
}

/** Of a ZIP, which a workbook also is. */
export const jpegsInZip = (bytes: Uint8Array): Uint8Array[] =>
  Object.values(unzipSync(bytes, { filter: ({ name }) => /\.jpe?g$/.test(name) }));
