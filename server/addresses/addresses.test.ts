import fc from 'fast-check';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { listeningServer, outcome, type ListeningServer } from '../test/listening';
import { loadAddressFiles } from './loadFiles';
import { findNearestAddress, type Position } from './nearest';
import { savePoints } from './savePoints';
import { addressPoints } from './schema';

const HEADER = '都道府県名,市区町村名,大字町丁目名,小字・通称名,緯度,経度';
const TOWNS = `${HEADER}\n東京都,青葉区,本町一丁目,,35.6,139.7\n長野県,山田町,（大字なし）,中原,36.3,138.6\n`;

let server: ListeningServer;
beforeAll(async () => void (server = await listeningServer()));
beforeEach(async () => void (await server.context.db.delete(addressPoints)));
afterAll(() => server.close());

async function load(content: string | Buffer, options?: Parameters<typeof loadAddressFiles>[2]) {
  const path = join(server.context.settings.STORAGE_FOLDER, 'points.csv');
  await writeFile(path, content);
  return (await loadAddressFiles(server.context.db, [path], options))[0];
}
const geocode = (lat: unknown, lng: unknown) => server.phone.post('/v1/geocode', { lat, lng });
const addressAt = async (lat: number, lng: number) => (await (await geocode(lat, lng)).json()).address;

test('answers with the nearest point within 3 km, and otherwise says why not', async () => {
  expect(await outcome(geocode(35.6, 139.7))).toBe('404 no_address_data');
  await load(TOWNS);
  expect(await addressAt(35.626, 139.7)).toBe('東京都青葉区本町一丁目');
  expect(await addressAt(36.3, 138.6)).toBe('長野県山田町中原');
  for (const lat of [35.628, 90, -90])
    expect(await outcome(geocode(lat, 139.7))).toBe('404 no_address_nearby');
  expect(await outcome(geocode(139.7, 35.6))).toBe('400 invalid_request');
});

test('the index finds what measuring every point on the globe finds', async () => {
  const place = fc
    .record({ north: fc.nat(10_000), east: fc.nat(10_000) })
    .map(({ north, east }) => ({ lat: 43 + north / 1e5, lng: 141 + east / 1e5 }));
  const metresBetween = (a: Position, b: Position) =>
    111_195 * Math.hypot(a.lat - b.lat, (a.lng - b.lng) * Math.cos(((a.lat + b.lat) * Math.PI) / 360));
  const points = fc.sample(place, 200).map((point, index) => ({ ...point, address: String(index) }));
  await savePoints(server.context.db, points);
  await fc.assert(
    fc.asyncProperty(place, async (position) => {
      const found = await findNearestAddress(server.context.db, position);
      const least = Math.min(...points.map((point) => metresBetween(point, position)));
      expect(metresBetween(points[Number(found!.address)]!, position) - least).toBeLessThan(1);
    }),
  );
});

test.each([
  '"大字・町丁目名","街区符号・地番"',
  '"大字・丁目名","街区符号・地番"',
  '"大字_丁目名","街区符号_地番"',
])("reads the ministry's block files: quoted, in another order and under %s", async (names) => {
  await load(
    `"都道府県名","市区町村名",${names},"経度（代表点）","緯度（代表点）"\r\n` +
      '"東京都","青葉区","本町一丁目","8","139.7","35.6"\r\n',
  );
  expect(await addressAt(35.6, 139.7)).toBe('東京都青葉区本町一丁目8');
});

test('reads Shift_JIS when told to, and otherwise names the option', async () => {
  const file = Buffer.from(
    'k3OTuZV7jKeWvCyOc4vmkqyRupa8LJHljpqSrJKaltqWvCyI3JN4LIxvk3gKjFGUboynLO7g7ZWOcyyWe5KsLDM2LjMsMTM5',
    'base64',
  );
  await expect(load(file)).rejects.toThrow('--encoding shift_jis');
  await load(file, { encoding: 'shift_jis' });
  expect(await addressAt(36.3, 139)).toBe('群馬県髙﨑市本町');
});

test.each([
  ['a byte order mark', `\ufeff${TOWNS}`],
  ['a title and empty rows', `住所一覧\n\n${TOWNS},,,,,\n`],
  ['tabs', TOWNS.replaceAll(',', '\t')],
  ['full-width digits and stray spaces', TOWNS.replace('35.6', ' ３５．６　')],
  ['two files joined', TOWNS + TOWNS],
])('reads a file with %s', async (_form, content) => {
  expect(await load(content)).toMatchObject({ added: 2, skippedLines: [] });
  expect(await addressAt(35.6, 139.7)).toBe('東京都青葉区本町一丁目');
});

test('skips and reports rows without a position, and adds nothing twice', async () => {
  await load(TOWNS);
  expect(await load(`${TOWNS}東京都,青葉区,新町,,,\n`)).toMatchObject({
    read: 2,
    added: 0,
    skippedLines: [4],
  });
});

test.each([
  [`${HEADER}\n東京都,青葉区,新町,,139.7,35.6`, 'line 2: 緯度 is "139.7"'],
  [`${HEADER}\n東京都,青葉区,新町,,35,6,139,7`, 'line 2 has 8 cells'],
  [`${HEADER}\n,,新町,,35.6,139.7`, 'line 2: 都道府県名'],
  [`${HEADER}\n東京都,青葉区,新\0町,,35.6,139.7`, 'holds a control character'],
  ['name,lat,lng\na,35,139', 'no line names the columns'],
  [HEADER, 'holds no points'],
])('a faulty file changes nothing, even with --replace: %#', async (content, reason) => {
  await load(TOWNS);
  await expect(load(content, { replace: true })).rejects.toThrow(reason);
  expect(await server.context.db.$count(addressPoints)).toBe(2);
});

test('--replace drops the old points', async () => {
  await load(TOWNS);
  await load(`${HEADER}\n東京都,青葉区,新町,,35.601,139.7`, { replace: true });
  expect(await addressAt(35.6, 139.7)).toBe('東京都青葉区新町');
});
