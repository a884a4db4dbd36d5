// Turns a change of src/db/schema.ts into SQL, then gathers every step in one JSON file that any bundler reads.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const folder = 'src/db/migrations';
const options = [
  '--dialect=sqlite',
  '--schema=src/db/schema.ts',
  `--out=${folder}`,
  ...process.argv.slice(2),
];
execFileSync('drizzle-kit', ['generate', ...options], { stdio: 'inherit' });

const steps = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
writeFileSync(`${folder}/steps.json`, `${JSON.stringify(steps, null, 2)}\n`);
