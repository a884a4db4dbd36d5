import { expect, test } from 'vitest';
import { loadJobRecord } from '@/services/jobRecord';
import { updateJob } from '@/services/jobs/updateJob';
import { needsCredits, requestPolish } from '@/services/polish/requestPolish';
import { acceptPolish, discardPolish, loadPolish } from '@/services/polish/storedPolish';
import { refreshEntitlement } from '@/services/purchases/entitlement';
import { buyProduct } from '@/services/purchases/purchase';
import { syncPurchases } from '@/services/purchases/sync';
import { customerOf } from './customer';
import { paidServer } from './paidServer';

const server = paidServer();
const DRAFT = '水もれなおした';

async function withTenCredits(draft = DRAFT) {
  const taro = customerOf(server, 'google');
  await buyProduct(taro.app, 'credits_10');
  const jobId = await taro.writeJob(draft);
  const state = async () => ({
    result: (await loadPolish(taro.app, jobId))?.result ?? null,
    credits: (await taro.app.credits.entitlement()).aiCredits,
  });
  return { taro, jobId, state };
}

test('a result outlasts a restart, and accepting it keeps the draft', async () => {
  const { taro, jobId, state } = await withTenCredits();
  await Promise.all([requestPolish(taro.app, jobId), requestPolish(taro.app, jobId)]);
  taro.restart();
  taro.app.phone.setOnline(false);
  expect(await requestPolish(taro.app, jobId)).toBe('ready');
  await acceptPolish(taro.app, jobId);
  expect((await loadJobRecord(taro.app, jobId)).job).toMatchObject({ draftText: DRAFT, finalText: '清書 1' });
  expect(await state()).toEqual({ result: null, credits: 9 });
});

test('discarding keeps the draft, and the next polish is a new one', async () => {
  const { taro, jobId, state } = await withTenCredits();
  await requestPolish(taro.app, jobId);
  await discardPolish(taro.app, jobId);
  expect((await loadJobRecord(taro.app, jobId)).job).toMatchObject({ draftText: DRAFT, finalText: null });
  await requestPolish(taro.app, jobId);
  expect(await state()).toEqual({ result: '清書 2', credits: 8 });
});

test.each([
  ['empty', '　\n'],
  ['tooLong', 'あ'.repeat(2001)],
])('a draft that is %s is explained, and not sent', async (problem, draft) => {
  const { taro, jobId } = await withTenCredits(draft);
  await expect(requestPolish(taro.app, jobId)).rejects.toThrow(`polish.errors.${problem}`);
});

test('after a failure the app shows the whole balance, even if it looked while the model worked', async () => {
  const { taro, jobId } = await withTenCredits();
  server.model.answer = () => refreshEntitlement(taro.app).then(() => ({ status: 500, body: {} }));
  await expect(requestPolish(taro.app, jobId)).rejects.toThrow('polish.errors.failed');
  expect((await taro.shown()).credits).toBe(10);
});

test('a lost reply is asked for again at once, and charged once', async () => {
  const { taro, jobId, state } = await withTenCredits();
  taro.losses['/v1/polish'] = ['reply'];
  await requestPolish(taro.app, jobId);
  expect(await state()).toEqual({ result: '清書 1', credits: 9 });
});

test.each([
  ['reply', { result: '清書 1', credits: 9 }],
  ['request', { result: null, credits: 10 }],
] as const)(
  'when the %s stays lost, the next start collects only what was paid for',
  async (lost, expected) => {
    const { taro, jobId, state } = await withTenCredits();
    taro.losses['/v1/polish'] = [lost, lost];
    await expect(requestPolish(taro.app, jobId)).rejects.toThrow('polish.errors.noReply');
    taro.restart();
    await syncPurchases(taro.app);
    expect(await state()).toEqual(expected);
  },
);

test.each([
  ['reply', DRAFT],
  ['request', '書き直した'],
] as const)('editing the text after a lost %s costs one credit in all', async (lost, polished) => {
  const { taro, jobId, state } = await withTenCredits();
  taro.losses['/v1/polish'] = [lost, lost];
  await requestPolish(taro.app, jobId).catch(() => undefined);
  await updateJob(taro.app, jobId, { draftText: '書き直した' });
  await requestPolish(taro.app, jobId);
  expect((await loadPolish(taro.app, jobId))?.draft).toBe(polished);
  expect(await state()).toEqual({ result: '清書 1', credits: 9 });
});

test('a paid result still waits on a new phone until that phone has found its wallet', async () => {
  const { taro, jobId, state } = await withTenCredits();
  taro.losses['/v1/polish'] = ['reply', 'reply'];
  await requestPolish(taro.app, jobId).catch(() => undefined);
  taro.moveToNewPhone();
  taro.account.state.reachable = false;
  await syncPurchases(taro.app);
  taro.account.state.reachable = true;
  await syncPurchases(taro.app);
  expect(await state()).toEqual({ result: '清書 1', credits: 9 });
});

test('with no credits the store is offered, unless offline', async () => {
  const taro = customerOf(server, 'apple');
  const jobId = await taro.writeJob();
  expect(await requestPolish(taro.app, jobId)).toBe('noCredits');
  expect(await needsCredits(taro.app, jobId)).toBe(true);
  taro.app.phone.setOnline(false);
  expect(await needsCredits(taro.app, jobId)).toBe(false);
  await expect(requestPolish(taro.app, jobId)).rejects.toThrow('polish.errors.offline');
});
