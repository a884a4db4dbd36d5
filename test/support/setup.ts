// Runs before each of Vitest's files. All other modules are loaded once in a worker, so hooks belong here.
import { configureGlobal } from 'fast-check';
import { afterAll } from 'vitest';
import { releaseTestServices } from './services';

configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270107) });

afterAll(releaseTestServices);
