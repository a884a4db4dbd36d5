import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '../..');

/** Keeps Expo's tools from calling Expo's servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's command line in the project's root, and gives what it printed. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Left to itself, Metro would use one of two cores. */
export const runExpoExport = (args: string[], env?: Record<string, string>) =>
  runExpo(['export', '--max-workers', String(Math.min(4, availableParallelism())), ...args], env);
