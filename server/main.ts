import { createServer } from './app';
import { createPaidParts } from './paid/parts';
import { paidSettingsSchema } from './paid/settings';
import { exitWith } from './rootCause';
import { readSettings, settingsSchema } from './settings';
import { closeOnSignal } from './shutdown';

async function main() {
  const settings = readSettings(settingsSchema.and(paidSettingsSchema), process.env);
  const { app } = await createServer({ settings, paid: createPaidParts(settings) });
  closeOnSignal(app);
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch(exitWith);
