import { createHash } from 'node:crypto';
import { Markup } from './html';

const CSS = `
:root { color-scheme: light; --steel: #3a78b5; --steel-ink: #295e94; --tint: #dceeff; --page: #f8fafc;
  --well: #f1f5f9; --line: #e2e8f0; --ink: #1e293b; --muted: #475569; }
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--ink); overflow-wrap: anywhere; line-break: strict;
  font: 1rem/1.7 system-ui, "Hiragino Sans", "Noto Sans JP", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif;
  -webkit-text-size-adjust: 100%; }
main, footer { max-width: 760px; margin: auto; padding: 12px; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
footer, footer p { display: flex; flex-wrap: wrap; align-items: center; justify-content: center; gap: 0 8px; }
footer { padding-bottom: 32px; }
footer img { width: 24px; height: 24px; }
a { color: var(--steel-ink); }
a:focus-visible { outline: 3px solid var(--ink); outline-offset: 2px; }
footer a, nav a { padding: 12px; }
nav { display: flex; align-items: center; justify-content: space-between; margin: -12px -12px -12px 0; }
h1 { font-size: 1.375rem; line-height: 1.4; letter-spacing: -0.01em; word-break: keep-all; }
h1, dd, .issuer { text-wrap: balance; }
h2 { padding-left: 10px; border-left: 4px solid var(--steel); font-size: 1.0625rem; line-height: 1.4; }
h3 { color: var(--steel-ink); font-size: 1rem; }
.card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; padding: 16px; background: #fff;
  border: 1px solid var(--line); border-radius: 16px; }
.lead { padding-top: 22px; background: linear-gradient(var(--steel) 4px, #fff 0); }
.card.notice { width: 100%; max-width: 480px; margin: 12vh auto 0; padding: 40px 16px; text-align: center;
  text-wrap: balance; word-break: keep-all; }
.notice h1 { font-size: 1.125rem; }
.notice hr { margin: 12px; border: 0; border-top: 1px solid var(--line); }
.quiet, dt, footer { color: var(--muted); font-size: 0.875rem; }
.written { white-space: pre-wrap; }
.issuer { display: flex; align-items: center; justify-content: flex-end; gap: 8px; font-weight: 700;
  text-align: right; }
.issuer img { flex: none; width: 64px; height: 64px; }
dl div { display: grid; grid-template-columns: 4.75rem minmax(0, 1fr); align-items: baseline; gap: 8px;
  padding: 8px 0; border-top: 1px solid var(--line); }
.button { display: block; padding: 12px 24px; border-radius: 12px; background: var(--steel-ink); color: #fff;
  font-weight: 700; text-align: center; text-decoration: none; }
.button:hover, .button:active { background: var(--ink); }
.save { display: grid; align-items: center; gap: 6px 20px; }
.save p { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 16px; }
.row { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 8px; break-inside: avoid; }
figure a { display: block; cursor: zoom-in; }
figure img { display: block; width: 100%; height: auto; aspect-ratio: 4 / 3; object-fit: contain;
  border-radius: 8px; background: var(--well); }
.upright img { aspect-ratio: 3 / 4; }
figcaption { padding: 6px 0 4px; font-size: 0.9375rem; line-height: 1.5; }
figcaption .quiet { font-size: 0.8125rem; }
.tag { display: inline-block; padding: 1px 8px; border-radius: 8px; background: var(--tint);
  color: var(--steel-ink); font-size: 0.875rem; font-weight: 700; }
.checks { padding: 0; list-style: none; }
.checks li { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; padding: 8px 0;
  border-top: 1px solid var(--line); }
.checks .tag { flex: none; max-width: 55%; }
[data-result^="○"] { background: #ecfdf3; color: #15803d; }
[data-result^="△"] { background: #fff7e0; color: #b45309; }
[data-result^="×"] { background: #feecec; color: #b91c1c; }
.signature { width: 100%; height: 140px; object-fit: contain; border: 1px solid var(--line); border-radius: 8px; }
@media (min-width: 600px) {
  main { gap: 16px; padding-top: 32px; }
  .card { padding: 28px; }
  h1 { font-size: 1.625rem; }
  .save { grid-template-columns: 15rem auto; justify-content: start; }
  .row { gap: 16px; }
  .signature { max-width: 360px; }
}
@media print {
  @page { margin: 15mm; }
  body { background: none; }
  main, .card { display: block; padding: 0; border: 0; background: none; }
  .card { margin-bottom: 24px; }
  .card > * + * { margin-top: 10px; }
  h2, h3 { break-after: avoid; }
  .checks li, .card:has(.signature) { break-inside: avoid; }
  .save, footer { display: none; }
}
`;

/** Inline, so that a page shows after one request. The content security policy admits it by its hash. */
export const STYLE = new Markup(`<style>${CSS}</style>`);
export const STYLE_HASH = `sha256-${createHash('sha256').update(CSS).digest('base64')}`;
