import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium, type Browser } from '@playwright/test';
import { chromiumOptions } from './chromium';

// Both phones take the HTML as UTF-8, whether or not it says so.
const BYTE_ORDER_MARK = '\ufeff';

let browser: Promise<Browser> | undefined;

/** Prints as a phone does: no scripts, and nothing loaded from outside the HTML. */
export async function printWithChromium(html: string): Promise<Uint8Array> {
  browser ??= chromium.launch(chromiumOptions());
  const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true });
  // From a file, since Chromium's debugging pipe refuses a very large message.
  const folder = await mkdtemp(join(tmpdir(), 'tsuzuri-print-'));
  const file = pathToFileURL(join(folder, 'page.html'));
  try {
    await writeFile(file, BYTE_ORDER_MARK + html);
    await page.route(
      (url) => url.href !== file.href,
      (route) => route.abort(),
    );
    await page.goto(file.href, { timeout: 0 });
    return await page.pdf({ format: 'A4', printBackground: true, preferCSSPageSize: true });
  } finally {
    await Promise.all([page.close(), rm(folder, { recursive: true })]);
  }
}

/** One Chromium serves the whole process, which can't end until this is called. */
export async function closePrinter() {
  const running = browser;
  browser = undefined;
  await (await running)?.close();
}
