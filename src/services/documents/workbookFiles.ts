import { strFromU8, strToU8, unzipSync } from 'fflate';
import { printSetup } from '@/report/workbook/printSetup';
import { DEFAULT_FONT, type SheetPlan } from '@/report/workbook/sheetParts';
import type { Photo } from '@/types/photo';

const MEDIA_FOLDER = 'xl/media/';

/**
 * The files inside a workbook, with each photo still to be read. The library would compress all the JPEGs
 * again in one step, which stops a phone for seconds, so it is given each photo's index in place of its bytes.
 */
export async function workbookFiles(
  sheet: SheetPlan,
): Promise<{ name: string; content: Uint8Array | Photo }[]> {
  // Loaded here because few people need it, and it would slow every start.
  const { default: writeXlsxFile } = await import('write-excel-file/universal-single-thread');
  const images = sheet.photos.map(({ photo: _photo, ...placement }, index) => ({
    ...placement,
    contentType: 'image/jpeg',
    content: new Uint8Array(strToU8(String(index))).buffer,
  }));
  const workbook = await writeXlsxFile(
    sheet.rows,
    { sheet: sheet.name, columns: sheet.columns, images, showGridLines: false },
    { ...DEFAULT_FONT, features: [printSetup(sheet)] },
  ).toArrayBuffer();

  return Object.entries(unzipSync(new Uint8Array(workbook))).map(([name, bytes]) => {
    const placed = name.startsWith(MEDIA_FOLDER) ? sheet.photos[Number(strFromU8(bytes))] : undefined;
    return { name, content: placed?.photo ?? bytes };
  });
}
