import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { readPdf } from '../../test/support/pdf';
import { testFolder } from '../../test/support/services';
import { startDevPrinter } from './start';

const printer = await startDevPrinter(0);
afterAll(printer.close);

const post = (body: object) =>
  fetch(`${printer.url}/print`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });

test('prints the HTML it is given, and no file that the HTML points at', async () => {
  const note = pathToFileURL(join(testFolder(), 'note.txt'));
  await writeFile(note, 'private');
  const reply = await post({ html: `<p>Café</p><iframe src="${note}"></iframe>` });
  const { text } = await readPdf(new Uint8Array(await reply.arrayBuffer()));
  expect(text).toContain('Café');
  expect(text).not.toContain('private');
});

test('refuses a request without HTML', async () => {
  expect((await post({})).status).toBe(400);
});
