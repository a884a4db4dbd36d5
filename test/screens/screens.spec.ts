import type { Page } from '@playwright/test';
import { translator, type MessageKey } from '@/locales';
import { LANGUAGES, type Language } from '@/types/preferences';
import type { Switches } from '../../dev/browser/switches';
import { sampleJobs } from '../../dev/scenes/sampleJobs';
import { expect, test } from '../support/app';
import type { AppDriver } from '../support/AppDriver';
import { chooseBackup } from '../support/chooseBackup';
import { accessFaults, rawTexts, rolelessControls, smallTargets, spilledTexts } from './inspect';
import { enlargeText, hiddenHeight, settle, watchWork } from './pose';
import { SHOTS } from './shots';

const PHONE = { width: 390, height: 844 };
const WINDOWS = [{ width: 320, height: 568 }, PHONE, { width: 820, height: 1180 }];
const TALLEST = 4000;
const UNTROUBLED: Partial<Switches> = {
  airplaneMode: false,
  camera: 'pictures',
  location: 'tokyo',
  failing: 'nothing',
  readDelayMs: 0,
  serverDelayMs: 0,
  freeBytes: 32e9,
};

/** Saves the screen at each width, at its whole length, and with text at 200%. What is wrong fails the test. */
async function photograph(page: Page, name: string) {
  const faults = new Set<string>();
  async function take(suffix: string, size: typeof PHONE) {
    await page.setViewportSize(size);
    await settle(page, 120);
    await page.screenshot({ path: `out/screens/${name}-${suffix}.png`, animations: 'disabled' });
    for (const fault of [...(await spilledTexts(page)), ...(await smallTargets(page))])
      faults.add(`${suffix}: ${fault}`);
  }

  const wholeLength = async () => ({
    ...PHONE,
    height: Math.min(TALLEST, PHONE.height + (await hiddenHeight(page))),
  });

  for (const size of WINDOWS) await take(String(size.width), size);
  for (const fault of [
    ...(await accessFaults(page)),
    ...(await rolelessControls(page)),
    ...(await rawTexts(page)),
  ])
    faults.add(fault);

  await page.setViewportSize(PHONE);
  await settle(page, 120);
  if ((await hiddenHeight(page)) > 0) await take('whole', await wholeLength());

  await page.evaluate(() => window.tsuzuri?.setFontScale(2));
  // Lists draw only the rows in view, and a row drawn later would not be enlarged.
  await page.setViewportSize({ ...PHONE, height: TALLEST });
  await settle(page, 120);
  await enlargeText(page);
  await page.setViewportSize(PHONE);
  await take('large-text', await wholeLength());
  await page.setViewportSize(PHONE);
  expect.soft([...faults], name).toEqual([]);
}

const busy = (page: Page) => page.locator('[aria-busy=true], [role=progressbar]').filter({ visible: true });

async function press(page: Page, language: Language, key: MessageKey) {
  const [name] = translator(language)(key).split('{{');
  await page.getByRole('button', { name }).last().click();
  await settle(page, 300);
}

/** Gives a function that fills the samples' ids into a shot's path. */
async function loadSamples(app: AppDriver, pro: boolean) {
  const samples = sampleJobs(Date.now());
  const { jobIds } = await app.loadJobs({ ...samples, pro, jobs: [...samples.jobs!, {}] });
  if (pro) await app.setCredits(12);
  const { photos } = await app.readJob(jobIds[0]!);
  return (path: string) =>
    path
      .replace(':signed', `/job/${jobIds[0]}`)
      .replace(':inspection', `/job/${jobIds[1]}`)
      .replace(':bare', `/job/${jobIds.at(-1)}`)
      .replace(':photo', photos[0]!.id);
}

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: language });
    test.setTimeout(900_000);

    for (const [state, shots] of Object.entries(SHOTS)) {
      test(state, async ({ app, page }) => {
        // It reads nothing, so no other screen's data is in memory when a switch is set.
        await app.open('/about');
        const withIds = state === 'empty' ? String : await loadSamples(app, state !== 'free');
        if (state === 'held') await app.aimCamera(Buffer.from('no picture'));
        for (const [screen, shot] of Object.entries(shots)) {
          await test.step(screen, async () => {
            await app.open('/about', UNTROUBLED);
            await page.getByRole('heading').first().waitFor();
            await watchWork(page);
            // Start-up's own tidying must not meet the switches.
            await settle(page, 120);
            if (state === 'loading') await page.evaluate(() => delete window.workUnderWay);
            await app.set(shot.switches ?? {});
            await app.navigate(withIds(shot.path));
            await settle(page, 300);
            for (const key of shot.press ?? []) await press(page, language, key);
            if (state !== 'loading') await expect.soft(busy(page)).toHaveCount(0);
            const t = translator(language);
            const failure = page
              .getByText(t('common.errors.unexpected'))
              .or(page.getByText(t('common.cannotShowHint')));
            if (state !== 'error') await expect.soft(failure).toHaveCount(0, { timeout: 1000 });
            await photograph(page, `${language}/${screen}-${state}`);
          });
        }
      });
    }

    test('start-up', async ({ app, page }) => {
      for (const slide of [1, 2, 3]) {
        await app.open('/', { skipFirstRun: false });
        for (let shown = 1; shown < slide; shown += 1) await press(page, language, 'firstRun.next');
        await page.getByRole('heading').waitFor();
        await photograph(page, `${language}/first-run-${slide}`);
      }
      await app.loadJobs({ jobs: [{ photos: [{ filePath: 'a.jpg' }] }] });
      await app.open('/', { failing: 'opening' });
      await page.getByRole('button').first().waitFor();
      await photograph(page, `${language}/database-trouble`);
      await app.restart();
      await press(page, language, 'storage.trouble.save');
      const rescue = await app.takeShared();
      await photograph(page, `${language}/database-trouble-saved`);
      await app.set({ failing: 'nothing', skipFirstRun: true });
      await app.reinstall();
      await app.open('/backup');
      await chooseBackup(page, translator(language)('backup.restore.choose'), rescue);
      await page.getByRole('dialog').waitFor();
      await photograph(page, `${language}/restore-rescued`);
    });

    test('shared report', async ({ app, page }) => {
      await app.open();
      await app.navigate((await loadSamples(app, true))(':signed/link'));
      await press(page, language, 'links.create');
      await press(page, language, 'links.copy');
      const url = await page.evaluate(() => navigator.clipboard.readText());
      const recipient = await page.context().newPage();
      async function visit(address: string, state: string) {
        await recipient.goto(address);
        await photograph(recipient, `${language}/shared-report-${state}`);
      }
      await visit(url, 'filled');
      await visit(url.slice(0, -4), 'unknown');
      await press(page, language, 'links.revoke');
      await press(page, language, 'links.revoke');
      await page.getByText(translator(language)('links.intro.title')).waitFor();
      await visit(url, 'gone');
      await visit(new URL('/privacy', url).href, 'privacy');
    });
  });
}
