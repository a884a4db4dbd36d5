// Bundles our own code, contract/ included, into dist/. Libraries are left to node_modules.
import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['main.ts', 'loadAddresses.ts'],
  outdir: 'dist',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => name !== '@tsuzuri/contract'),
  // The root's tsconfig extends Expo's, which a server doesn't install.
  tsconfigRaw: {},
});
