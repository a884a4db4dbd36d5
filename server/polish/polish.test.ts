import { isNotNull, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { completion, hang } from '../../test/paid/modelMock';
import { paidServer } from '../../test/paid/paidServer';
import { dropOldResults } from './runs';
import { polishes } from './schema';

const server = paidServer();
const DAY_MS = 24 * 3600_000;

async function phoneWith(credits: number) {
  const phone = await server.install();
  await phone.redeem('google', 'credits_10', server.play.sell('credits_10'));
  for (let left = 10; left > credits; left--) await phone.polish('下書き');
  server.model.reset();
  return phone;
}

test('a result costs one credit, and with none the model is not asked', async () => {
  const phone = await phoneWith(1);
  expect((await phone.polish('水もれなおした')).body).toEqual({ result: '清書 1', balance: 0 });
  for (const broke of [phone, await server.install()]) {
    expect(await broke.polish('水もれなおした')).toMatchObject({ status: 402, code: 'no_credits' });
  }
  expect(server.model.requests).toHaveLength(1);
});

test('50 polishes at once on 3 credits, over two instances, give exactly 3 results', async () => {
  const phone = await phoneWith(3);
  const { url } = await server.startInstance();
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, n) =>
      phone.at(n % 2 ? url : server.url).polish('下書き', n % 3 ? `key-${n}` : undefined),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(3).fill(200), ...Array(47).fill(402)]);
  expect(server.model.requests).toHaveLength(3);
  expect(await phone.credits()).toBe(0);
});

test.each([
  ['null content, cut off', completion({ content: null }, 'length')],
  ['half an answer', completion({ content: '修理いたしま' }, 'length')],
  ['text only under reasoning', completion({ content: '', reasoning: '修理いたしました。' })],
  ['only reasoning, with a closing tag', completion({ content: '敬語にする</think>\n' })],
  ['reasoning that never closes', completion({ content: '<think>敬語にする' })],
  ['a loop', completion({ content: '修理'.repeat(1000) })],
  ['no choices', { body: { choices: [] } }],
  ['a web page', { body: '<html>' }],
  ['429', { status: 429, body: {} }],
  ['500', { status: 500, body: {} }],
])('a model that answers %s costs nothing, and the key works afterwards', async (_name, reply) => {
  const phone = await phoneWith(10);
  server.model.answer = () => reply;
  expect(await phone.polish('下書き', 'key')).toMatchObject({ status: 502, code: 'polish_failed' });
  expect(await phone.credits()).toBe(10);
  server.model.reset();
  expect((await phone.polish('下書き', 'key')).body.balance).toBe(9);
});

test('a model that hangs is given up on, and costs nothing', async () => {
  const phone = (await phoneWith(10)).at((await server.startInstance({ polishDeadlineMs: 200 })).url);
  server.model.answer = hang;
  expect(await phone.polish('下書き')).toMatchObject({ status: 504, code: 'polish_timeout' });
  expect(await phone.credits()).toBe(10);
});

test('no transaction is open while the model works, and a caller who leaves pays nothing', async () => {
  const phone = await phoneWith(10);
  server.model.answer = hang;
  const leaving = new AbortController();
  const call = phone.polish('下書き', 'key', leaving.signal).catch(() => undefined);
  await server.model.received(1);

  const open = await server.context.db.execute(
    sql`select 1 from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`,
  );
  expect(open.rows).toEqual([]);
  expect((await phone.call('/v1/polish/key')).body.status).toBe('running');

  leaving.abort();
  await call;
  await expect.poll(phone.credits, { timeout: 20_000 }).toBe(10);
  expect((await phone.call('/v1/polish/key')).body.status).toBe('unpaid');
});

test('the credit of a server that stops mid-run comes back, and only once if that server wakes up', async () => {
  const phone = await phoneWith(10);
  const wake = server.model.hold();
  const stalled = phone.at((await server.startInstance()).url).polish('下書き', 'key');
  await server.model.received(1);
  expect(await phone.credits()).toBe(9);

  server.skipTime(60_000);
  expect(await Promise.all([phone.credits(), phone.credits(), phone.credits()])).toEqual([10, 10, 10]);
  wake();
  expect((await stalled).status).toBe(502);
  expect(await phone.credits()).toBe(10);
});

test('one key sent many times at once runs once, and still answers on the last credit', async () => {
  const phone = await phoneWith(1);
  const { url } = await server.startInstance();
  const replies = await Promise.all(
    Array.from({ length: 10 }, (_, n) => phone.at(n % 2 ? url : server.url).polish('下書き', 'key')),
  );
  expect(replies.map(({ body }) => body)).toEqual(Array(10).fill({ result: '清書 1', balance: 0 }));
  expect(server.model.requests).toHaveLength(1);
});

test('a key is bound to its text and its wallet', async () => {
  const [phone, other] = [await phoneWith(10), await phoneWith(10)];
  await phone.polish('下書き', 'key');
  expect(await phone.polish('別の下書き', 'key')).toMatchObject({ status: 422, code: 'key_reused' });
  expect((await other.call('/v1/polish/key')).body.status).toBe('unpaid');
  expect((await other.polish('下書き', 'key')).body).toEqual({ result: '清書 2', balance: 9 });
  expect((await (await server.install()).polish('下書き', 'key')).status).toBe(402);
});

test('a result is kept for a day, and a retry after that runs again free, once', async () => {
  const phone = await phoneWith(10);
  const retry = async () => (await phone.polish('下書き', 'key')).body;
  await retry();
  server.skipTime(DAY_MS - 600_000);
  expect(await retry()).toEqual({ result: '清書 1', balance: 9 });

  server.skipTime(600_000);
  await dropOldResults(server.context);
  expect(await server.context.db.$count(polishes, isNotNull(polishes.result))).toBe(0);
  server.model.answer = () => ({ status: 500, body: {} });
  expect((await retry()).error.code).toBe('polish_failed');

  server.model.answer = () => completion({ content: 'やり直し' });
  expect(await retry()).toEqual({ result: 'やり直し', balance: 9 });
  server.skipTime(DAY_MS);
  expect((await phone.call('/v1/polish/key')).body.status).toBe('unpaid');
  expect((await retry()).balance).toBe(8);
});

test('a draft is 1 to 2,000 characters as people count them, and nothing goes with it', async () => {
  const phone = await phoneWith(10);
  const drafts = ['', ' \n　', 'あ'.repeat(2001), `a${'\u0301'.repeat(30_000)}`, 5, null];
  for (const body of [...drafts.map((text) => ({ text })), { text: 'a', photo: 'x' }]) {
    expect((await phone.call('/v1/polish', body)).status).toBe(400);
  }
  expect((await phone.polish('a', 'k'.repeat(101))).status).toBe(400);
  expect((await phone.polish('𠮷👷‍♂️'.repeat(1000))).body.balance).toBe(9);
});

test('a server with no model says so, and charges nothing', async () => {
  const phone = (await phoneWith(10)).at((await server.startInstance({ rewriter: undefined })).url);
  expect(await phone.polish('下書き')).toMatchObject({ status: 503, code: 'polish_not_configured' });
  expect(await phone.credits()).toBe(10);
});
