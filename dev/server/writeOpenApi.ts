// Rewrites contract/openapi.json from the routes' own schemas. A test fails while it is out of date.
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { exitWith } from '../../server/rootCause';
import { testServer } from '../../server/test/server';

const filepath = 'contract/openapi.json';

async function main() {
  const { app, close } = await testServer();
  await app.ready();
  const description = JSON.stringify(app.swagger());
  await close();
  await writeFile(filepath, await format(description, { ...(await resolveConfig(filepath)), filepath }));
}

main().catch(exitWith);
