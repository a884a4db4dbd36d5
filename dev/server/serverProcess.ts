import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Environment } from '../../server/settings';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a program, and resolves once `readyUrl` answers. If it exits first, its output is the error. */
export async function startProcess(
  command: string,
  args: string[],
  environment: Environment,
  readyUrl: string,
) {
  const env = { ...process.env, ...environment };
  const child = spawn(command, args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  let running = true;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  child.on('error', (error) => (output += error.message));
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  void exitCode.then(() => (running = false));

  while (!(await fetch(readyUrl).catch(() => null))) {
    if (!running) throw new Error(`${command} ended with code ${await exitCode}:\n${output}`);
    await sleep(50);
  }
  return {
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export const buildServer = () => void execFileSync(process.execPath, ['build.mjs'], { cwd: 'server' });

/** Runs the production build in server/dist, as an operator would. */
export async function startBuiltServer(environment: Environment) {
  const PORT = environment.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const operator = { OPERATOR_NAME: 'Test', OPERATOR_CONTACT: 'privacy@example.com' };
  const env = { PORT, PUBLIC_URL: url, ...operator, ...environment };
  return {
    url,
    PORT,
    ...(await startProcess(process.execPath, ['server/dist/main.js'], env, `${url}/health`)),
  };
}
