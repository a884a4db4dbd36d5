// Writes the About screen's list of licences. Run `npm run bundle` first: its source maps tell what ships.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';

const BUNDLES = 'out/bundle/_expo';
const readJson = <Shape>(path: string) => JSON.parse(readFileSync(path, 'utf8')) as Shape;

const bundledFolders = readdirSync(BUNDLES, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.map'))
  .flatMap((path) => readJson<{ sources: string[] }>(join(BUNDLES, path)).sources)
  .flatMap((source) => /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []);
// Fonts and native code ship without any module in the bundle.
const directFolders = Object.keys(dependencies).map((name) => `node_modules/${name}`);

const libraries = new Map<string, { name: string; licence: string; text: string }>();
for (const folder of new Set([...directFolders, ...bundledFolders])) {
  const { name, license = '' } = readJson<{ name: string; license?: string }>(join(folder, 'package.json'));
  if (name.startsWith('@tsuzuri/')) continue;
  const file = readdirSync(folder).find((each) => /^licen[cs]e/i.test(each));
  const text = file ? readFileSync(join(folder, file), 'utf8') : `https://spdx.org/licenses/${license}.html`;
  // The screen breaks the lines itself.
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  libraries.set(name, { name, licence: license, text: paragraphs.join('\n\n') });
}

const sorted = [...libraries.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
writeFileSync('src/constants/licences.generated.json', `${JSON.stringify(sorted, null, 1)}\n`);
