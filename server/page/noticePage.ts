import type { Page } from './frame';
import { html } from './html';

const GONE = {
  title: { ja: 'この報告書は公開を終了しました。', en: 'This report is no longer available.' },
  hint: { ja: '必要な場合は、送り主に新しいリンクをご依頼ください。', en: 'Ask the sender for a new link.' },
};
const NOT_FOUND = {
  title: { ja: 'ページが見つかりません。', en: 'This page was not found.' },
  hint: { ja: 'リンクが途中で切れていないかご確認ください。', en: 'Check that you have the whole link.' },
};
const TRY_LATER = {
  title: { ja: 'ただいま表示できません。', en: 'This page can’t be shown right now.' },
  hint: { ja: 'しばらくしてから、もう一度開いてください。', en: 'Please open it again in a few minutes.' },
};
const NOTICES: Record<number, typeof GONE> = { 400: NOT_FOUND, 404: NOT_FOUND, 410: GONE };

/** In both languages, since nothing of a closed report is kept, not even its language. */
export function noticePage(status: number): Page {
  const { title, hint } = NOTICES[status] ?? TRY_LATER;
  const body = html`<main>
    <div class="card lead notice">
      <h1><span>${title.ja}</span> <span lang="en">${title.en}</span></h1>
      <p class="quiet">${hint.ja}<br /><span lang="en">${hint.en}</span></p>
    </div>
  </main>`;
  return { language: 'ja', title: '現場つづり Genba Tsuzuri', body };
}
