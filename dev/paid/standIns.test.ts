import { expect, test } from 'vitest';
import { memoryStorage } from './savedState';
import { createStandInBilling } from './standInBilling';
import { createStandInCredits } from './standInCredits';

test('the stand-ins sell, polish and remember without a server', async () => {
  const storage = memoryStorage();
  const credits = createStandInCredits(storage);
  const billing = createStandInBilling(credits, { storage });
  expect(await credits.polish('下書き', 'a')).toBeNull();
  expect(await billing.buy('credits_10')).toBe('purchased');
  await billing.buy('pro');
  await credits.polish('下書き', 'a');
  expect(await credits.polish('下書き', 'a')).toEqual({
    result: expect.stringContaining('ご報告'),
    balance: 9,
  });
  expect(await createStandInCredits(storage).entitlement()).toMatchObject({
    aiCredits: 9,
    proUnlocked: true,
  });

  await billing.setCredits(3);
  await billing.setPro(false);
  await billing.restore();
  expect(await credits.entitlement()).toMatchObject({ aiCredits: 3, proUnlocked: false });
});
