import { createServer } from './app';
import { exitWith } from './rootCause';
import { readSettings, settingsSchema } from './settings';
import { closeOnSignal } from './shutdown';

async function main() {
  const settings = readSettings(settingsSchema, process.env);
  const { app } = await createServer({ settings });
  closeOnSignal(app);
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch(exitWith);
