import { expect, test } from '../support/app';

// A browser has no keyboard. On a phone, every screen and sheet shrinks to the room that it leaves.
const SMALL_PHONE = { width: 375, height: 667 };
const ABOVE_KEYBOARD = { width: 375, height: 360 };

test('the field being typed in stays in view when the keyboard takes its room', async ({ app, page }) => {
  async function typeAtTheBottom(name) {
    const field = page.getByRole('textbox', { name, exact: true });
    await field.evaluate((input) => input.scrollIntoView({ block: 'end' }));
    await field.focus();
    await page.setViewportSize(ABOVE_KEYBOARD);
    await expect(field).toBeInViewport({ ratio: 0.95 });
    await page.setViewportSize(SMALL_PHONE);
  }

  await page.setViewportSize(SMALL_PHONE);
  await app.open('/job/new');
  await typeAtTheBottom('Title');

  await page.getByRole('button', { name: 'Save' }).click();
  await typeAtTheBottom('Notes');

  await page.getByRole('button', { name: 'Add check' }).click();
  await expect(page.getByText('No checks yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add check' }).click();
  await typeAtTheBottom('Note');
});
