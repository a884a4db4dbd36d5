import { SHARE_LIMITS } from '@tsuzuri/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { newCaller } from '../../dev/server/caller';
import { outlinePdf, plainImage, sampleShare, type SampleShare } from '../../dev/server/sampleShare';
import { installs } from '../installs/schema';
import {
  DAY,
  HOUR,
  listeningServer,
  outcome,
  serverForThisTest,
  type ListeningServer,
} from '../test/listening';
import { beginUpload } from '../test/slowUpload';
import { shareFiles, shares, storageUse } from './schema';
import { sweepShares } from './sweep';

const PHOTO = 'photo-1.jpg';
const EVERY_PART = ['', '/report.pdf', `/files/${PHOTO}`, `/thumbnails/${PHOTO}`, '/files/signature.png'];
let server: ListeningServer;
let sample: SampleShare;

beforeAll(async () => {
  server = await listeningServer();
  sample = await sampleShare();
});
afterAll(() => server.close());

/** What the page, the PDF and the images answer: one status, if they agree. */
async function linkStatus({ url }: { url: string }) {
  return [...new Set(await Promise.all(EVERY_PART.map((part) => outcome(fetch(url + part)))))].join();
}

async function sendAs(name: string, bytes: Buffer) {
  const { id } = await server.phone.begin(await sampleShare({ contents: { [name]: bytes } }));
  const result = await outcome(server.phone.upload(id, name, bytes));
  if (result !== '204') expect(await server.storedFiles(id)).toEqual([]);
  return result;
}

const withSize = (name: string, size: number) => ({
  ...sample,
  files: sample.files.map((file) => (file.name === name ? { ...file, size } : file)),
});
const slowly = (id: string, bytes: Buffer) =>
  beginUpload(`${server.url}/v1/shares/${id}/files/${PHOTO}`, server.phone.authorization, bytes);

describe('who may do what', () => {
  test('an install id without its token opens nothing', async () => {
    const { installId, token, call } = server.phone;
    for (const authorization of [
      '',
      installId,
      `Bearer ${installId}`,
      `Bearer ${installId}.x`,
      `Bearer x.${token}`,
    ]) {
      expect(await outcome(call('POST', '/v1/shares', undefined, { authorization }))).toBe(
        '401 unknown_install',
      );
    }
  });

  test("another install can't add to a share, and deletes it only with the revoke key", async () => {
    const share = await server.phone.publish(sample);
    const other = await newCaller(server.url);
    const { revokeKey: ownKey } = await other.begin(sample);
    expect(await outcome(other.upload(share.id, PHOTO, sample.contents[PHOTO]))).toBe('403 not_your_share');
    expect(await outcome(other.remove(share.id))).toBe('403 not_your_share');
    for (const key of [share.token, ownKey]) {
      expect(await outcome(other.remove(share.id, { 'revoke-key': key }))).toBe('403 not_your_share');
    }
    expect(await linkStatus(share)).toBe('200');
    expect(await outcome(other.remove(share.id, { 'revoke-key': share.revokeKey }))).toBe('204');
    expect(await linkStatus(share)).toBe('410');
  });

  test('the database holds no token or key', async () => {
    const { token, revokeKey } = await server.phone.begin(sample);
    const { db } = server.context;
    const stored = JSON.stringify([await db.select().from(shares), await db.select().from(installs)]);
    for (const secret of [token, revokeKey, server.phone.token]) expect(stored).not.toContain(secret);
  });
});

