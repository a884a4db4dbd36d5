import type { Messages } from './define';

export const issues = {
  title: { ja: '指摘事項', en: 'Issues' },
  add: { ja: '指摘を追加', en: 'Add issue' },
  edit: { ja: '指摘を編集', en: 'Edit issue' },
  description: { ja: '内容', en: 'Description' },
  descriptionExample: {
    ja: '例：浴室の換気扇から異音。交換を推奨',
    en: 'e.g. Bathroom fan rattles and needs replacing',
  },
  priority: { ja: '優先度', en: 'Priority' },
  priorities: {
    high: { ja: '高', en: 'High' },
    medium: { ja: '中', en: 'Medium' },
    low: { ja: '低', en: 'Low' },
  },
  priorityTag: { ja: '優先度 {{priority}}', en: '{{priority}}' },
  status: { ja: '状況', en: 'Status' },
  statuses: {
    open: { ja: '未対応', en: 'Open' },
    resolved: { ja: '対応済み', en: 'Resolved' },
  },
  openCount: { ja: '未対応 {{count}}件', en: '{{count}} open' },
  resolveToggle: { ja: '対応済み：{{description}}', en: 'Resolved: {{description}}' },
  resolvedToast: { ja: '対応済みにしました', en: 'Marked as resolved' },
  undo: { ja: '元に戻す', en: 'Undo' },
  carried: { ja: '前回までの指摘', en: 'From earlier visits' },
  openJob: { ja: '案件を開く', en: 'Open job' },
  noneInJob: {
    ja: '気になる箇所を残しておくと、対応が済むまで一覧に出ます。',
    en: 'Note anything that needs attention. It stays listed until it’s resolved.',
  },
  empty: {
    title: { ja: '未対応の指摘はありません', en: 'No open issues' },
    hint: {
      ja: '案件で「指摘を追加」すると、優先度の高い順にここへ並びます。',
      en: 'Issues that you add to a job are listed here, most urgent first.',
    },
    action: { ja: '案件を見る', en: 'Go to jobs' },
  },
  remove: { ja: '指摘を削除', en: 'Delete issue' },
  removeQuestion: { ja: 'この指摘を削除しますか？', en: 'Delete this issue?' },
  removeWarning: {
    ja: '元に戻せません。記録に残すなら「対応済み」にしてください。',
    en: 'This can’t be undone. To keep a record, mark it resolved instead.',
  },
  errors: {
    empty: { ja: '指摘の内容を入力してください。', en: 'Describe the issue.' },
  },
} satisfies Messages;
