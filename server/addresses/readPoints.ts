import { parse } from 'csv-parse';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import type { AddressPoint } from './savePoints';

/** In the order that an address is written. */
const NAME_COLUMNS = ['都道府県名', '市区町村名', '大字町丁目名', '小字通称名', '街区符号地番'];
const NEEDED_COLUMNS = ['都道府県名', '市区町村名', '大字町丁目名', '緯度', '経度'];
const JAPAN = { 緯度: { min: 20, max: 46 }, 経度: { min: 122, max: 154 } };
/** Geolonia's filler for land that belongs to no town. */
const NO_TOWN = /^[（(]大字なし[）)]$/;

type Row = (column: string) => string;

/** The ministry's editions write 大字町丁目名, 大字・町丁目名, 大字・丁目名 and 大字_丁目名. */
const columnName = (heading: string) =>
  heading
    .normalize('NFKC')
    .replace(/[・_\s]|\(代表点\)/g, '')
    .replace('大字丁目', '大字町丁目');

function readCells(
  path: string,
  encoding: string,
): AsyncIterable<{ record: string[]; info: { lines: number } }> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  async function* decode(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  }
  const parser = parse({
    delimiter: [',', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    trim: true,
    info: true,
  });
  // A failure in any stage reaches the caller through the parser.
  return pipeline(createReadStream(path), decode, parser, () => undefined);
}

function degrees(row: Row, column: keyof typeof JAPAN, line: number): number {
  const { min, max } = JAPAN[column];
  const value = Number(row(column).normalize('NFKC'));
  if (value >= min && value <= max) return value;
  throw new Error(`line ${line}: ${column} is "${row(column)}". Expected degrees from ${min}.0 to ${max}.0.`);
}

function toPoint(row: Row, line: number): AddressPoint {
  const lat = degrees(row, '緯度', line);
  const lng = degrees(row, '経度', line);
  if (!row('都道府県名') || !row('市区町村名'))
    throw new Error(`line ${line}: 都道府県名 or 市区町村名 is empty.`);
  const address = NAME_COLUMNS.map(row)
    .filter((part) => !NO_TOWN.test(part))
    .join('');
  if (/\p{Cc}/u.test(address))
    throw new Error(`line ${line}: ${JSON.stringify(address)} holds a control character.`);
  return { address, lat, lng };
}

/** Streams the points of a 位置参照情報 or Geolonia file. Both have rows without a position, which are skipped. */
export async function* readPoints(path: string, encoding: string, onSkip: (line: number) => void) {
  let header: string[] | undefined;
  for await (const { record, info } of readCells(path, encoding)) {
    if (!header) {
      const columns = record.map(columnName);
      if (NEEDED_COLUMNS.every((needed) => columns.includes(needed))) header = columns;
      continue;
    }
    const columns = header;
    const row: Row = (column) => record[columns.indexOf(column)]?.trim() ?? '';
    // Files that were joined into one repeat the header.
    if (record.join('').trim() === '' || columnName(row('緯度')) === '緯度') continue;
    if (record.slice(columns.length).some(Boolean)) {
      throw new Error(`line ${info.lines} has ${record.length} cells, and the header has ${columns.length}.`);
    }
    if (row('緯度') || row('経度')) yield toPoint(row, info.lines);
    else onSkip(info.lines);
  }
  if (!header)
    throw new Error(
      `no line names the columns ${NEEDED_COLUMNS.join(', ')}. Is it comma-separated, and is --encoding right?`,
    );
}
