import type { Page } from '@playwright/test';

/** Presses the button that opens the picker, and picks these files. */
export async function chooseBackup(page: Page, button: string, ...files: { name: string; bytes: Buffer }[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (
    await chooser
  ).setFiles(files.map(({ name, bytes }) => ({ name, mimeType: 'application/zip', buffer: bytes })));
}
