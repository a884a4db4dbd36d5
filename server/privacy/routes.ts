import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { card, sendPage, type Page } from '../page/frame';
import { html } from '../page/html';
import { WORDS, type Language } from '../page/words';
import type { Settings } from '../settings';
import { CONTACT, POLICY } from './policy';

const OTHER_LANGUAGE = {
  ja: html`<a href="?lang=en" lang="en">English</a>`,
  en: html`<a href="?lang=ja" lang="ja">日本語</a>`,
};

function privacyPage(language: Language, { OPERATOR_NAME, OPERATOR_CONTACT }: Settings): Page {
  const { appName, privacy } = WORDS[language];
  const operator = html`<p>${CONTACT.text[language]}</p>
    <p><b>${OPERATOR_NAME}</b><br />${OPERATOR_CONTACT}</p>`;
  const body = html`<main>
    <header class="card lead">
      <nav><b>${appName}</b> ${OTHER_LANGUAGE[language]}</nav>
      <h1>${privacy}</h1>
    </header>
    ${POLICY.map(({ heading, text }) => card(heading[language], html`<p>${text[language]}</p>`))}
    ${card(CONTACT.heading[language], operator)}
  </main>`;
  return { language, title: `${privacy} | ${appName}`, body };
}

export const privacyRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { settings }) => {
  const schema = {
    summary: 'The privacy policy as a web page',
    security: [],
    querystring: z.object({ lang: z.string().optional() }),
  };
  app.get('/privacy', { schema }, ({ query, headers }, reply) => {
    const wanted = query.lang ?? headers['accept-language'] ?? 'ja';
    return sendPage(reply, privacyPage(/^ja/i.test(wanted) ? 'ja' : 'en', settings));
  });
};
