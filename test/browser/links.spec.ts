import AxeBuilder from '@axe-core/playwright';
import type { BrowserContext, BrowserContextOptions, Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, test as appTest } from '../support/app';
import type { AppDriver } from '../support/AppDriver';
import { readPdf } from '../support/pdf';

const TITLE = '報告書 1/7 髙﨑様邸#201';
const TEXT = '排水管を交換しました。<b>太字ではない</b>';
const UNAVAILABLE = 'This report is no longer available.';
const DESKTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };
const UPLOADS = '**/v1/shares/*/files/*';

const test = appTest.extend<{ asRecipient: (url: string, options?: BrowserContextOptions) => Promise<Page> }>(
  {
    async asRecipient({ browser }, provide) {
      const contexts: BrowserContext[] = [];
      await provide(async (url, options = DESKTOP) => {
        const context = await browser.newContext(options);
        contexts.push(context);
        const page = await context.newPage();
        await page.goto(url);
        return page;
      });
      for (const context of contexts) await context.close();
    },
  },
);

const button = (within: Page | Locator, name: string) => within.getByRole('button', { name, exact: true });

async function openShareLink(app: AppDriver, page: Page) {
  await app.open();
  const { jobIds } = await app.loadJobs({
    company: { tradeName: '山田工務' },
    jobs: [
      {
        title: TITLE,
        propertyName: 'コーポ青葉',
        createdAt: '2027-02-01T00:30:00+09:00',
        draftText: TEXT,
        photos: [
          { id: 'leak', section: 'before', area: '台所', caption: '接続部から漏水', filePath: 'a.jpg' },
          {
            section: 'after',
            beforePhotoId: 'leak',
            takenAt: '2027-02-01T01:15:00+09:00',
            filePath: 'b.jpg',
          },
        ],
        checks: [{ label: '通水試験', result: 'good' }],
        signature: { signerName: '佐藤', imagePath: 'signature' },
      },
    ],
  });
  await app.navigate(`/job/${jobIds[0]}`);
  await button(page, 'Share link').click();
  return async () => (await app.readJob(jobIds[0]!)).job.status;
}

async function createLink(page: Page) {
  await button(page, 'Create link').click();
  return page.getByText(/^http.*\/s\//).innerText();
}

async function revoke(page: Page) {
  await button(page, 'Revoke').click();
  await button(page.getByRole('alertdialog'), 'Revoke').click();
}

async function expectShown(recipient: Page, name: string) {
  const image = recipient.getByRole('img', { name });
  await image.scrollIntoViewIfNeeded();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

async function savePdf(recipient: Page) {
  const download = recipient.waitForEvent('download');
  await recipient.getByRole('link', { name: 'Save PDF' }).click();
  return download;
}

test('check 11: a link shows the report in a browser until it is revoked', async ({
  app,
  page,
  asRecipient,
}) => {
  const status = await openShareLink(app, page);
  const url = await createLink(page);
  expect(await status()).toBe('sent');
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  await button(page, 'Share').click();
  expect((await app.takeShared()).bytes.toString()).toBe(url);

  const recipient = await asRecipient(url);
  await expect(recipient.getByRole('heading', { name: TITLE })).toBeVisible();
  for (const text of [TEXT, 'コーポ青葉', 'Mon, 1 Feb 2027', '1 Feb 2027 01:15', '接続部から漏水', '佐藤']) {
    await expect(recipient.getByText(text)).toBeVisible();
  }
  for (const name of ['Seal', 'Photo 1', 'Photo 2', 'Signature']) await expectShown(recipient, name);
  const download = await savePdf(recipient);
  expect(download.suggestedFilename()).toBe('2027-02-01_コーポ青葉_報告書 1-7 髙﨑様邸-201.pdf');
  expect((await readPdf(await readFile(await download.path()))).text).toContain('排水管を交換しました');

  await revoke(page);
  await expect(button(page, 'Create link')).toBeVisible();
  expect((await recipient.reload())?.status()).toBe(410);
  await expect(recipient.getByText(UNAVAILABLE)).toBeVisible();
});

test('the page works on a small phone without JavaScript, and is accessible', async ({
  app,
  page,
  asRecipient,
}) => {
  await openShareLink(app, page);
  const url = await createLink(page);

  const phone = await asRecipient(url, { viewport: { width: 320, height: 640 }, javaScriptEnabled: false });
  const frameOf = async (name: string) => (await phone.getByRole('img', { name }).boundingBox())!;
  const [before, after] = [await frameOf('Photo 1'), await frameOf('Photo 2')];
  expect(after.y).toBe(before.y);
  expect(after.x).toBeGreaterThan(before.x + before.width);
  expect(await phone.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  expect(await (await savePdf(phone)).failure()).toBeNull();
  await phone.getByRole('link', { name: 'Photo 2' }).click();
  await expect(phone).toHaveURL(`${url}/files/photo-2.jpg`);

  const reader = await asRecipient(url);
  for (const path of [url, '../privacy', '0'.repeat(48)]) {
    await reader.goto(new URL(path, url).href);
    expect((await new AxeBuilder({ page: reader }).analyze()).violations).toEqual([]);
  }
});

test('a revoke made offline is sent once the phone is online, also after a restart', async ({
  app,
  page,
  request,
}) => {
  await openShareLink(app, page);
  const url = await createLink(page);
  await app.set({ airplaneMode: true });
  await revoke(page);
  await expect(page.getByText('Waiting to revoke')).toBeVisible();
  await app.restart();
  await expect(page.getByText('The link stays live until this phone is online')).toBeVisible();
  expect((await request.get(url)).status()).toBe(200);

  await app.set({ airplaneMode: false });
  await expect(button(page, 'Create link')).toBeEnabled();
  expect((await request.get(url)).status()).toBe(410);
});

test('a failed or cancelled upload deletes the share, and the job stays a draft', async ({ app, page }) => {
  const status = await openShareLink(app, page);
  const nextDelete = () =>
    page.waitForResponse((reply) => reply.request().method() === 'DELETE' && reply.status() === 204);

  await page.route(UPLOADS, (route) =>
    route.request().url().endsWith('photo-2.jpg') ? route.abort() : route.continue(),
  );
  await Promise.all([nextDelete(), button(page, 'Create link').click()]);
  await expect(page.getByText('The upload failed, so no link was made.')).toBeVisible();

  await page.route(UPLOADS, () => undefined);
  await button(page, 'Create link').click();
  await expect(page.getByRole('progressbar', { name: /^Uploading 0 KB of/ })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep going').click();
  await Promise.all([nextDelete(), button(page, 'Cancel').click()]);
  await expect(button(page, 'Create link')).toBeVisible();
  expect(await status()).toBe('draft');
});
