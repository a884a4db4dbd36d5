import type { Messages } from './define';

export const clients = {
  add: { ja: '取引先を追加', en: 'Add client' },
  addFirst: { ja: '取引先を登録する', en: 'Save your first client' },
  edit: { ja: '取引先を編集', en: 'Edit client' },
  name: { ja: '取引先名', en: 'Name' },
  nameExample: { ja: '例：さくら不動産', en: 'e.g. Sakura Estates' },
  nameEmpty: { ja: '取引先名を入力してください。', en: 'Enter the client’s name.' },
  defaultLayout: { ja: 'いつもの書式', en: 'Default layout' },
  defaultTemplate: { ja: 'いつものテンプレート', en: 'Default template' },
  coverHint: {
    ja: 'この取引先の案件では、設定画面より優先されます',
    en: 'Overrides Settings for this client’s jobs',
  },
  withCover: { ja: '表紙あり', en: 'With cover' },
  empty: { ja: '取引先はまだありません', en: 'No clients yet' },
  purpose: {
    ja: '宛名・書式・テンプレート・表紙を登録しておくと、案件で取引先を選ぶだけで反映されます。',
    en: 'Save a client’s addressee, layout, template and cover, then apply them to a job in one tap.',
  },
  locked: { ja: '取引先の登録はProの機能です', en: 'Clients come with Pro' },
  delete: { ja: '取引先を削除', en: 'Delete client' },
  deleteQuestion: { ja: '「{{name}}」を削除しますか？', en: 'Delete {{name}}?' },
  deleteEffect: {
    ja: 'これまでの案件の宛名や書式はそのまま残ります。',
    en: 'Its jobs keep their addressee, layout and cover.',
  },
} satisfies Messages;
