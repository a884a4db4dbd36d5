import { readSettings, settingsSchema, type Environment } from '../../server/settings';
import { DEV_DATABASE_URL } from './database';

/** The server's own settings, with a default for each one that production must be given. */
export const devSettings = (environment: Environment) =>
  readSettings(settingsSchema, {
    PUBLIC_URL: `http://localhost:${environment.PORT || 8787}`,
    OPERATOR_NAME: 'Genba Tsuzuri (development)',
    OPERATOR_CONTACT: 'privacy@example.com',
    STORAGE_FOLDER: 'out/server-files',
    LOG_LEVEL: 'warn',
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || DEV_DATABASE_URL,
  });
