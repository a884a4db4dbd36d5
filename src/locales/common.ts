import type { Messages } from './define';

export const common = {
  appName: { ja: '現場つづり', en: 'Genba Tsuzuri' },
  add: { ja: '追加', en: 'Add' },
  andMore: { ja: 'ほか{{count}}件', en: 'and {{count}} more' },
  back: { ja: '戻る', en: 'Back' },
  cancel: { ja: 'キャンセル', en: 'Cancel' },
  close: { ja: '閉じる', en: 'Close' },
  delete: { ja: '削除', en: 'Delete' },
  done: { ja: '完了', en: 'Done' },
  edit: { ja: '編集', en: 'Edit' },
  loading: { ja: '読み込み中', en: 'Loading' },
  pro: { ja: 'Pro', en: 'Pro' },
  retry: { ja: '再試行', en: 'Try again' },
  seePro: { ja: 'Proの内容を見る', en: 'See Pro' },
  save: { ja: '保存', en: 'Save' },
  toJobs: { ja: '案件一覧へ', en: 'Go to your jobs' },
  cannotShow: { ja: '表示できませんでした', en: 'This couldn’t be shown' },
  cannotShowHint: {
    ja: '続くときは、アプリを開き直してください。',
    en: 'If it keeps happening, close the app and open it again.',
  },
  addressee: {
    label: { ja: '宛名', en: 'Addressee' },
    example: { ja: '例：さくら不動産管理', en: 'e.g. Sakura Property Management' },
    honorific: { ja: '敬称', en: 'Honorific' },
    organisation: { ja: '御中（会社）', en: '御中 Company' },
    person: { ja: '様（個人）', en: '様 Person' },
    none: { ja: 'なし', en: 'None' },
  },
  discard: {
    title: { ja: '保存せずに閉じますか？', en: 'Leave without saving?' },
    message: { ja: '入力した内容は消えてしまいます。', en: 'What you entered will be lost.' },
    confirm: { ja: '保存せずに閉じる', en: 'Leave without saving' },
    cancel: { ja: '入力を続ける', en: 'Keep editing' },
  },
  tabs: {
    jobs: { ja: '案件', en: 'Jobs' },
    issues: { ja: '指摘', en: 'Issues' },
    newJob: { ja: '新規案件', en: 'New job' },
    clients: { ja: '取引先', en: 'Clients' },
    settings: { ja: '設定', en: 'Settings' },
  },
  errors: {
    tooLong: { ja: '{{limit}}文字以内で入力してください。', en: 'Use at most {{limit}} characters.' },
    cancelled: { ja: '中止しました。', en: 'Cancelled.' },
    diskFull: {
      ja: '端末の空き容量が足りないため、保存できませんでした。空きを作ってから、もう一度お試しください。',
      en: 'The phone’s storage is full, so this wasn’t saved. Free some space and try again.',
    },
    jobGone: { ja: 'この案件は削除されています。', en: 'This job has been deleted.' },
    newerDatabase: {
      ja: 'このデータは新しいバージョンのアプリで保存されています。アプリを更新してください。',
      en: 'Your data was saved by a newer version of the app. Please update the app.',
    },
    unexpected: {
      ja: 'うまく処理できませんでした。もう一度お試しください。',
      en: 'That didn’t work. Please try again.',
    },
  },
} satisfies Messages;
