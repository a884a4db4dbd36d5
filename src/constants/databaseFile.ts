export const DATABASE_NAME = 'tsuzuri.db';

/** Where expo-sqlite keeps it, relative to the documents folder. */
export const DATABASE_PATH = `SQLite/${DATABASE_NAME}`;
