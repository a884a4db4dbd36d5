// Cuts our own slice of the font, and writes the tables that documents are measured with.
import { CUT_SLICE, FONT_WEIGHTS, SEAL_FONT_FILE, sliceFileName } from '@/constants/documents';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { documents } from '@/locales/documents';
import { layouts } from '@/report/layouts';
import { create, type Font } from 'fontkit';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { FONT_FOLDER, fontModule, fontPath, resolveModule } from './fontPath';

const SOURCE_FOLDER = path.join(__dirname, '../../src');
const WHOLE_FONTS = {
  400: '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  700: '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
};
const FULL_WIDTH = 1000;
/** A printer takes longer over many small fonts than over one large one, so the commonest slices become one. */
const COMMON_SLICES = /^(latin|9\d|1\d\d)$/;

const readModule = (name: string) => readFile(resolveModule(name));
const readSlice = (name: string) => readFile(fontPath(sliceFileName(name, 700)));
const charactersOf = (font: Font) =>
  font.characterSet
    .filter((code) => code >= 0x20 && font.hasGlyphForCodePoint(code))
    .map((code) => String.fromCodePoint(code));

/** Commonest characters first. Each character is listed under the first slice that has it. */
async function describeSlices(names: string[]) {
  const taken = new Set<string>();
  const slices = [];
  for (const name of names) {
    const file = await readSlice(name);
    const own = charactersOf(create(file) as Font).filter((character) => !taken.has(character));
    own.forEach((character) => taken.add(character));
    if (own.length > 0) slices.push({ name, byteSize: file.length, characters: own.join('') });
  }
  return slices;
}

async function main() {
  const ranges: object = JSON.parse(String(await readModule('@fontsource/noto-sans-jp/unicode.json')));
  const packaged = Object.keys(ranges)
    .map((name) => name.replace(/[[\]]/g, ''))
    .reverse();
  const ownWords = JSON.stringify([documents, layouts, BUILT_IN_TEMPLATES]);
  const rare = new Set(
    (await describeSlices(packaged))
      .flatMap(({ name, characters }) => (COMMON_SLICES.test(name) ? [] : [...characters]))
      .filter((character) => !ownWords.includes(character)),
  );

  const advances: Record<number, Record<string, number>> = {};
  for (const weight of FONT_WEIGHTS) {
    const file = await readModule(WHOLE_FONTS[weight]);
    const font = create(file) as Font;
    const characters = charactersOf(font);
    const common = characters.filter((character) => !rare.has(character)).join('');
    const cut = await subsetFont(file, common, { targetFormat: 'woff2', noLayoutClosure: true });
    await writeFile(path.join(FONT_FOLDER, sliceFileName(CUT_SLICE, weight)), cut);
    advances[weight] = Object.fromEntries(
      characters
        .map((character) => [character, font.glyphForCodePoint(character.codePointAt(0) ?? 0).advanceWidth])
        .filter(([, advance]) => advance !== FULL_WIDTH),
    );
  }

  const slices = await describeSlices([CUT_SLICE, ...packaged]);
  await writeFile(
    path.join(SOURCE_FOLDER, 'report/text/fontTables.generated.json'),
    `${JSON.stringify({ slices, advances })}\n`,
  );

  const fileNames = slices.flatMap(({ name }) => FONT_WEIGHTS.map((weight) => sliceFileName(name, weight)));
  const entries = [SEAL_FONT_FILE, ...fileNames].map(
    (fileName) => `  '${fileName}': require('${fontModule(fileName, '../../assets/fonts')}'),\n`,
  );
  await writeFile(
    path.join(SOURCE_FOLDER, 'device/fontFiles.generated.ts'),
    `// Written by \`npm run fonts\`.\nexport const fontFiles: Record<string, number> = {\n${entries.join('')}};\n`,
  );
}

void main();
