import type { Messages } from './define';

export const storage = {
  title: { ja: 'ストレージ', en: 'Storage' },
  free: { ja: '端末の空き {{size}}', en: '{{size}} free on this phone' },
  room: { ja: '写真はあと約{{number}}枚', en: 'Room for about {{number}} more photos' },
  used: { ja: 'このアプリの使用量', en: 'Used by this app' },
  photos: { ja: '写真（{{count}}枚）', en: 'Photos ({{count}})' },
  records: { ja: '報告書のデータ', en: 'Report data' },
  caches: { ja: '一時ファイル', en: 'Caches' },
  cachesHint: {
    ja: 'サムネイルや作成済みのPDFです。削除しても写真と報告書は残り、必要なときに作り直されます。',
    en: 'Thumbnails and finished PDFs, which are made again when needed. Clearing them leaves your photos and reports as they are.',
  },
  clear: { ja: '一時ファイルを削除', en: 'Clear caches' },
  cleared: { ja: '一時ファイルを削除しました。', en: 'Caches cleared.' },
  low: {
    ja: '端末の空きが少なくなっています。撮影できるのは、あと約{{count}}枚です。',
    en: 'The phone is nearly full. There is room for about {{count}} more photos.',
    one: 'The phone is nearly full. There is room for about 1 more photo.',
  },
  full: {
    ja: '端末の空きがほとんどありません。空きを作らないと、写真を保存できないことがあります。',
    en: 'The phone is full. Free some space, or new photos may not be saved.',
  },
  held: {
    title: { ja: '保管中の写真', en: 'Photos on hold' },
    notice: {
      ja: '案件に入れられなかった写真が{{count}}枚あります。端末に保管していますが、報告書とバックアップには入りません。',
      en: '{{count}} photos couldn’t be added. They are on hold on this phone, but in no report or backup.',
      one: '1 photo couldn’t be added. It is on hold on this phone, but in no report or backup.',
    },
    review: { ja: '保管中の写真を確認', en: 'See photos on hold' },
    undated: { ja: '撮影日時不明', en: 'Time unknown' },
    noJob: {
      ja: 'この写真の案件が端末に見つかりません。',
      en: 'The job that this photo belongs to can’t be found on this phone.',
    },
    added: {
      ja: '写真を{{count}}枚、案件に入れました。',
      en: '{{count}} photos added.',
      one: '1 photo added.',
    },
    save: { ja: 'ファイルを保存', en: 'Save the file' },
    question: { ja: 'この写真を削除しますか？', en: 'Delete this photo?' },
    questionHint: {
      ja: '元に戻せません。パソコンなら開けることもあるので、必要なら先にファイルを保存してください。',
      en: 'This can’t be undone. A computer may still open it, so save the file first if you need it.',
    },
  },
  trouble: {
    title: { ja: 'データを開けません', en: 'Your data can’t be opened' },
    newerTitle: { ja: 'アプリの更新が必要です', en: 'The app needs an update' },
    damaged: {
      ja: '案件の記録を読み込めませんでした。端末を再起動して、もう一度お試しください。',
      en: 'The record of your jobs couldn’t be read. Restart the phone and try again.',
    },
    diskFull: {
      ja: '端末の空き容量が足りません。空きを作ってから、もう一度お試しください。',
      en: 'The phone’s storage is full. Free some space and try again.',
    },
    kept: {
      ja: '写真もデータも消していません。アプリを削除すると一緒に消えるので、その前にファイルを保存してください。',
      en: 'Nothing has been deleted. Removing the app would remove your photos too, so save your files first.',
    },
    save: { ja: '写真とデータを保存', en: 'Save my files' },
    saved: {
      ja: '写真とデータを保存しました。アプリを入れ直したときは、「バックアップと復元」でこのファイルを選ぶと写真を戻せます。',
      en: 'Your files are saved. If you reinstall the app, choose them under “Backup and restore” to get the photos back.',
    },
    fileName: { ja: '現場つづり_退避データ', en: 'Genba Tsuzuri files' },
  },
  errors: {
    needsRoom: {
      ja: '端末の空き容量が足りません。あと{{size}}空けてから、もう一度お試しください。',
      en: 'The phone’s storage is too full. Free {{size}} and try again.',
    },
  },
} satisfies Messages;
