import type { Messages } from './define';

export const common = {
  appName: { ja: '現場つづり', en: 'Genba Tsuzuri' },
  add: { ja: '追加', en: 'Add' },
  back: { ja: '戻る', en: 'Back' },
  cancel: { ja: 'キャンセル', en: 'Cancel' },
  close: { ja: '閉じる', en: 'Close' },
  delete: { ja: '削除', en: 'Delete' },
  done: { ja: '完了', en: 'Done' },
  edit: { ja: '編集', en: 'Edit' },
  loading: { ja: '読み込み中', en: 'Loading' },
  pro: { ja: 'Pro', en: 'Pro' },
  retry: { ja: 'もう一度試す', en: 'Try again' },
  save: { ja: '保存', en: 'Save' },
  errors: {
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
