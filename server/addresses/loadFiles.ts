import { sql } from 'drizzle-orm';
import type { Db, Tx } from '../db/connect';
import { rootCause } from '../rootCause';
import { readPoints } from './readPoints';
import { savePoints } from './savePoints';
import { addressPoints } from './schema';

async function loadFile(tx: Tx, path: string, encoding: string) {
  const skippedLines: number[] = [];
  try {
    const points = readPoints(path, encoding, (line) => skippedLines.push(line));
    const counts = await savePoints(tx, points);
    if (counts.read === 0) throw new Error('it holds no points.');
    return { path, ...counts, skippedLines };
  } catch (error) {
    const { code, message } = rootCause(error);
    const wrongEncoding = `it is not ${encoding} text. Name its encoding, such as --encoding shift_jis.`;
    const reason = code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? wrongEncoding : message;
    throw new Error(`Nothing was loaded.\n${path}: ${reason}`);
  }
}

/** Loads every file or none. A running server answers from the old points until it is done. */
export function loadAddressFiles(db: Db, paths: string[], { encoding = 'utf-8', replace = false } = {}) {
  return db.transaction(async (tx) => {
    if (replace) await tx.delete(addressPoints);
    const results = [];
    for (const path of paths) results.push(await loadFile(tx, path, encoding));
    await tx.execute(sql`analyze ${addressPoints}`);
    return results;
  });
}
