import { chromium, type Browser } from '@playwright/test';
import { chromiumOptions } from './chromium';

let browser: Promise<Browser> | undefined;

/** Prints as a phone does: no scripts, and nothing loaded from outside the HTML. */
export async function printWithChromium(html: string): Promise<Uint8Array> {
  browser ??= chromium.launch(chromiumOptions());
  const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({ format: 'A4', printBackground: true, preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

/** One Chromium serves the whole process, which can't end until this is called. */
export async function closePrinter() {
  const running = browser;
  browser = undefined;
  await (await running)?.close();
}
