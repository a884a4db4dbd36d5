import type { Feature, FileContent } from 'write-excel-file/universal-single-thread';
import {
  findElement,
  replaceElement,
  insertElementMarkupAccordingToOrderOfSiblings as insert,
} from 'write-excel-file/utility';
import type { SheetPlan } from './sheetParts';

const WORKSHEET = 'xl/worksheets/sheet{id}.xml';

function worksheetElements({ pageBreaksAfter: rows }: SheetPlan): string[] {
  const breaks = rows.map((row) => `<brk id="${row}" max="16383" man="1"/>`).join('');
  return [
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    '<pageMargins left="0.79" right="0.59" top="0.59" bottom="0.59" header="0.3" footer="0.3"/>',
    '<pageSetup paperSize="9" orientation="portrait" fitToWidth="1" fitToHeight="0"/>',
    '<headerFooter><oddFooter>&amp;R&amp;P / &amp;N</oddFooter></headerFooter>',
    ...(breaks
      ? [`<rowBreaks count="${rows.length}" manualBreakCount="${rows.length}">${breaks}</rowBreaks>`]
      : []),
  ];
}

/** Makes the sheet print like the PDF: A4, one page wide, numbered, with its head row repeated. */
export const printSetup = (sheet: SheetPlan): Feature<FileContent | string> => ({
  files: {
    transform: {
      [WORKSHEET]: {
        transform: (xml) =>
          worksheetElements(sheet).reduce(
            (sum, element) => insert(sum, WORKSHEET, 'worksheet', element),
            xml,
          ),
      },
      'xl/workbook.xml': {
        transform(xml) {
          const { name, repeatedRow: row } = sheet;
          const names = findElement(xml, 'definedNames');
          if (!row || !names) return xml;
          const titles = `<definedName name="_xlnm.Print_Titles" localSheetId="0">'${name}'!$${row}:$${row}</definedName>`;
          return replaceElement(xml, names, `<definedNames>${titles}</definedNames>`);
        },
      },
    },
  },
});
