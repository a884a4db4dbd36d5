import type { Messages } from './define';

export const polish = {
  title: { ja: 'AI清書', en: 'AI Polish' },
  button: { ja: 'AI清書', en: 'AI polish' },
  purpose: { ja: 'メモを報告文に整えます', en: 'From rough notes to a report' },
  whatIsSent: {
    ja: '文章だけをAIに送り、丁寧な報告文に整えます。写真は送りません。',
    en: 'Sends the text alone to an AI, which makes it polite and fixes typos.',
  },
  balance: { ja: '残り{{count}}回', en: '{{count}} credits', one: '1 credit' },
  resultWaiting: { ja: '清書結果あり', en: 'Result ready' },
  start: { ja: '清書する（1クレジット）', en: 'Polish (1 credit)' },
  editText: { ja: '文章の入力に戻る', en: 'Back to the text' },
  working: { ja: '清書しています…', en: 'Polishing…' },
  notYet: { ja: '清書した文章がここに表示されます。', en: 'The polished text will appear here.' },
  privacy: {
    ja: '送信するのはこの文章だけです。写真は送りません。',
    en: 'Only this text is sent. Photos are never sent.',
  },
  draft: { ja: '下書き', en: 'Draft' },
  result: { ja: '清書', en: 'Result' },
  legend: {
    ja: '取り消し線は削った箇所、下線は書き足した箇所です。',
    en: 'Removed words are struck through, and added words are underlined.',
  },
  accept: { ja: '採用する', en: 'Accept' },
  discard: { ja: '破棄する', en: 'Discard' },
  accepted: { ja: '清書した文章に置き換えました。', en: 'The polished text is now in the report.' },
  editedSince: {
    ja: 'この清書のあとに文章が編集されています。採用すると、その編集も置き換わります。',
    en: 'The text has been edited since this polish. Accepting replaces those edits too.',
  },
  facts: {
    same: {
      ja: '数値・金額・日付・型番に違いは見つかりませんでした。',
      en: 'No number, amount, date or model code differs.',
    },
    differ: {
      ja: '数値・金額・日付・型番に違いがあります。採用する前にご確認ください。',
      en: 'A number, amount, date or model code differs. Check it before you accept.',
    },
    dropped: { ja: '下書きだけにある：{{facts}}', en: 'Only in the draft: {{facts}}' },
    reordered: { ja: '順序が入れ替わっている：{{facts}}', en: 'In another order: {{facts}}' },
    added: { ja: '清書だけにある：{{facts}}', en: 'Only in the result: {{facts}}' },
  },
  errors: {
    offline: {
      ja: '通信が必要です。下書きは保存されています。',
      en: 'Needs connection; your draft is saved.',
    },
    empty: {
      ja: '清書する文章がありません。先に作業内容をメモしてください。',
      en: 'There is nothing to polish yet. Write a few notes about the work first.',
    },
    tooLong: {
      ja: '清書できるのは{{limit}}文字までです（現在{{length}}文字）。短くしてからお試しください。',
      en: 'AI polish takes up to {{limit}} characters, and this text has {{length}}. Shorten it and try again.',
    },
    failed: {
      ja: '清書できませんでした。クレジットは減っていません。下書きは保存されています。',
      en: 'The text couldn’t be polished. No credit was used, and your draft is saved.',
    },
    noReply: {
      ja: 'サーバーにつながりませんでした。下書きは保存されています。やり直しても二重には消費されません。',
      en: 'The server didn’t answer. Your draft is saved, and trying again never charges twice.',
    },
    timedOut: {
      ja: '時間内に応答がありませんでした。下書きは保存されています。やり直しても二重には消費されません。',
      en: 'That took too long. Your draft is saved, and trying again never charges twice.',
    },
  },
} satisfies Messages;
