import { SHARE_PDF_NAME } from '@tsuzuri/contract';
import type { OpenShare } from '../shares/queries';
import { card, type Page } from './frame';
import { html } from './html';
import { photoSections } from './photoSections';
import { WORDS } from './words';

const expiryFormat = (locale: string) =>
  new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: 'UTC',
  });
const EXPIRY_FORMATS = { ja: expiryFormat('ja-JP'), en: expiryFormat('en-GB') };

const fact = ([name, value]: [string, string]) =>
  value &&
  html`<div>
    <dt>${name}</dt>
    <dd>${value}</dd>
  </div>`;

const facts = (...entries: [string, string][]) => html`<dl>${entries.map(fact)}</dl>`;

function savePdf({ token, report, files, expiresAt }: OpenShare) {
  const words = WORDS[report.language];
  const megabytes = Math.max(0.1, (files.get(SHARE_PDF_NAME)?.size ?? 0) / 1e6).toFixed(1);
  const expiry = EXPIRY_FORMATS[report.language].format(
    expiresAt.getTime() + report.utcOffsetMinutes * 60_000,
  );
  return html`<div class="save">
    <a class="button" href="${token}/${SHARE_PDF_NAME}">${words.savePdf}</a>
    <p class="quiet"><span>${megabytes} MB</span> <span>${words.openUntil(expiry)}</span></p>
  </div>`;
}

function header(share: OpenShare) {
  const { language, title, addressee, issuer, seal, propertyName, address, date } = share.report;
  const words = WORDS[language];
  const sealImage = seal && html`<img src="${share.token}/files/${seal}" alt="${words.seal}" />`;
  return html`<header class="card lead">
    ${addressee && html`<p>${addressee}</p>`}
    <h1>${title}</h1>
    ${(issuer || seal) && html`<p class="issuer"><span>${issuer}</span>${sealImage}</p>`}
    ${facts([words.property, propertyName], [words.address, address], [words.date, date])} ${savePdf(share)}
  </header>`;
}

/** A result begins with ○, △ or ×, by which the style sheet colours it. */
function checkList({ report: { checks, language } }: OpenShare) {
  if (checks.length === 0) return null;
  const items = checks.map(
    ({ area, label, result, reading, note }) =>
      html`<li>
        <div>
          <p>${area && html`<b>${area}</b>`} ${label}</p>
          ${[reading, note].map((detail) => detail && html`<p class="quiet written">${detail}</p>`)}
        </div>
        ${result && html`<span class="tag" data-result="${result}">${result}</span>`}
      </li>`,
  );
  return card(
    WORDS[language].checks,
    html`<ul class="checks">
      ${items}
    </ul>`,
  );
}

function confirmation({ token, report: { signature, signatureNote, language } }: OpenShare) {
  if (!signature && !signatureNote) return null;
  const words = WORDS[language];
  const signed = signature && [
    html`<img class="signature" src="${token}/files/${signature.file}" alt="${words.signature}" />`,
    facts([words.signer, signature.signerName], [words.signedAt, signature.signedAt]),
  ];
  return card(words.confirmation, html`${signed}${signatureNote && html`<p>${signatureNote}</p>`}`);
}

/** Addresses are relative to `/s/<token>`, so the page also works behind a proxy that adds a path. */
export function reportPage(share: OpenShare): Page {
  const { language, title, text } = share.report;
  const words = WORDS[language];
  const body = html`${header(share)} ${text && card(words.text, html`<p class="written">${text}</p>`)}
  ${photoSections(share)} ${checkList(share)} ${confirmation(share)}`;
  return { language, title, previewTitle: words.report, body };
}
