import { desc, eq, inArray } from 'drizzle-orm';
import type { Phrase, PhraseKind } from '@/types/job';
import type { Db } from './database';
import { phrases } from './schema';

/** Saved ones first, then the most recently used. */
export const selectPhrases = (db: Db, kind: PhraseKind) =>
  db
    .select()
    .from(phrases)
    .where(eq(phrases.kind, kind))
    .orderBy(desc(phrases.saved), desc(phrases.updatedAt), phrases.text);

export const upsertPhrase = (db: Db, phrase: Phrase) =>
  db.insert(phrases).values(phrase).onConflictDoUpdate({ target: phrases.id, set: phrase });

export const deletePhraseRows = (db: Db, rows: Phrase[]) =>
  db.delete(phrases).where(
    inArray(
      phrases.id,
      rows.map(({ id }) => id),
    ),
  );
