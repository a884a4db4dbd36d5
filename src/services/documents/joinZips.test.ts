import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { joinZips } from './joinZips';

test('files zipped one by one join into the bytes that zipping them together gives', () => {
  const files = { 'xl/写真.xml': strToU8('<a/>'), empty: new Uint8Array(), large: new Uint8Array(70_000) };
  const options = { level: 0, mtime: '2027-01-07' } as const;
  const joined = joinZips(Object.entries(files).map(([name, bytes]) => zipSync({ [name]: bytes }, options)));
  expect(Buffer.compare(joined, zipSync(files, options))).toBe(0);
});
