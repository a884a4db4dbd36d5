import { countCharacters } from '@tsuzuri/contract';
import { z } from 'zod';
import { PHRASE_LIMIT, RECENT_PHRASES } from '@/constants/jobs';
import { deleteRows } from '@/db/deletions';
import { dropRecentPhrases, selectPhrases } from '@/db/phrases';
import { putRows } from '@/db/rows';
import type { PhraseKind } from '@/types/job';
import { idsOf } from '@/utils/lists';
import { requiredText, validate } from '@/utils/validation';
import { loadLocale } from './preferences';
import type { Services } from './services';
import { loadSuggestions } from './templates/suggestions';

export const phraseRules = z.object({ text: requiredText(PHRASE_LIMIT, 'templates.errors.phraseEmpty') });

/** So that one long report doesn't push out every other recent sentence. */
const SENTENCES_PER_REPORT = 3;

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
    await putRows(db, 'phrases', [{ id: same?.id ?? newId(), kind, text, saved, updatedAt: now() }]);
    if (saved) return;
    const otherRecent = stored.filter((phrase) => !phrase.saved && phrase !== same);
    await dropRecentPhrases(db, idsOf(otherRecent.slice(RECENT_PHRASES - 1)));
  });

/** Offers the text again as a recent phrase, unless it is empty or too long to be one. */
export async function rememberPhrase(services: Services, kind: PhraseKind, typed: string) {
  const text = typed.trim();
  if (text && countCharacters(text) <= PHRASE_LIMIT) await storePhrase(services, kind, text, false);
}

const sentencesOf = (text: string) => text.replace(/[。！？]|[.!?] /g, '$&\n').split('\n');

/** Remembers the last sentences of `typed` that weren't there before. */
export async function rememberSentences(services: Services, before: string, typed: string) {
  const added = sentencesOf(typed).filter((sentence) => !before.includes(sentence.trim()));
  for (const sentence of added.slice(-SENTENCES_PER_REPORT))
    await rememberPhrase(services, 'sentence', sentence);
}

export const savePhrase = async (services: Services, kind: PhraseKind, text: string) =>
  storePhrase(services, kind, validate(phraseRules, { text }).text, true);

export const forgetPhrase = ({ database, now }: Services, kind: PhraseKind, text: string) =>
  database.write(async (db) => {
    const rows = (await selectPhrases(db, kind)).filter((phrase) => phrase.text === text);
    await deleteRows(db, 'phrases', rows, now());
  });
