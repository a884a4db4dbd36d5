import { cpSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { DATABASE_PATH } from '@/constants/databaseFile';
import type { SqlConnection } from '@/db/connection';
import { createDatabase } from '@/db/database';
import type { FileReader, Folder } from '@/services/ports/files';
import type { NodeServices } from '../../../dev/node/services';
import { openTestConnection, testFolder } from '../../support/services';

export const FAULTS = ['stop', 'full disk'] as const;
export type Fault = (typeof FAULTS)[number];

const WRITING_SQL = /^(?!select|begin|rollback|pragma (foreign_keys|user_version$))/i;

export function copyOf(folder: string): string {
  const copy = testFolder();
  cpSync(folder, copy, { recursive: true });
  return copy;
}

/**
 * The same phone, on which write number `at` meets a fault. After a stop, that write and all later calls
 * never return, so no `catch` or `finally` gets to tidy up. On a full disk, every write from that one on
 * fails, except for removals.
 */
export function withFault(phone: NodeServices, fault: Fault, at: number) {
  const inTurn = pLimit(1);
  const writes: string[] = [];
  const hasStruck = () => writes.length > at;
  let announceStop = () => {};
  const stopped = new Promise<void>((resolve) => (announceStop = resolve));
  const never = new Promise<never>(() => {});

  const write = <Result>(name: string, run: () => Promise<Result>) =>
    inTurn(() => {
      writes.push(name);
      if (!hasStruck()) return run();
      if (fault === 'stop') {
        announceStop();
        return never;
      }
      if (name.startsWith('remove')) return run();
      throw new Error(
        name.startsWith('sql') ? 'database or disk is full' : 'ENOSPC: no space left on device',
      );
    });

  const watchFolder = (folder: Folder): Folder => ({
    ...folder,
    write: (path, content) => write(`write ${path}`, () => folder.write(path, content)),
    adopt: (uri, path) => write(`move ${path}`, () => folder.adopt(uri, path)),
    remove: (path) => write(`remove ${path}`, () => folder.remove(path)),
    async openWriter(path) {
      const writer = await write(`open ${path}`, () => folder.openWriter(path));
      return { ...writer, append: (bytes) => write(`append ${path}`, () => writer.append(bytes)) };
    },
  });

  const databaseFile = join(phone.folder, 'documents', DATABASE_PATH);
  mkdirSync(dirname(databaseFile), { recursive: true });
  const sqlite = openTestConnection(databaseFile);
  function statement<Result>(sql: string, run: () => Promise<Result>) {
    if (WRITING_SQL.test(sql)) return write(`sql ${sql.slice(0, 40)}`, run);
    return fault === 'stop' && hasStruck() ? never : run();
  }
  const connection: SqlConnection = {
    execute: (sql) => statement(sql, () => sqlite.execute(sql)),
    query: (sql, parameters) => statement(sql, () => sqlite.query(sql, parameters)),
  };

  const { files, images, printer } = phone;
  // The system closes the files of an app that has stopped.
  const readers: FileReader[] = [];
  const services: NodeServices = {
    ...phone,
    database: createDatabase(async () => connection),
    files: {
      ...files,
      documents: watchFolder(files.documents),
      cache: watchFolder(files.cache),
      async openReader(uri) {
        const reader = await files.openReader(uri);
        readers.push(reader);
        return reader;
      },
    },
    images: {
      resize: (...args) => write('resize', () => images.resize(...args)),
      draw: (...args) => write('draw', () => images.draw(...args)),
    },
    printer: { print: (html) => write('print', () => printer.print(html)) },
  };

  return {
    services,
    connection,
    writes,
    /** Waits until the work ends or the app stops. Gives a copy of the disk as it is then, open transaction and all. */
    async diskAfter(work: Promise<unknown>) {
      const failure = await Promise.race([
        stopped,
        work.then(
          () => undefined,
          (error: unknown) => error,
        ),
      ]);
      await Promise.race([stopped, inTurn(() => {})]);
      const folder = copyOf(phone.folder);
      sqlite.close();
      await Promise.all(readers.map((reader) => reader.close()));
      return { folder, failure };
    },
  };
}
