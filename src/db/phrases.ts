import { desc, eq, inArray } from 'drizzle-orm';
import type { PhraseKind } from '@/types/job';
import type { Db } from './database';
import { phrases } from './schema';

/** Saved ones first, then the most recently used. */
export const selectPhrases = (db: Db, kind: PhraseKind) =>
  db
    .select()
    .from(phrases)
    .where(eq(phrases.kind, kind))
    .orderBy(desc(phrases.saved), desc(phrases.updatedAt), phrases.text);

/** They only make way for newer ones, so no deletion is recorded. */
export const dropRecentPhrases = (db: Db, ids: string[]) =>
  db.delete(phrases).where(inArray(phrases.id, ids));
