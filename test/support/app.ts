import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** Each test gets a fresh install, and fails if the app leaves an error unhandled. */
export const test = base.extend<{ app: AppDriver }>({
  async app({ page }, provide) {
    const unhandled: string[] = [];
    page.on('pageerror', (error) => unhandled.push(error.stack ?? error.message));
    await provide(new AppDriver(page));
    expect(unhandled).toEqual([]);
  },
});