describe('uploads', () => {
  test.each(['../photo.jpg', '..\\photo.jpg', 'a/b.jpg', 'page.html', 'photo.jpg\n'])(
    'refuse the name %j',
    async (name) => {
      const listed = await sampleShare({
        report: { seal: name },
        contents: { [name]: sample.contents[PHOTO]! },
      });
      listed.files = listed.files.filter((file) => file.name !== 'seal.png');
      expect(await outcome(server.phone.create(listed))).toBe('400 invalid_request');
      const { id } = await server.phone.begin(sample);
      expect(await outcome(server.phone.upload(id, name, sample.contents[PHOTO]))).toBe(
        '400 invalid_request',
      );
    },
  );

  test('refuse what is not a whole file of its type', async () => {
    const page = Buffer.from('<html><script>alert(1)</script></html>');
    const photo = await plainImage(800, 600).jpeg().toBuffer();
    const impostors: [string, Buffer][] = [
      [PHOTO, page],
      [PHOTO, Buffer.concat([photo.subarray(0, 4), page])],
      [PHOTO, photo.subarray(0, photo.length / 2)],
      [PHOTO, sample.contents['seal.png']!],
      ['seal.png', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
      ['report.pdf', page],
      ['report.pdf', outlinePdf(5000).subarray(0, 3000)],
    ];
    for (const [name, bytes] of impostors) expect(await sendAs(name, bytes)).toBe('415 unsupported_type');
  });

  test('stop at the listed size when the sender announces none', async () => {
    const { id } = await server.phone.begin(sample);
    const upload = await slowly(id, Buffer.alloc(20_000));
    expect(await upload.status).toBe(413);
    upload.drop();
  });

  test('count a file once when it arrives twice at the same time', async () => {
    const share = await server.phone.begin(sample);
    const twice = [...sample.files, ...sample.files];
    await Promise.all(twice.map(({ name }) => server.phone.upload(share.id, name, sample.contents[name])));
    expect(await linkStatus(share)).toBe('200');
    const once = await server.phone.publish(sample);
    expect(await server.storedFiles(share.id)).toHaveLength((await server.storedFiles(once.id)).length);
  });

  test('leave nothing when the share is revoked under them', async () => {
    const { id } = await server.phone.begin(sample);
    const upload = await slowly(id, sample.contents[PHOTO]!);
    await server.phone.remove(id);
    expect(await upload.finish()).toBe(410);
    expect(await server.storedFiles(id)).toEqual([]);
  });
});

describe('the end of a link', () => {
  test('a revoke deletes its text and files at once', async () => {
    const share = await server.phone.publish(sample);
    await server.phone.remove(share.id.toUpperCase());
    const { db } = server.context;
    expect(await linkStatus(share)).toBe('410');
    expect(await server.storedFiles(share.id)).toEqual([]);
    expect(await db.select().from(shares).where(eq(shares.id, share.id))).toMatchObject([{ report: null }]);
    expect(await db.$count(shareFiles, eq(shareFiles.shareId, share.id))).toBe(0);
  });

  test('it is gone on day 31, and the sweep clears it and abandoned shares', async () => {
    const { phone, clock, context, storedFiles } = await serverForThisTest();
    const whole = await phone.publish(sample);
    const abandoned = await phone.begin(sample);
    await phone.upload(abandoned.id, PHOTO, sample.contents[PHOTO]);

    clock.now += 30 * DAY - 1;
    await sweepShares(context);
    expect(await linkStatus(whole)).toBe('200');
    expect(await storedFiles(abandoned.id)).toEqual([]);

    clock.now += 1;
    expect(await linkStatus(whole)).toBe('410');
    await Promise.all([sweepShares(context), sweepShares(context)]);
    expect(await storedFiles(whole.id)).toEqual([]);
    expect(await context.db.select().from(storageUse)).toMatchObject([{ storedBytes: 0 }]);

    clock.now += DAY;
    await sweepShares(context);
    expect(await context.db.$count(shares)).toBe(0);
    expect(await linkStatus(whole)).toBe('410');
  });

  test('the sweep deletes the files that a revoke could not, and steps over a share that still fails', async () => {
    const { phone, clock, context, storedFiles } = server;
    const [first, second] = [await phone.publish(sample), await phone.publish(sample)];
    const deleteAll = context.files.deleteAll.bind(context.files);
    const store = vi.spyOn(context.files, 'deleteAll').mockRejectedValue(new Error('store is down'));
    for (const share of [first, second]) await phone.remove(share.id);
    expect(await linkStatus(first)).toBe('410');

    clock.now += 3 * HOUR;
    store.mockImplementation((key) =>
      key?.includes(first.id) ? Promise.reject(new Error('stuck')) : deleteAll(key),
    );
    await expect(sweepShares(context)).rejects.toThrow('stuck');
    expect(await storedFiles(second.id)).toEqual([]);
    store.mockRestore();
    await sweepShares(context);
    expect(await storedFiles(first.id)).toEqual([]);
  });
});

describe('limits', () => {
  test('leave room for 400 photos of 1 MB and their PDF', async () => {
    const large = await sampleShare({ photoCount: 400 });
    const files = large.files.map((file) => ({ ...file, size: file.name === 'report.pdf' ? 60e6 : 1e6 }));
    expect(await outcome(server.phone.create({ ...large, files }))).toBe('201');
  });

  test('on file size, pixels and the report', async () => {
    const { create } = server.phone;
    expect(await outcome(create(withSize(PHOTO, SHARE_LIMITS.imageBytes)))).toBe('201');
    expect(await outcome(create(withSize(PHOTO, SHARE_LIMITS.imageBytes + 1)))).toBe('413 file_too_large');
    expect(await outcome(create(withSize('report.pdf', SHARE_LIMITS.pdfBytes + 1)))).toBe(
      '413 file_too_large',
    );
    expect(await sendAs(PHOTO, await plainImage(4097, 4096).jpeg().toBuffer())).toBe('413 too_many_pixels');
    const { statusCode } = await server.app.inject({
      method: 'POST',
      url: '/v1/shares',
      headers: { authorization: server.phone.authorization },
      payload: {
        files: sample.files,
        report: { ...sample.report, text: 'x'.repeat(SHARE_LIMITS.reportBytes) },
      },
    });
    expect(statusCode).toBe(413);
  });

  test('on the number of files', async () => {
    const [photo] = sample.report.sections[0]!.areas[0]!.rows[0]!;
    const extra = Array.from({ length: SHARE_LIMITS.files }, (_, index) => `extra-${index}.jpg`);
    const rows = extra.map((file) => [{ ...photo!, file }]);
    const report = {
      ...sample.report,
      sections: [...sample.report.sections, { heading: '', areas: [{ name: '', rows }] }],
    };
    const files = [...sample.files, ...extra.map((name) => ({ ...sample.files[0]!, name }))];
    expect(await outcome(server.phone.create({ report, files }))).toBe('413 too_many_files');
  });

  test('on the bytes of an install and of the server, even when asked at once', async () => {
    const { phone, url } = await serverForThisTest({ INSTALL_STORAGE_MB: '25', TOTAL_STORAGE_MB: '35' });
    const tenMegabytes = withSize(PHOTO, 10e6);
    const first = await phone.begin(tenMegabytes);
    const rush = await Promise.all([1, 2, 3].map(() => outcome(phone.create(tenMegabytes))));
    expect(rush.sort()).toEqual(['201', '413 install_storage_full', '413 install_storage_full']);

    const other = await newCaller(url);
    expect(await outcome(other.create(tenMegabytes))).toBe('201');
    expect(await outcome(other.create(tenMegabytes))).toBe('413 server_storage_full');
    await phone.remove(first.id);
    expect(await outcome(other.create(tenMegabytes))).toBe('201');
  });

  test("on an install's rates, which spare other phones at the same address", async () => {
    const { phone, url } = await serverForThisTest({
      INSTALL_SHARES_PER_HOUR: '1',
      INSTALL_REQUESTS_PER_MINUTE: '3',
    });
    const { id } = await phone.begin(sample);
    const refused = await phone.create(sample);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(60);
    expect(await outcome(refused)).toBe('429 rate_limited');
    expect(await outcome(phone.remove(id))).toBe('204');
    expect(await outcome(phone.remove(id))).toBe('429 rate_limited');
    expect(await outcome((await newCaller(url)).create(sample))).toBe('201');
  });

  test("on an address's installs and requests, as the proxy reports it", async () => {
    const { url } = await serverForThisTest({
      ADDRESS_INSTALLS_PER_HOUR: '1',
      ADDRESS_REQUESTS_PER_MINUTE: '3',
    });
    const install = (headers = {}) => outcome(fetch(`${url}/v1/install`, { method: 'POST', headers }));
    expect(await install()).toBe('429 rate_limited');
    expect(await outcome(fetch(`${url}/privacy`))).toBe('200');
    expect(await outcome(fetch(`${url}/privacy`))).toBe('429 rate_limited');
    expect(await install({ 'x-forwarded-for': '203.0.113.9' })).toBe('201');
  });
});
