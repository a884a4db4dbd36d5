import type { Page } from '@playwright/test';
import { cannedPolish } from '../../dev/paid/cannedPolish';
import { expect, test } from '../support/app';
import type { AppDriver } from '../support/AppDriver';

const DRAFT = '台所の水もれなおした。パッキン２個交換';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const polishButton = (page: Page) => button(page, /^AI polish/);
const notes = (page: Page) => page.getByRole('textbox', { name: 'Notes' });
const side = (page: Page, name: 'Draft' | 'Result') => page.getByRole('region', { name });

async function openJob(app: AppDriver, credits: number) {
  await app.open();
  await app.setCredits(credits);
  const { jobIds } = await app.loadJobs({ jobs: [{ templateId: 'repair', draftText: DRAFT }] });
  await app.navigate(`/job/${jobIds[0]}`);
}

test('check 5: a polish takes one of 3 credits, and Accept replaces the text', async ({ app, page }) => {
  await openJob(app, 3);
  const typed = `${DRAFT}。異常なし`;
  await notes(page).fill(typed);
  const sent = page.waitForRequest(
    (request) => request.url().endsWith('/v1/polish') && request.method() === 'POST',
  );
  await polishButton(page).click();

  expect((await sent).postDataJSON()).toEqual({ text: typed });
  await expect(side(page, 'Result')).toContainText(cannedPolish(typed));
  await expect(side(page, 'Draft')).toContainText(typed);
  await button(page, 'Accept').click();
  await expect(notes(page)).toHaveValue(cannedPolish(typed));
  await expect(polishButton(page)).toContainText('2 credits');
});

test('check 6: offline, the draft and the balance stay as they were', async ({ app, page }) => {
  await openJob(app, 3);
  await app.set({ airplaneMode: true });
  await polishButton(page).click();
  await expect(page.getByText('Needs connection; your draft is saved.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(notes(page)).toHaveValue(DRAFT);
  await expect(polishButton(page)).toContainText('3 credits');
});

test('check 7: with no credits the Credit Store opens, also when only the server knows', async ({
  app,
  page,
}) => {
  const store = page.getByRole('heading', { name: 'Credit Store' });
  await openJob(app, 0);
  await polishButton(page).click();
  await expect(store).toBeVisible();

  await button(page, 'Back').click();
  await page.waitForURL(/\/job\//);
  await app.navigate(`${new URL(page.url()).pathname}/polish`);
  await button(page, 'Polish (1 credit)').click();
  await expect(store).toBeVisible();
});

test('check 12: after a reinstall, Restore purchases brings the balance back', async ({ app, page }) => {
  await openJob(app, 0);
  await polishButton(page).click();
  for (const [purchaseAnswer, notice] of [
    ['cancelled', 'Purchase cancelled.'],
    ['refused', 'The store refused the purchase.'],
    ['pending', 'The payment is pending.'],
    ['purchased', '10 credits added.'],
  ] as const) {
    await app.set({ purchaseAnswer });
    await button(page, /^Buy 10 credits/).click();
    await expect(page.getByText(notice)).toBeVisible();
  }
  await button(page, 'Back').click();
  await polishButton(page).click();
  await button(page, 'Discard').click();
  await expect(notes(page)).toHaveValue(DRAFT);
  await expect(polishButton(page)).toContainText('9 credits');

  await app.reinstall();
  await app.navigate('/settings');
  await expect(button(page, 'AI credits 0')).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(button(page, 'AI credits 9')).toBeVisible();
});

test('the last credit’s result outlasts lost replies and a restart', async ({ app, page }) => {
  await openJob(app, 1);
  await page.route('**/v1/polish', (route) => route.fetch().then(() => route.abort()));
  await polishButton(page).click();
  await expect(page.getByText('The server didn’t answer.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(notes(page)).toHaveValue(DRAFT);
  await page.unrouteAll();

  await app.restart();
  await expect(polishButton(page)).toContainText('0 credits · Result ready');
  await polishButton(page).click();
  await expect(side(page, 'Result')).toContainText(cannedPolish(DRAFT));
});

test('a number that the model changed is called out', async ({ app, page }) => {
  await openJob(app, 1);
  const json = { result: '台所の水漏れを修理し、パッキンを3個交換いたしました。', balance: 0 };
  await page.route('**/v1/polish', async (route) => route.fulfill({ response: await route.fetch(), json }));
  await polishButton(page).click();
  await expect(page.getByText('Only in the draft: 2個')).toBeVisible();
  await expect(page.getByText('Only in the result: 3個')).toBeVisible();
});
