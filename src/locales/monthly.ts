import type { Messages } from './define';

export const monthly = {
  title: { ja: '月次PDF', en: 'Monthly PDF' },
  period: { ja: '期間', en: 'Period' },
  thisMonth: { ja: '今月', en: 'This month' },
  lastMonth: { ja: '先月', en: 'Last month' },
  from: { ja: '開始日', en: 'Start date' },
  to: { ja: '終了日', en: 'End date' },
  client: { ja: '取引先', en: 'Client' },
  allClients: { ja: 'すべて', en: 'All clients' },
  jobs: { ja: '対象の案件', en: 'Jobs' },
  tickAll: { ja: 'すべて選択', en: 'Select all' },
  untickAll: { ja: 'すべて解除', en: 'Clear all' },
  noJobsHint: { ja: '期間や取引先を変えてお試しください。', en: 'Try other dates, or another client.' },
  noneTicked: { ja: 'PDFに入れる案件を選んでください。', en: 'Tick the jobs to include.' },
  create: { ja: 'PDFを作成', en: 'Create PDF' },
  selected: { ja: '{{count}}件を選択中', en: '{{count}} jobs selected', one: '1 job selected' },
  layingOut: { ja: 'ページを準備中', en: 'Laying out the pages' },
  mixed: {
    ja: '宛先の違う案件が含まれているため、表紙と目次に宛名は入りません。',
    en: 'These jobs are for different recipients, so the report as a whole is left unaddressed.',
  },
  locked: {
    title: { ja: 'ひと月分を1つのPDFに', en: 'A month’s jobs in one PDF' },
    hint: {
      ja: '期間と取引先を選ぶだけで、目次付きの月次報告ができます。Proの機能です。',
      en: 'Pick the dates and a client, and get every report behind one index. It comes with Pro.',
    },
  },
} satisfies Messages;
