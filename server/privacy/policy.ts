import { SHARE_LIFETIME_DAYS as DAYS } from '@tsuzuri/contract';
import type { Language } from '../page/words';
import type { Settings } from '../settings';

type Wording = Record<Language, string>;

interface Section {
  heading: Wording;
  paragraphs: Wording[];
}

export const REVISED: Wording = { ja: '最終改定日 2027年1月8日', en: 'Last revised 8 January 2027' };

/** What the app and this server do with data. Change it, and its date, with them. */
export const policyOf = ({ OPERATOR_NAME, OPERATOR_CONTACT, POLISH_PROVIDER }: Settings): Section[] => [
  {
    heading: { ja: '端末に保存される情報', en: 'What stays on your phone' },
    paragraphs: [
      {
        ja: '案件、写真、撮影位置、サイン、取引先、事業者情報は、アプリの中に保存されます。アカウント登録はなく、広告、利用状況の解析、トラッキングも行いません。サーバーに送るのは以下の情報だけで、それぞれの機能の提供にのみ利用します。',
        en: 'Jobs, photos and where they were taken, signatures, clients and your company details are stored inside the app. There is no account, advertising, analytics or tracking. Our server gets only the data below, and uses it only to provide that feature.',
      },
      {
        ja: 'カメラは写真の撮影に、位置情報は住所の入力と撮影位置の記録に、アプリの使用中だけ利用します。ご自身で作成したバックアップや、iCloudなど端末のバックアップが、運営者に届くことはありません。',
        en: 'While it is open, the app uses the camera to take photos, and your location to fill in an address and note where a photo was taken. Backups that you make, and your phone’s own, such as iCloud’s, never reach us.',
      },
    ],
  },
  {
    heading: { ja: '共有リンク', en: 'Share links' },
    paragraphs: [
      {
        ja: 'リンクを作成すると、報告書の内容（本文、物件名、住所、宛名、事業者名、写真、点検結果、印影、サインとお名前、PDF）をサーバーに保存します。リンクを知っている人は誰でも閲覧できます。写真の位置情報や、報告書から外した写真は含まれません。',
        en: 'Creating a link stores the report on our server: its text, property, address, addressee, business name, photos, checks, seal, signature with the signer’s name, and PDF. Anyone who has the link can open it. It holds no photo coordinates and no photo that you left out.',
      },
      {
        ja: `リンクを無効にしたとき、または作成から${DAYS}日後に削除します。相手が保存したPDFや写真は削除できません。`,
        en: `It is deleted when you revoke the link, or ${DAYS} days after it was made. Copies that a recipient has saved are beyond our reach.`,
      },
    ],
  },
  {
    heading: { ja: 'AI清書', en: 'AI polish' },
    paragraphs: [
      {
        ja: `「AI清書」を押すと、報告書の本文だけを、サーバーを通じて${POLISH_PROVIDER ?? '運営者またはその委託先'}が運用するAI（言語モデル）に送ります。写真は送りません。`,
        en: `When you tap “AI polish”, the report’s text alone is sent, through our server, to an AI language model run by ${POLISH_PROVIDER ?? 'us or our contractor'}. Photos are never sent.`,
      },
      {
        ja: '通信が途切れてもクレジットを二重に消費しないよう、サーバーは清書の結果を1日だけ保存します。下書きは保存せず、照合用のハッシュ値だけを残します。',
        en: 'So that a dropped connection never costs a second credit, our server keeps the result for one day. Of the draft it keeps only a hash, to recognise it by.',
      },
    ],
  },
  {
    heading: { ja: '現在地からの住所入力', en: 'Addresses from your location' },
    paragraphs: [
      {
        ja: '現在地から住所を入力するとき、住所を調べるために緯度と経度をサーバーに送ります。サーバーには保存せず、地図事業者にも渡しません。',
        en: 'Filling in an address from your location sends your coordinates to our server to look it up. They are not stored there, and no map provider sees them.',
      },
    ],
  },
  {
    heading: { ja: '購入', en: 'Purchases' },
    paragraphs: [
      {
        ja: 'お支払いは App Store または Google Play が処理し、お名前やカード情報が運営者に届くことはありません。サーバーはストアのレシートを受け取り、Apple または Google の仕組みで検証します。',
        en: 'The App Store or Google Play takes the payment, and we never see your name or card. Our server gets the store’s receipt, and verifies it with Apple or Google.',
      },
      {
        ja: '再インストール後の復元と返金への対応のため、ストアが発行する購入・購入者の識別子、クレジットの購入・利用履歴、Proの有無を、サービスの提供中は保存します。',
        en: 'To restore purchases after a reinstall and to handle refunds, we keep the store’s identifiers for the purchase and purchaser, the history of credits bought and used, and whether you have Pro, for as long as the service runs.',
      },
    ],
  },
  {
    heading: { ja: '識別子とログ', en: 'Identifiers and logs' },
    paragraphs: [
      {
        ja: 'インストールごとにランダムな識別子を発行し、サービスの提供中は保存します。アプリは上記の通信にこの識別子を添えるほか、起動時などにもこれを送り、クレジットの残高とProの有無を確認します。',
        en: 'Each install gets a random identifier, which we keep for as long as the service runs. The app sends it with the requests above, and when it opens or reconnects, to check your credits and Pro.',
      },
      {
        ja: 'IPアドレスは過剰なアクセスを防ぐためにメモリ上で扱うだけで、保存しません。サーバーのログに、リンクや報告書の内容は残りません。共有ページはCookieを使いません。',
        en: 'The server holds IP addresses in memory to limit excessive requests, and does not store them. Its log holds no link and nothing of a report. Shared pages set no cookies.',
      },
    ],
  },
  {
    heading: { ja: '第三者提供と安全管理', en: 'Third parties and security' },
    paragraphs: [
      {
        ja: '情報を販売することはなく、上記の場合と法令に基づく場合を除き、第三者に提供しません。サーバーや言語モデルの運用を委託するときは、委託先に本ポリシーと同等の保護を求めます。',
        en: 'We sell no data, and pass none on except as described above or as the law requires. Any company that runs our server or language model must protect it as well as this policy does.',
      },
      {
        ja: '通信はHTTPSで暗号化します。リンクとインストールの鍵は、ハッシュ値だけを保存します。',
        en: 'Data travels encrypted, over HTTPS. The keys of links and installs are stored only as hashes.',
      },
    ],
  },
  {
    heading: { ja: '同意の撤回と削除', en: 'Withdrawing consent and deleting data' },
    paragraphs: [
      {
        ja: 'カメラと位置情報の許可は、端末の設定でいつでも取り消せます。案件を削除すると、そのリンクも無効になります。アプリを削除すると端末内の情報は消えますが、リンクは期限まで残るため、先に無効にしてください。',
        en: 'You can withdraw the camera and location permissions in your phone’s settings at any time. Deleting a job revokes its links. Deleting the app removes its data from the phone but leaves links open until they expire, so revoke them first.',
      },
      {
        ja: '報告書を受け取った方が公開の停止を希望される場合は、報告書の担当者にご依頼いただくか、リンクを添えて下記までご連絡ください。',
        en: 'If you received a report and want it taken down, ask its sender, or send us its link.',
      },
    ],
  },
  {
    heading: { ja: '運営者・お問い合わせ', en: 'Who we are' },
    paragraphs: [
      {
        ja: '本ポリシーの変更は、このページでお知らせします。情報の開示・訂正・削除のご依頼やご質問は、こちらへご連絡ください。',
        en: 'Changes to this policy appear on this page. To ask a question, or to have your data disclosed, corrected or deleted, contact:',
      },
      { ja: `${OPERATOR_NAME}\n${OPERATOR_CONTACT}`, en: `${OPERATOR_NAME}\n${OPERATOR_CONTACT}` },
    ],
  },
];
