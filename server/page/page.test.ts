import type { SharedReport } from '@tsuzuri/contract';
import contentDisposition from 'content-disposition';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { plainImage, sampleShare } from '../../dev/server/sampleShare';
import { listeningServer, serverForThisTest, type ListeningServer } from '../test/listening';
import { html } from './html';

let server: ListeningServer;
beforeAll(async () => void (server = await listeningServer()));
afterAll(() => server.close());

const textAt = async (url: string, headers = {}) => (await fetch(url, { headers })).text();
const publish = async (report: Partial<SharedReport> = {}) =>
  server.phone.publish(await sampleShare({ report }));

test('the page shows the whole report in its own language', async () => {
  const page = await textAt((await publish()).url, { 'accept-language': 'en' });
  const expected = [
    'lang="ja"',
    '排水管修理 報告書',
    'コーポ青葉 201',
    '排水管 2',
    '○ 良好',
    '佐藤',
    'PDFを保存',
  ];
  for (const text of expected) expect(page).toContain(text);
  expect(await textAt((await publish({ language: 'en' })).url)).toContain('Save PDF');
});

test("the expiry is written in the phone's zone", async () => {
  expect(await textAt((await publish()).url)).toContain('2027年2月6日 09:00');
  expect(await textAt((await publish({ utcOffsetMinutes: -600 })).url)).toContain('2027年2月5日 14:00');
});

test('markup in any text field stays text', async () => {
  const markup = `</title><script>alert(1)</script><img src=x onerror="alert('&')">`;
  const keepsItsForm = new Set(['language', 'file', 'seal', 'pdfFileName']);
  let fields = 0;
  const report = JSON.parse(JSON.stringify((await sampleShare()).report), (key, value) =>
    typeof value === 'string' && !keepsItsForm.has(key) ? `field${++fields}${markup}` : value,
  );
  const page = await textAt((await publish(report)).url);
  expect(page).not.toMatch(/<script|<img src=x/);
  for (let field = 1; field <= fields; field++) expect(page).toContain(`field${field}&lt;/title&gt;`);
});

test('no text can leave its element or attribute', () => {
  fc.assert(fc.property(fc.string(), (text) => !/[<>"']/.test(html`${[text]}`.source)));
});

test('text that PostgreSQL or a header would refuse is taken', async () => {
  const { url } = await publish({ text: 'a\u0000b\ud83d', pdfFileName: 'a\r\n"\ud83d.pdf' });
  expect((await fetch(url)).status).toBe(200);
  expect((await fetch(`${url}/report.pdf`)).status).toBe(200);
});

test('Save PDF keeps a Japanese file name', async () => {
  const pdfFileName = '2027-01-07_報告書 1-7 髙﨑𠮷様邸-201.pdf';
  const { headers } = await fetch(`${(await publish({ pdfFileName })).url}/report.pdf`);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(contentDisposition.parse(headers.get('content-disposition')!)).toMatchObject({
    type: 'attachment',
    parameters: { filename: pdfFileName },
  });
});

test('a thumbnail is small, and links to the photo as it was sent', async () => {
  const photo = await plainImage(1536, 2048).jpeg().toBuffer();
  const { url } = await server.phone.publish(await sampleShare({ contents: { 'photo-1.jpg': photo } }));
  const [, full, thumbnail] = /<a href="(.+?)">\s*<img loading="lazy" src="(.+?)"/.exec(await textAt(url))!;
  const bytesAt = async (path = '') => Buffer.from(await (await fetch(new URL(path, url))).arrayBuffer());
  expect((await bytesAt(full)).equals(photo)).toBe(true);
  expect(await sharp(await bytesAt(thumbnail)).metadata()).toMatchObject({ width: 360, height: 480 });
});

test('nothing runs, is fetched from elsewhere, is indexed or is cached', async () => {
  const { url } = await publish();
  expect((await textAt(url)).replace(`${server.url}/icon.png`, '')).not.toMatch(/<script|https?:|"\/\//);
  for (const part of ['', '/report.pdf', '/files/photo-1.jpg']) {
    expect(Object.fromEntries((await fetch(url + part)).headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'x-robots-tag': expect.stringContaining('noindex'),
      'cache-control': 'private, no-store',
    });
  }
});

test('a chat app’s preview of a link has our words and icon, and nothing of the report', async () => {
  const tags = (await textAt((await publish()).url)).matchAll(/property="og:(\w+)" content="(.*?)"/g);
  expect(Object.fromEntries([...tags].map((tag) => tag.slice(1)))).toEqual({
    title: '作業報告書',
    description: 'リンクを開いてご覧ください。',
    image: `${server.url}/icon.png`,
  });
  for (const path of ['/icon.png', '/favicon.ico']) {
    const icon = await (await fetch(server.url + path)).arrayBuffer();
    expect(await sharp(icon).metadata()).toMatchObject({ format: 'png', width: 256 });
  }
});

test('a revoked link and a link that was cut short each say so', async () => {
  const { id, url } = await publish();
  expect(await textAt(url.slice(0, -5))).toContain('Check that you have the whole link.');
  expect(await textAt(`${url}/files/photo-9.jpg`)).toContain('This page was not found.');
  await server.phone.remove(id);
  expect(await textAt(url)).toContain('This report is no longer available.');
});

test('a file that the store has lost is an error page, not a broken download', async () => {
  const { url } = await publish();
  await server.context.files.deleteAll('shares');
  const reply = await fetch(`${url}/report.pdf`);
  expect([reply.status, reply.headers.get('content-disposition')]).toEqual([500, null]);
  expect(await reply.text()).toContain('</html>');
});

test("the privacy page names the operator, in the reader's language", async () => {
  const privacy = `${server.url}/privacy`;
  expect(await textAt(privacy, { 'accept-language': 'ja-JP,en' })).toContain('プライバシーポリシー');
  expect(await textAt(`${privacy}?lang=en`, { 'accept-language': 'ja' })).toMatch(
    /Privacy policy[^]*privacy@example.com/,
  );
});

test('the privacy page names the company that runs the model', async () => {
  const { url } = await serverForThisTest({ POLISH_PROVIDER: 'A&B AI' });
  expect(await textAt(`${url}/privacy?lang=en`)).toContain('model run by A&amp;B AI');
});
