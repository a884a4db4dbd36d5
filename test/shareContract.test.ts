// What the app relies on, held against the real client and server and against the in-memory stand-ins.
import { SHARE_LIFETIME_MS, SHARE_LIMITS, type CreatedShare } from '@tsuzuri/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createGeocoder, createShareService } from '@/device/api/links';
import type { Geocoder, ShareService } from '@/services/ports/links';
import { createMemoryGeocoder, createMemoryShares } from '../dev/links/memory';
import { SAMPLE_ADDRESSES } from '../dev/links/sampleAddresses';
import { appClient, filesInMemory } from '../dev/server/appClient';
import { sampleShare, type SampleShare } from '../dev/server/sampleShare';
import { savePoints } from '../server/addresses/savePoints';
import { listeningServer } from '../server/test/listening';

interface Subject {
  shares: ShareService;
  geocoder: Geocoder;
  clock: { now: number };
  /** The PDF that a recipient gets, or null if the link is unavailable. */
  openPdf(share: CreatedShare): Promise<Buffer | null>;
  close?(): Promise<void>;
}

// A file's address is its own content, in hex.
const bytesAt = (uri: string) => Buffer.from(uri, 'hex');

async function realServer(): Promise<Subject> {
  const { url, clock, context, close } = await listeningServer();
  await savePoints(context.db, SAMPLE_ADDRESSES);
  const api = appClient(url, bytesAt);
  async function openPdf(share: CreatedShare) {
    const reply = await fetch(`${share.url}/report.pdf`);
    return reply.status === 410 ? null : Buffer.from(await reply.arrayBuffer());
  }
  return { shares: createShareService(api), geocoder: createGeocoder(api), clock, openPdf, close };
}

async function standIn(): Promise<Subject> {
  const clock = { now: Date.now() };
  const shares = createMemoryShares({ files: filesInMemory(bytesAt), now: () => clock.now });
  async function openPdf({ token }: CreatedShare) {
    const pdf = shares.open(token)?.received.get('report.pdf');
    return pdf ? Buffer.from(pdf) : null;
  }
  return { shares, geocoder: createMemoryGeocoder(), clock, openPdf };
}

describe.each([
  ['the real server', realServer],
  ['the in-memory stand-in', standIn],
])('%s', (_name, start) => {
  let subject: Subject;
  let sample: SampleShare;
  beforeAll(async () => {
    subject = await start();
    sample = await sampleShare();
  });
  afterAll(() => subject.close?.());

  const create = ({ report, files } = sample) => subject.shares.create({ report, files });
  const upload = ({ id }: CreatedShare, name: string, bytes = sample.contents[name]!, options = {}) =>
    subject.shares.upload(id, { name, uri: bytes.toString('hex') }, options);
  const refusal = (status: number, code: string) => ({ name: 'ServerError', status, code });
  async function publish() {
    const share = await create();
    for (const { name } of sample.files) await upload(share, name);
    return share;
  }

  test('opens a link only when its last file has arrived', async () => {
    const share = await create();
    expect(share.url).toMatch(new RegExp(`/s/${share.token}$`));
    expect(share.token).toMatch(/^[0-9a-f]{48}$/);
    for (const { name } of sample.files) {
      expect(await subject.openPdf(share)).toBeNull();
      await upload(share, name);
    }
    expect(await subject.openPdf(share)).toEqual(sample.contents['report.pdf']);
  });

  test('takes a file again, but never a different one', async () => {
    const share = await publish();
    const pdf = sample.contents['report.pdf']!;
    await upload(share, 'report.pdf');
    const altered = Buffer.from(pdf.toString().replace('1.4', '1.5'));
    await expect(upload(share, 'report.pdf', altered)).rejects.toMatchObject(refusal(422, 'file_mismatch'));
    await expect(upload(share, 'report.pdf', pdf.subarray(1))).rejects.toMatchObject(
      refusal(422, 'file_mismatch'),
    );
    await expect(upload(share, 'report.pdf', Buffer.concat([pdf, pdf]))).rejects.toMatchObject(
      refusal(413, 'file_too_large'),
    );
    await expect(upload(share, 'more.jpg', pdf)).rejects.toMatchObject(refusal(404, 'file_not_listed'));
    expect(await subject.openPdf(share)).toEqual(pdf);
  });

  test('refuses HTML as a photo', async () => {
    const page = Buffer.from('<html></html>');
    const share = await create(await sampleShare({ contents: { 'photo-1.jpg': page } }));
    await expect(upload(share, 'photo-1.jpg', page)).rejects.toMatchObject(refusal(415, 'unsupported_type'));
  });

  test("refuses a list that isn't the report's files, or is past a limit", async () => {
    for (const files of [sample.files.slice(1), [...sample.files, sample.files[0]!]]) {
      await expect(create({ ...sample, files })).rejects.toMatchObject(refusal(400, 'invalid_request'));
    }
    const files = sample.files.map((file) => ({ ...file, size: SHARE_LIMITS.imageBytes + 1 }));
    await expect(create({ ...sample, files })).rejects.toMatchObject(refusal(413, 'file_too_large'));
  });

  test('reports progress, and stops when cancelled', async () => {
    const share = await create();
    let sent = 0;
    await upload(share, 'seal.png', undefined, { onProgress: (bytes: number) => (sent = bytes) });
    expect(sent).toBe(sample.contents['seal.png']!.length);
    const cancelled = upload(share, 'report.pdf', undefined, { signal: AbortSignal.abort() });
    await expect(cancelled).rejects.toMatchObject({ key: 'common.errors.cancelled' });
  });

  test('revokes, any number of times', async () => {
    const share = await publish();
    await subject.shares.remove(share);
    await subject.shares.remove(share);
    await subject.shares.remove({ id: crypto.randomUUID(), revokeKey: 'unknown' });
    expect(await subject.openPdf(share)).toBeNull();
    await expect(upload(share, 'report.pdf')).rejects.toMatchObject(refusal(410, 'share_gone'));
  });

  test('ends a link after 30 days', async () => {
    const share = await publish();
    expect(Date.parse(share.expiresAt)).toBe(subject.clock.now + SHARE_LIFETIME_MS);
    subject.clock.now += SHARE_LIFETIME_MS - 1;
    expect(await subject.openPdf(share)).not.toBeNull();
    subject.clock.now += 1;
    expect(await subject.openPdf(share)).toBeNull();
  });

  test('finds an address, or says that none is near', async () => {
    expect(await subject.geocoder.address({ lat: 35.6896, lng: 139.6917 })).toBe('東京都新宿区西新宿二丁目');
    const atSea = subject.geocoder.address({ lat: 30, lng: 150 });
    await expect(atSea).rejects.toMatchObject(refusal(404, 'no_address_nearby'));
  });
});
