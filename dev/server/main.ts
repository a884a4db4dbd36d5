import { exitWith, reasonOf } from '../../server/rootCause';
import { closeOnSignal } from '../../server/shutdown';
import { createDatabaseIfMissing } from './database';
import { devSettings } from './settings';
import { startDevServer } from './start';

async function main() {
  const { DATABASE_URL } = devSettings(process.env);
  try {
    await createDatabaseIfMissing(DATABASE_URL);
  } catch (error) {
    console.log(
      `PostgreSQL doesn't answer (${reasonOf(error)}), so the app runs offline. Start it, or set DATABASE_URL.`,
    );
    return;
  }
  const { app, url } = await startDevServer(process.env);
  closeOnSignal(app);
  console.log(`Dev server on ${url}`);
}

main().catch(exitWith);
