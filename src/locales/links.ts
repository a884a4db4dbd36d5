import type { Messages } from './define';

export const links = {
  title: { ja: 'リンクで共有', en: 'Share link' },
  create: { ja: 'リンクを作成', en: 'Create link' },
  createAnother: { ja: '新しいリンクを作成', en: 'Create a new link' },
  sendPdfInstead: { ja: 'PDFを作成する', en: 'Make the PDF' },
  intro: {
    title: { ja: '報告書をリンクで送る', en: 'Send the report as a link' },
    noApp: { ja: '相手はアプリ不要', en: 'No app needed' },
    noAppDetail: {
      ja: 'ブラウザで写真と報告書を見て、PDFを保存できます。',
      en: 'Your customer sees the photos and the report in a browser, and can save the PDF.',
    },
    expiry: { ja: '{{days}}日間有効', en: 'Open for {{days}} days' },
    expiryDetail: {
      ja: 'リンクを知っている人は誰でも開けます。いつでも無効にできます。',
      en: 'Anyone who has the link can open it. You can revoke it at any time.',
    },
    privacy: { ja: '送るのは報告書の内容だけ', en: 'Only the report is uploaded' },
    privacyDetail: {
      ja: '位置情報、報告書から外した写真、目隠しをした部分は送られません。',
      en: 'Coordinates, photos you left out and whatever a mask covers stay on this phone.',
    },
  },
  creating: { ja: 'リンクを作成しています', en: 'Creating the link' },
  keepOpen: {
    ja: '終わるまで、アプリを開いたままにしてください。',
    en: 'Keep the app open until it is done.',
  },
  preparing: { ja: '報告書を準備中', en: 'Preparing the report' },
  uploading: { ja: 'アップロード中 {{sent}} / {{total}}', en: 'Uploading {{sent}} of {{total}}' },
  created: { ja: 'リンクを作成しました', en: 'Link created' },
  stop: {
    title: { ja: 'リンクの作成を中止しますか？', en: 'Stop creating the link?' },
    confirm: { ja: '中止する', en: 'Stop' },
    cancel: { ja: '続ける', en: 'Keep going' },
  },
  live: { ja: '公開中のリンク', en: 'Live link' },
  madeAt: { ja: '作成 {{date}}', en: 'Created {{date}}' },
  expiresAt: { ja: '期限 {{date}}', en: 'Expires {{date}}' },
  copy: { ja: 'コピー', en: 'Copy' },
  copied: { ja: 'リンクをコピーしました', en: 'Link copied' },
  share: { ja: '送る', en: 'Share' },
  qrCode: { ja: 'リンクのQRコード', en: 'QR code of the link' },
  showQrCode: { ja: 'QRコードを表示', en: 'Show QR code' },
  qrHint: { ja: 'お客様のスマホのカメラで読み取れます', en: 'Your customer can scan this with their camera' },
  outdated: {
    ja: 'このリンクを作った後に、案件が変更されています。リンクの内容は変わりません。最新の内容を送るには、新しいリンクを作成してください。',
    en: 'The job has changed since this link was made. It still shows the earlier report, so create a new link to send the changes.',
  },
  photosLeftOut: {
    ja: '読み込めない写真{{count}}枚は、リンクに載っていません。',
    en: '{{count}} photos couldn’t be read and are not in the link.',
    one: '1 photo couldn’t be read and is not in the link.',
  },
  revoke: { ja: '無効にする', en: 'Revoke' },
  revokeQuestion: { ja: 'このリンクを無効にしますか？', en: 'Revoke this link?' },
  revokeWarning: {
    ja: 'リンクは開けなくなり、アップロードした写真と報告書はサーバーから削除されます。元には戻せません。',
    en: 'It stops opening, and its photos and report are deleted from the server. This can’t be undone.',
  },
  revoked: { ja: 'リンクを無効にしました', en: 'Links revoked', one: 'Link revoked' },
  revokePending: { ja: '無効化の待機中', en: 'Waiting to revoke' },
  revokeQueued: {
    ja: 'サーバーにつながるまで、リンクは開ける状態のままです。オンラインでアプリを開くと、自動で無効になります。',
    en: 'The link stays live until this phone is online and reaches the server. The app then revokes it for you.',
  },
  exposed: {
    title: {
      ja: '共有中のリンクを無効にしますか？',
      en: 'Revoke the links that still show it?',
      one: 'Revoke the link that still shows it?',
    },
    message: {
      ja: '作成済みのリンク{{count}}件では、隠した部分や外した写真がまだ見られます。',
      en: '{{count}} links made earlier still show what you masked or left out.',
      one: 'A link made earlier still shows what you masked or left out.',
    },
    keep: { ja: 'そのままにする', en: 'Keep them', one: 'Keep it' },
  },
  errors: {
    offline: {
      ja: 'リンクの作成には通信が必要です。電波の届く場所でお試しください。PDFはオフラインでも作成できます。',
      en: 'Creating a link needs a connection. The PDF can be made offline.',
    },
    interrupted: {
      ja: 'アップロードできなかったため、リンクは作成されていません。電波の状態を確かめて、もう一度お試しください。',
      en: 'The upload failed, so no link was made. Check your connection and try again.',
    },
    server: {
      ja: 'サーバーが受け付けなかったため、リンクは作成されていません。しばらくしてから試すか、PDFで送ってください。',
      en: 'The server couldn’t take the report, so no link was made. Try again later, or send the PDF.',
    },
    tooLarge: {
      ja: 'この報告書は、リンクで送るには大きすぎます。写真を減らすか、PDFで送ってください。',
      en: 'This report is too large for a link. Leave out some photos, or send the PDF.',
    },
    storageFull: {
      ja: '公開中のリンクが容量の上限に達しました。不要なリンクを無効にしてから、もう一度お試しください。',
      en: 'Your live links have used all their space. Revoke some that you no longer need, then try again.',
    },
    tooOften: {
      ja: '短時間に操作が集中しています。しばらくしてから、もう一度お試しください。',
      en: 'There have been too many requests in a short time. Please try again later.',
    },
  },
} satisfies Messages;
