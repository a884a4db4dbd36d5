import type { SharedReport } from '@tsuzuri/contract';

export type Language = SharedReport['language'];

const en = {
  appName: 'Genba Tsuzuri',
  report: 'Work report',
  openLink: 'Open the link to read it.',
  privacy: 'Privacy policy',
  property: 'Property',
  address: 'Address',
  date: 'Work date',
  seal: 'Seal',
  text: 'Report',
  checks: 'Checks',
  confirmation: 'Customer confirmation',
  signature: 'Signature',
  signer: 'Name',
  signedAt: 'Signed',
  savePdf: 'Save PDF',
  photo: (number: number) => `Photo ${number}`,
  openUntil: (date: string) => `Available until ${date}`,
};

const ja: typeof en = {
  appName: '現場つづり',
  report: '作業報告書',
  openLink: 'リンクを開いてご覧ください。',
  privacy: 'プライバシーポリシー',
  property: '物件名',
  address: '所在地',
  date: '作業日',
  seal: '印影',
  text: '報告内容',
  checks: '点検項目',
  confirmation: 'お客様確認',
  signature: 'サイン',
  signer: 'お名前',
  signedAt: '確認日時',
  savePdf: 'PDFを保存',
  photo: (number) => `写真 ${number}`,
  openUntil: (date) => `閲覧期限 ${date}`,
};

export const WORDS = { ja, en };
