import { countCharacters } from '@tsuzuri/contract';
import { PHRASE_LIMIT, RECENT_PHRASES } from '@/constants/jobs';
import { recordDeletions } from '@/db/deletions';
import { deletePhraseRows, selectPhrases, upsertPhrase } from '@/db/phrases';
import type { PhraseKind } from '@/types/job';
import { loadLocale } from './preferences';
import type { Services } from './services';
import { loadSuggestions } from './templates/suggestions';

export interface OfferedPhrase {
  text: string;
  source: 'saved' | 'recent' | 'template';
}

/** Saved phrases, then recent ones, then the template's, which keep their places however often used. */
export async function listPhrases(services: Services, jobId: string, kind: PhraseKind) {
  const { language } = await loadLocale(services);
  const usual = (await loadSuggestions(services, jobId)).phrases[kind].map((phrase) => phrase[language]);
  const stored = await services.database.read((db) => selectPhrases(db, kind));
  const offered = [
    ...stored
      .filter(({ text, saved }) => saved || !usual.includes(text))
      .map(({ text, saved }): OfferedPhrase => ({ text, source: saved ? 'saved' : 'recent' })),
    ...usual.map((text): OfferedPhrase => ({ text, source: 'template' })),
  ];
  return offered.filter(({ text }, index) => offered.findIndex((first) => first.text === text) === index);
}

const storePhrase = ({ database, newId, now }: Services, kind: PhraseKind, text: string, saved: boolean) =>
  database.write(async (db) => {
    const stored = await selectPhrases(db, kind);
    const same = stored.find((phrase) => phrase.text === text);
    if (same?.saved) return;
    await upsertPhrase(db, { id: same?.id ?? newId(), kind, text, saved, updatedAt: now() });
    if (saved) return;
    const otherRecent = stored.filter((phrase) => !phrase.saved && phrase !== same);
    await deletePhraseRows(db, otherRecent.slice(RECENT_PHRASES - 1));
  });

/** Offers the text again as a recent phrase, unless it is empty or too long to be one. */
export async function rememberPhrase(services: Services, kind: PhraseKind, typed: string) {
  const text = typed.trim();
  if (text && countCharacters(text) <= PHRASE_LIMIT) await storePhrase(services, kind, text, false);
}

export const savePhrase = (services: Services, kind: PhraseKind, text: string) =>
  storePhrase(services, kind, text.trim(), true);

export const forgetPhrase = ({ database, now }: Services, kind: PhraseKind, text: string) =>
  database.write(async (db) => {
    const rows = (await selectPhrases(db, kind)).filter((phrase) => phrase.text === text);
    await deletePhraseRows(db, rows);
    await recordDeletions(db, 'phrases', rows, now());
  });
