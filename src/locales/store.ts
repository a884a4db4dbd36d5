import type { Messages } from './define';

export const store = {
  title: { ja: 'クレジットストア', en: 'Credit Store' },
  credits: { ja: 'AIクレジット', en: 'AI credits' },
  creditsHint: {
    ja: 'AI清書1回につき1クレジット。有効期限はなく、失敗したときは減りません。',
    en: 'One credit for each AI polish. Credits never expire, and a failed polish costs none.',
  },
  packs: { ja: 'クレジットを追加', en: 'Add credits' },
  pack: { ja: '{{count}}クレジット', en: '{{count}} credits' },
  packHints: {
    credits_10: { ja: 'まずはお試しに', en: 'To try it out' },
    credits_50: { ja: '週1件で約1年分', en: 'A year of weekly reports' },
    credits_200: { ja: '毎日の報告に', en: 'For daily reports' },
  },
  buy: { ja: '{{product}}を{{price}}で購入', en: 'Buy {{product}} for {{price}}' },
  noProducts: {
    ja: 'ストアに商品が見つかりません。時間をおいてお試しください。',
    en: 'The store has nothing on sale right now. Please try again later.',
  },
  pro: {
    hint: { ja: '買い切りです。月額料金はかかりません。', en: 'One purchase, with no monthly fee.' },
    unlock: { ja: 'Proを購入（{{price}}）', en: 'Unlock Pro for {{price}}' },
    unlocked: { ja: '購入済み', en: 'Unlocked' },
    locked: { ja: '未購入', en: 'Locked' },
    cover: {
      ja: '表紙と、ロゴ・連絡先入りのヘッダー',
      en: 'Cover page, and a header with your logo and details',
    },
    layouts: {
      ja: '工事写真台帳・点検記録表・写真帳',
      en: 'Photo ledger, inspection table and photo album',
    },
    summary: { ja: '未対応の指摘を優先度順にまとめた一覧', en: 'A summary of open issues, by priority' },
    monthly: { ja: '期間内の案件をまとめた月次PDF', en: 'A monthly PDF of the jobs in a date range' },
    clients: {
      ja: '取引先ごとの書式・宛名・初期設定',
      en: 'A saved format, addressee and defaults for each client',
    },
  },
  restore: { ja: '購入を復元', en: 'Restore purchases' },
  restoreHint: {
    ja: '再インストールや機種変更のあとも、同じストアアカウントならクレジットの残りとProを引き継げます。',
    en: 'After a reinstall or on a new phone, the same store account gets its credits and Pro back.',
  },
  outcomes: {
    credited: { ja: '{{count}}クレジットを追加しました。', en: '{{count}} credits added.' },
    unlocked: { ja: 'Proが使えるようになりました。', en: 'Pro is unlocked.' },
    cancelled: {
      ja: '購入をキャンセルしました。料金はかかりません。',
      en: 'Purchase cancelled. You weren’t charged.',
    },
    refused: {
      ja: 'ストアで購入を完了できませんでした。お支払い方法をご確認ください。',
      en: 'The store refused the purchase. Check your payment method.',
    },
    pending: {
      ja: 'お支払いの完了待ちです。完了すると自動で反映されます。',
      en: 'The payment is pending. Your purchase arrives as soon as it goes through.',
    },
    restored: { ja: '購入を復元しました。', en: 'Purchases restored.' },
    nothingToRestore: {
      ja: 'このストアアカウントに購入履歴はありません。',
      en: 'This store account has no purchases to restore.',
    },
  },
  errors: {
    offline: { ja: '購入と復元には通信が必要です。', en: 'Buying and restoring need a connection.' },
    storeUnreachable: {
      ja: 'ストアに接続できませんでした。ストアにサインインしているかご確認ください。',
      en: 'The store couldn’t be reached. Check that you are signed in to it.',
    },
    serverUnreachable: {
      ja: 'サーバーで購入を確認できませんでした。時間をおいてお試しください。',
      en: 'The server couldn’t check your purchases. Please try again later.',
    },
    notVerified: {
      ja: '確認できない購入がありました。ストアの領収書を添えてお問い合わせください。',
      en: 'A purchase couldn’t be verified. Please contact support with the store’s receipt.',
    },
    notSold: {
      ja: 'これまでの購入を確認できなかったため、購入を見合わせました。料金はかかっていません。時間をおいてお試しください。',
      en: 'Your earlier purchases couldn’t be checked, so nothing was bought or charged. Please try again later.',
    },
    notCreditedYet: {
      ja: 'お支払いは完了しています。サーバーにつながり次第、自動で反映されます。買い直す必要はありません。',
      en: 'Your payment went through. It arrives as soon as the server can be reached, so don’t buy it again.',
    },
  },
} satisfies Messages;
