import type { Messages } from './define';

export const firstRun = {
  skip: { ja: 'スキップ', en: 'Skip' },
  next: { ja: '次へ', en: 'Next' },
  start: { ja: 'はじめる', en: 'Get started' },
  step: { ja: '{{total}}ページ中{{step}}ページ目', en: 'Step {{step}} of {{total}}' },
  shoot: {
    title: { ja: '撮るだけで、報告書に', en: 'Shoot it, and it’s a report' },
    text: {
      ja: '作業前後の写真が自動で並びます。\n電波のない現場でも使えます。',
      en: 'Take the befores and afters, and they fall into place. It all works with no signal.',
    },
  },
  send: {
    title: { ja: 'その場でサイン、すぐ送付', en: 'Signed and sent from the site' },
    text: {
      ja: 'PDFでもリンクでも送れます。\nお客様にアプリは要りません。',
      en: 'Get the customer’s signature, then send a PDF or a link. They need no app to open it.',
    },
  },
  seal: {
    title: { ja: '屋号から印影を作ります', en: 'Your name, as a seal' },
    text: {
      ja: '報告書に自動で押されます。\nあとから設定で変更できます。',
      en: 'It is stamped on every report. You can change it later in Settings.',
    },
  },
} satisfies Messages;
