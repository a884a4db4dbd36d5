import { and, or, sql, type SQL } from 'drizzle-orm';
import type { Locale } from '@/types/preferences';
import { foldText } from '@/utils/foldText';
import { jobs } from './schema';

// `searchText` holds each part between a pair of its own control character, which folded text never has.
// An unedited title is there in each way that it can be shown, and only the one on screen is searched.
const FENCES = { property: '\u0001', title: '\u0002', en: '\u0003', western: '\u0004', japanese: '\u0005' };
type SearchPart = keyof typeof FENCES;

/** SQLite limits the depth of an expression, and a pasted page could exceed it. */
const MOST_WORDS = 50;

export const defaultTitlePart = ({ language, calendar }: Locale): SearchPart =>
  language === 'en' ? language : calendar;

export const searchTextPart = (part: SearchPart, text: string) =>
  FENCES[part] + foldText(text) + FENCES[part];

function hasWord(word: string, parts: SearchPart[]) {
  const plain = word.replace(/[%_!]/g, '!$&');
  const isWithin = (fence: string) =>
    sql`${jobs.searchText} like ${`%${fence}%${plain}%${fence}%`} escape '!'`;
  // instr is the quicker test, and turns most rows away.
  return and(sql`instr(${jobs.searchText}, ${word})`, or(...parts.map((part) => isWithin(FENCES[part]))));
}

/** Holds for jobs that have every word of the query in one of the parts. No words, no condition. */
export function matchesSearch(query: string, parts: SearchPart[]): SQL | undefined {
  const words = query.split(/\s+/).map(foldText).filter(Boolean).slice(0, MOST_WORDS);
  return and(...words.map((word) => hasWord(word, parts)));
}
