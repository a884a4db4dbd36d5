import type { Messages } from './define';

export const backup = {
  title: { ja: 'バックアップと復元', en: 'Backup and restore' },
  data: { ja: 'データ', en: 'Data' },
  fileName: { ja: '現場つづり_バックアップ', en: 'Genba Tsuzuri backup' },
  photosFileName: { ja: '写真', en: 'Photos' },
  noPhotos: { ja: '送れる写真がありません。', en: 'This job has no photos to send.' },
  jobs: { ja: '案件 {{count}}件', en: '{{count}} jobs', one: '1 job' },
  photos: { ja: '写真 {{count}}枚', en: '{{count}} photos', one: '1 photo' },
  others: { ja: 'その他 {{count}}件', en: '{{count}} other items', one: '1 other item' },
  separator: { ja: '・', en: ', ' },
  never: { ja: 'バックアップはまだありません', en: 'No backup yet' },
  last: { ja: '前回：{{date}}', en: 'Last backup: {{date}}' },
  reminder: {
    title: { ja: 'バックアップを保存しましょう', en: 'Time for a backup' },
    detail: { ja: '1か月以上、控えがありません', en: 'None for over a month' },
  },
  save: {
    title: { ja: 'バックアップ', en: 'Backup' },
    hint: {
      ja: '写真と報告書はこの端末にしかありません。ZIPファイルにまとめて、クラウドやパソコンに保存しておきましょう。',
      en: 'Your photos and reports exist only on this phone. Keep them as a ZIP file in a cloud drive or on a computer.',
    },
    private: {
      ja: '目隠し前の写真や位置情報も入ります。お客様には送らないでください。',
      en: 'It holds unmasked photos and locations, so don’t send it to customers.',
    },
    jobs: { ja: '案件', en: 'Jobs' },
    photos: { ja: '写真', en: 'Photos' },
    size: { ja: 'サイズ', en: 'Size' },
    start: { ja: 'バックアップを保存', en: 'Save a backup' },
    startOver: { ja: '最初からやり直す', en: 'Start over' },
    done: { ja: 'バックアップを保存しました。', en: 'Backup saved.' },
    unreadable: {
      ja: '次の写真{{count}}枚は、端末の中で見つからないか壊れています。以前のバックアップを復元すると直ることがあります。',
      en: '{{count}} photos are missing or damaged on this phone. Restoring an earlier backup may repair them.',
      one: '1 photo is missing or damaged on this phone. Restoring an earlier backup may repair it.',
    },
  },
  parts: {
    progress: {
      ja: '容量が大きいため、{{total}}個のファイルに分けます。{{saved}}個を保存済みです。',
      en: 'This is large, so it goes in {{total}} parts. {{saved}} saved so far.',
    },
    save: { ja: '{{number}}個目を保存（全{{total}}個）', en: 'Save part {{number}} of {{total}}' },
    writing: { ja: 'ZIPファイルを作成中', en: 'Making the ZIP file' },
    notSaved: {
      ja: 'まだ保存されていません。もう一度押して、保存先を選んでください。',
      en: 'It hasn’t been saved. Try again and choose where to keep it.',
    },
    question: { ja: '保存できましたか？', en: 'Was it saved?' },
    questionHint: {
      ja: '保存先でアップロードやコピーが終わったことを確かめてから答えてください。',
      en: 'Answer once the upload or copy has finished.',
    },
    yes: { ja: '保存できた', en: 'Yes, it’s saved' },
    no: { ja: 'まだ', en: 'Not yet' },
  },
  restore: {
    title: { ja: '復元', en: 'Restore' },
    hint: {
      ja: 'この端末にないものをバックアップから追加します。新しい記録が上書きされることはありません。',
      en: 'Adds what this phone lacks from a backup. Newer work is never replaced.',
    },
    choose: { ja: 'バックアップを選ぶ', en: 'Choose a backup' },
    checking: { ja: 'ファイルを確認中', en: 'Checking the backup' },
    madeAt: { ja: '{{date}} のバックアップ', en: 'Backup of {{date}}' },
    adds: { ja: '追加・更新：{{items}}', en: 'Adds or updates {{items}}' },
    addsNothing: { ja: '追加する案件や写真はありません', en: 'No jobs or photos to add' },
    bringBack: { ja: '削除したものも戻す', en: 'Bring back what I deleted' },
    otherParts: {
      ja: 'このバックアップは全{{total}}個です。{{numbers}}個目は選ばれていません。あとから続けて復元できます。',
      en: 'This backup has {{total}} parts. Not chosen: {{numbers}}. You can restore those separately.',
    },
    start: { ja: '復元する', en: 'Restore' },
    working: { ja: '復元中', en: 'Restoring' },
    done: { ja: '復元しました。', en: 'Backup restored.' },
    stopped: {
      ja: '途中で止まりました。もう一度復元すると、続きから進みます。',
      en: 'It stopped partway. Restore again to carry on from there.',
    },
  },
  rescue: {
    title: { ja: 'データを開けなかったときの退避データ', en: 'Files saved when your data wouldn’t open' },
    hint: {
      ja: '戻せるのは写真だけです。新しい案件に入り、撮影日時・説明・目隠しは付きません。バックアップもある場合は、先にそちらを復元してください。',
      en: 'Only the photos come back, into new jobs, without their times, captions or masks. If you also have a backup, restore that first.',
    },
    jobName: { ja: '退避データの写真', en: 'Rescued photos' },
  },
  refused: {
    foreign: {
      ja: '「{{file}}」は現場つづりのバックアップではありません。',
      en: '“{{file}}” isn’t a Genba Tsuzuri backup.',
    },
    cut: {
      ja: '「{{file}}」は途中で切れています。保存先からもう一度ダウンロードしてください。',
      en: '“{{file}}” is cut short. Download it again from where you keep it.',
    },
    altered: {
      ja: '「{{file}}」は壊れているか、書き換えられています（{{entry}}）。別の控えを選んでください。',
      en: '“{{file}}” is damaged or has been altered ({{entry}}). Choose another copy.',
    },
    newer: {
      ja: '「{{file}}」は新しいバージョンのアプリで作られています。アプリを更新してください。',
      en: '“{{file}}” was made by a newer version of the app. Please update the app.',
    },
    unsafePath: {
      ja: '「{{file}}」は、決められた場所の外を指しているため復元できません（{{entry}}）。',
      en: '“{{file}}” can’t be restored: it points outside its own folder ({{entry}}).',
    },
    oversized: {
      ja: '「{{file}}」は、記載より大きいデータを含むため復元できません（{{entry}}）。',
      en: '“{{file}}” can’t be restored: it unpacks to more than it states ({{entry}}).',
    },
    mixed: {
      ja: '「{{file}}」は別のバックアップのファイルです。1回分ずつ復元してください。',
      en: '“{{file}}” belongs to a different backup. Restore one backup at a time.',
    },
    unchanged: { ja: '{{reason}}データは変更していません。', en: '{{reason}} Nothing was changed.' },
  },
} satisfies Messages;
