import type { Page } from './frame';
import { html } from './html';
import { WORDS } from './words';

// Japanese is given as the phrases between which a line may break.
const GONE = {
  title: { ja: ['この報告書は', '公開を', '終了しました。'], en: 'This report is no longer available.' },
  hint: {
    ja: ['お手数ですが、', '報告書の担当者に', '新しいリンクを', 'ご依頼ください。'],
    en: 'Ask the sender for a new link.',
  },
};
const NOT_FOUND = {
  title: { ja: ['ページが', '見つかりません。'], en: 'This page was not found.' },
  hint: {
    ja: ['リンクが途中で', '切れていないか', 'ご確認ください。'],
    en: 'Check that you have the whole link.',
  },
};
const TRY_LATER = {
  title: { ja: ['ただいま', '表示できません。'], en: 'This page can’t be shown right now.' },
  hint: {
    ja: ['しばらくしてから、', 'もう一度お試しください。'],
    en: 'Please open it again in a few minutes.',
  },
};
const NOTICES: Record<number, typeof GONE> = { 400: NOT_FOUND, 404: NOT_FOUND, 410: GONE };

const inPhrases = (phrases: string[]) => phrases.map((phrase) => html`${phrase}<wbr />`);

/** In both languages, since nothing of a closed report is kept, not even its language. */
export function noticePage(status: number): Page {
  const { title, hint } = NOTICES[status] ?? TRY_LATER;
  const body = html`<div class="card lead notice">
    <h1>${inPhrases(title.ja)}</h1>
    <p class="quiet">${inPhrases(hint.ja)}</p>
    <hr />
    <h1 lang="en">${title.en}</h1>
    <p class="quiet" lang="en">${hint.en}</p>
  </div>`;
  const appName = `${WORDS.ja.appName} ${WORDS.en.appName}`;
  return { language: 'ja', title: appName, previewTitle: appName, body };
}
