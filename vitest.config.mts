import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Everything that runs in plain Node. Code that needs React Native is tested by Jest.
export default defineConfig({
  cacheDir: 'out/vite',
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{src,contract,server,dev,bench,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.phone.test.ts'],
    setupFiles: ['test/support/setup.ts'],
    // Loading the libraries again for every file would take a third of the time.
    isolate: false,
    // Vitest would leave one of two cores idle.
    maxWorkers: Math.min(availableParallelism(), 4),
    env: { TZ: 'Asia/Tokyo' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
