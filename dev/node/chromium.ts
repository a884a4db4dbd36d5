import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map((app) => `/Applications/${app}.app/Contents/MacOS/${app}`);

function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = folders.flatMap((folder) => COMMANDS.map((name) => join(folder, name)));
  const found = (chosen ? [chosen] : [...onPath, ...MAC_APPS]).find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to the program.');
  return found;
}

/** Playwright's launch options for the machine's own Chromium. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  // Hinting would round each glyph's advance, and lines are broken from the font's exact widths.
  args: ['--disable-gpu', '--font-render-hinting=none'],
  // Without a UTF-8 locale, Chromium calls any file with a Japanese name "download".
  env: { ...process.env, LC_ALL: 'C.UTF-8' },
});
