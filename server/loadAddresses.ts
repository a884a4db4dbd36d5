import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { loadAddressFiles } from './addresses/loadFiles';
import { openDatabase } from './db/connect';
import { exitWith } from './rootCause';
import { databaseSettingsSchema, readSettings } from './settings';

const USAGE = 'Usage: npm run addresses -w server -- [--encoding shift_jis] [--replace] FILE.csv…';

async function main() {
  const { values, positionals } = parseArgs({
    options: { encoding: { type: 'string' }, replace: { type: 'boolean' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) throw new Error(USAGE);
  // npm runs the script in server/, and INIT_CWD is where the operator typed the command.
  const paths = positionals.map((path) => resolve(process.env.INIT_CWD ?? '', path));

  const { db, close } = await openDatabase(readSettings(databaseSettingsSchema, process.env).DATABASE_URL);
  for (const { path, read, added, skippedLines } of await loadAddressFiles(db, paths, values).finally(
    close,
  )) {
    console.log(`${path}: ${read} points, ${added} of them new`);
    if (skippedLines.length > 0) {
      console.log(`  Rows without a position: ${skippedLines.length}, the first on line ${skippedLines[0]}`);
    }
  }
}

main().catch(exitWith);
