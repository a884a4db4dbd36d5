import { translator } from '@/locales';
import { loadLocale } from '@/services/preferences';
import type { Services } from '@/services/services';
import { formatBytes } from '@/utils/bytes';
import { AppError, describeError } from '@/utils/errors';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { prettifyError, ZodError } from 'zod';
import { createNodeServices } from '../node/services';
import { writeReport } from './writeReport';

const USAGE = 'Usage: npm run report -- jobs.json out.pdf (or out.xlsx). See docs/documents.md.';

// npm runs scripts in the project's root, but the paths were typed where it was called.
const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

async function explain(services: Services, error: unknown): Promise<string> {
  if (error instanceof ZodError) return prettifyError(error);
  if (error instanceof SyntaxError) return `The jobs file is not valid JSON: ${error.message}`;
  if (!(error instanceof AppError)) return error instanceof Error ? error.message : String(error);
  const message = describeError(translator((await loadLocale(services)).language), error);
  return error.cause instanceof Error ? `${message}\n(${error.cause.message})` : message;
}

async function main([input, output, ...extra]: string[]): Promise<number> {
  if (!input || !output || extra.length > 0) {
    console.error(USAGE);
    return 1;
  }
  const folder = await mkdtemp(join(tmpdir(), 'tsuzuri-report-'));
  const services = createNodeServices({ folder });
  try {
    const byteSize = await writeReport(services, typedPath(input), typedPath(output));
    console.log(`Wrote ${output} (${formatBytes(byteSize)})`);
    return 0;
  } catch (error) {
    console.error(await explain(services, error));
    return 1;
  } finally {
    await services.close();
    await rm(folder, { recursive: true, force: true });
  }
}

void main(process.argv.slice(2)).then((code) => (process.exitCode = code));
