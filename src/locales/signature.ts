import type { Messages } from './define';

export const signature = {
  title: { ja: 'サイン', en: 'Signature' },
  get: { ja: 'サインをもらう', en: 'Get signature' },
  signAgain: { ja: 'サインをもらい直す', en: 'Sign again' },
  absent: { ja: 'お客様不在', en: 'Customer absent' },
  absentHint: { ja: 'サインの代わりに報告書へ記載します', en: 'Printed in place of a signature' },
  imageOf: { ja: '{{name}}様のサイン', en: 'Signature of {{name}}' },
  changed: {
    ja: 'サインの後に内容が変わりました。もらい直すまで、報告書にその旨が記載されます。',
    en: 'The report was changed after signing, and says so until it’s signed again.',
  },
  textUpdated: { ja: '本文更新 {{date}}', en: 'Text updated {{date}}' },
  request: {
    ja: '内容をご確認のうえ、サインをお願いいたします。',
    en: 'Please confirm the work below and sign.',
  },
  summary: {
    property: { ja: '物件', en: 'Property' },
    date: { ja: '作業日', en: 'Date' },
    photos: { ja: '写真', en: 'Photos' },
    photoCount: { ja: '{{label}} {{count}}枚', en: '{{label}} {{count}}' },
    checks: { ja: '点検', en: 'Checks' },
  },
  signerName: { ja: 'お名前', en: 'Signer name' },
  pad: { ja: 'サイン欄', en: 'Signature pad' },
  padHint: { ja: '枠内に指でサイン', en: 'Sign with your finger' },
  clear: { ja: '書き直す', en: 'Clear' },
  saved: { ja: 'サインを保存しました', en: 'Signature saved' },
  remove: { ja: 'サインを削除', en: 'Delete signature' },
  removeQuestion: { ja: 'サインを削除しますか？', en: 'Delete the signature?' },
  removeWarning: {
    ja: '元に戻せません。必要なときはもらい直してください。',
    en: 'This can’t be undone. The customer would have to sign again.',
  },
  guard: {
    title: { ja: 'サイン済みの内容を変更しますか？', en: 'Change a signed report?' },
    message: {
      ja: '物件・作業日・写真・点検項目を変えると、サインをもらい直すまで、報告書に「サイン後に変更あり」と記載されます。',
      en: 'If the property, date, photos or checks change, the report says that it was changed after signing until it’s signed again.',
    },
    confirm: { ja: '変更する', en: 'Change anyway' },
  },
  errors: {
    noName: { ja: 'お名前を入力してください。', en: 'Enter the signer’s name.' },
    emptyPad: { ja: '枠内にサインをお願いします。', en: 'Please sign in the box.' },
  },
} satisfies Messages;
