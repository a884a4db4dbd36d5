import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from '@/types/preferences';
import * as areas from './areas';
import type { Message, Messages } from './define';

type KeysOf<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends Message ? Name : `${Name}.${KeysOf<Tree[Name]>}`;
}[keyof Tree & string];

export type MessageKey = KeysOf<typeof areas>;
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const isMessage = (node: Message | Messages): node is Message => typeof node.ja === 'string';

function entriesIn(language: Language, tree: Messages, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, node]): [string, string][] => {
    const key = prefix + name;
    if (!isMessage(node)) return entriesIn(language, node, `${key}.`);
    const singular: [string, string][] = language === 'en' && node.one ? [[`${key}_one`, node.one]] : [];
    return [[key, node[language]], ...singular];
  });
}

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: Object.fromEntries(entriesIn(language, areas)) }]),
  ),
  initAsync: false,
  keySeparator: false,
  // Screens show plain text, and documents escape all text as they write HTML.
  interpolation: { escapeValue: false },
});

const inLanguage =
  (lng: Language): Translate =>
  (key, values) =>
    i18n.t(key, { lng, replace: values, ...(typeof values?.count === 'number' && { count: values.count }) });
const translators = { ja: inLanguage('ja'), en: inLanguage('en') };

export const translator = (language: Language): Translate => translators[language];
