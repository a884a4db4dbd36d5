import type { FastifyReply } from 'fastify';
import type { Settings } from '../settings';
import { html, type Markup } from './html';
import { ICON_PATH } from './icon';
import { STYLE } from './style';
import { WORDS, type Language } from './words';

export interface Page {
  language: Language;
  title: string;
  /** What a chat app shows for the link. It keeps that after a revoke, so it holds nothing of a report. */
  previewTitle: string;
  body: Markup;
}

export const card = (heading: string, content: Markup) =>
  html`<section class="card">
    <h2>${heading}</h2>
    ${content}
  </section>`;

/** Without all three of these, a chat app takes the page's own title, first lines or first photo. */
const linkPreview = (publicUrl: string, { language, previewTitle }: Page) =>
  html`<meta property="og:title" content="${previewTitle}" />
    <meta property="og:description" content="${WORDS[language].openLink}" />
    <meta property="og:image" content="${publicUrl + ICON_PATH}" />`;

export function sendPage(reply: FastifyReply, { PUBLIC_URL }: Settings, page: Page) {
  const { language, title, body } = page;
  const { appName, privacy } = WORDS[language];
  // A proxy may serve all of this under a path.
  const root = new URL(PUBLIC_URL).pathname.replace(/\/$/, '');
  const markup = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no" />
        ${linkPreview(PUBLIC_URL, page)}
        <title>${title}</title>
        <link rel="icon" href="${root + ICON_PATH}" />
        ${STYLE}
      </head>
      <body>
        <main>${body}</main>
        <footer>
          <p><img src="${root + ICON_PATH}" alt="" />${appName}</p>
          <a href="${root}/privacy?lang=${language}">${privacy}</a>
        </footer>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(markup.source);
}
