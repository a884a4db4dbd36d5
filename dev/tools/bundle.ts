import { formatBytes } from '@/utils/bytes';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT, runExpoExport } from './expo';

const OUTPUT = join(ROOT, 'out/bundle');
const PLATFORMS = ['ios', 'android'];
const NEVER_SHIPPED = /^\/?(dev|test|bench|server)\/|^\/?src\/.*\.test\.tsx?$/;

async function checkBundle(platform: string) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const mapName = (await readdir(folder)).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`No source map was written for ${platform}.`);

  const { sources } = JSON.parse(await readFile(join(folder, mapName), 'utf8')) as { sources: string[] };
  if (!sources.includes('/src/Root.tsx')) throw new Error(`The ${platform} source map doesn't list the app.`);
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle holds development code:\n${strays.join('\n')}`);

  const { size } = await stat(join(folder, mapName.replace(/\.map$/, '')));
  console.log(`${platform}: ${formatBytes(size)} from ${sources.length} modules, none of them from dev/`);
}

async function main() {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  // These bundles are only inspected, so any https address will do.
  await runExpoExport([...platforms, ...bytecode, '--source-maps', '--output-dir', OUTPUT], {
    SERVER_URL: process.env.SERVER_URL ?? 'https://tsuzuri.invalid',
  });
  for (const platform of PLATFORMS) await checkBundle(platform);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
