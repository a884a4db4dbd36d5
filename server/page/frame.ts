import type { FastifyReply } from 'fastify';
import { html, type Markup } from './html';
import { STYLE } from './style';
import type { Language } from './words';

export interface Page {
  language: Language;
  title: string;
  body: Markup;
}

export const card = (heading: string, content: Markup) =>
  html`<section class="card">
    <h2>${heading}</h2>
    ${content}
  </section>`;

export function sendPage(reply: FastifyReply, { language, title, body }: Page) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.source);
}
