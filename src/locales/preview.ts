import type { Messages } from './define';

export const preview = {
  title: { ja: 'PDFプレビュー', en: 'PDF Preview' },
  layout: { ja: '書式', en: 'Layout' },
  page: { ja: '{{page}} / {{total}} ページ', en: 'Page {{page}} of {{total}}' },
  enlarge: { ja: '{{page}}ページ目を拡大', en: 'Enlarge page {{page}}' },
  share: { ja: '送る', en: 'Share' },
  making: { ja: 'PDFを作成中', en: 'Making the PDF' },
  percentMade: { ja: '作成中 {{percent}}%', en: 'Making… {{percent}}%' },
  size: { ja: 'ファイルサイズ', en: 'File size' },
  sizes: {
    standard: { ja: '標準', en: 'Standard' },
    mail: { ja: 'メール向け', en: 'Fit for mail' },
    original: { ja: '元の画質', en: 'Original' },
  },
  sizeHints: {
    standard: { ja: '印刷に十分な画質です（200 dpi）', en: 'Sharp in print (200 dpi)' },
    mail: { ja: '3 MB以内を目安に写真を縮小します', en: 'Shrinks the photos, aiming at 3 MB' },
    original: { ja: '拡大して見られますが、重くなります', en: 'Best for zooming in, and the largest' },
  },
  overMailTarget: {
    ja: '写真が見える画質では3 MBに収まりません。分けて送るか、リンクをご利用ください。',
    en: 'It can’t get under 3 MB and stay legible. Send fewer photos, or a link.',
  },
  sentQuestion: {
    title: { ja: '送信しましたか？', en: 'Did you send it?' },
    message: { ja: '「はい」を選ぶと送付済みになります。', en: 'Yes marks it as sent.' },
    yes: { ja: 'はい', en: 'Yes' },
    no: { ja: 'まだ送っていない', en: 'Not yet' },
  },
  markedSent: { ja: '送付済みにしました', en: 'Marked as sent' },
  sealTitle: { ja: '屋号と印影', en: 'Your seal' },
  gaps: {
    title: { ja: '送る前にご確認ください', en: 'Before you send' },
    afters: {
      ja: '作業後の写真がない箇所：{{count}}件',
      en: '{{count}} before photos have no after',
      one: '1 before photo has no after',
    },
    tradeName: { ja: '屋号と印影が未設定です', en: 'No trade name yet, so no seal' },
    signature: { ja: 'サイン後に変更があります', en: 'The signature is out of date' },
    signatureImage: { ja: 'サインの画像が見つかりません', en: 'The signature’s image is missing' },
    unreadable: {
      ja: '読み込めない写真{{count}}枚は載りません',
      en: '{{count}} photos can’t be read and are left out',
      one: '1 photo can’t be read and is left out',
    },
  },
  exports: {
    title: { ja: 'Excel・写真で送る', en: 'Send as Excel or photos' },
    ledger: { ja: '写真台帳（Excel）', en: 'Photo ledger (Excel)' },
    inspection: { ja: '点検記録表（Excel）', en: 'Inspection record (Excel)' },
    photos: { ja: '写真一式（ZIP）', en: 'Photos (ZIP)' },
    hints: {
      ledger: { ja: '写真入り。先方で編集できます', en: 'With its photos, ready to edit' },
      inspection: { ja: '判定・測定値・備考の表', en: 'Results, readings and notes' },
      photos: { ja: '報告書に載る写真をまとめて', en: 'Every photo that the report shows' },
    },
    making: { ja: 'ファイルを作成中', en: 'Making the file' },
  },
} satisfies Messages;
