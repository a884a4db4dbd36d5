import { card, type Page } from '../page/frame';
import { html } from '../page/html';
import { WORDS, type Language } from '../page/words';
import type { Settings } from '../settings';
import { policyOf, REVISED } from './policy';

const OTHER_LANGUAGE = {
  ja: html`<a href="?lang=en" lang="en">English</a>`,
  en: html`<a href="?lang=ja" lang="ja">日本語</a>`,
};

export function privacyPage(language: Language, settings: Settings): Page {
  const { appName, privacy } = WORDS[language];
  const sections = policyOf(settings).map(({ heading, paragraphs }) =>
    card(
      heading[language],
      html`${paragraphs.map((text) => html`<p class="written">${text[language]}</p>`)}`,
    ),
  );
  const body = html`<header class="card lead">
      <nav><b>${appName}</b> ${OTHER_LANGUAGE[language]}</nav>
      <h1>${privacy}</h1>
      <p class="quiet">${REVISED[language]}</p>
    </header>
    ${sections}`;
  const title = `${privacy} | ${appName}`;
  return { language, title, previewTitle: title, body };
}
