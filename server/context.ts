import type { Disk } from 'flydrive';
import type { Db } from './db/connect';
import type { Settings } from './settings';

/** What every area of the server works with. */
export interface ServerContext {
  settings: Settings;
  db: Db;
  files: Disk;
  now(): Date;
}
