import type { Messages } from './define';

export const photos = {
  name: { ja: '{{section}} {{number}}枚目', en: '{{section}}, photo {{number}}' },
  count: { ja: '{{count}}枚', en: '{{count}} photos', one: '1 photo' },
  leftOut: { ja: '載せない', en: 'Left out' },
  caption: { ja: '説明', en: 'Caption' },
  captionExample: { ja: '例：排水トラップから水漏れ', en: 'e.g. Leak at the waste trap' },
  area: { ja: '場所', en: 'Area' },
  section: { ja: '区分', en: 'Section' },
  rotate: { ja: '回転', en: 'Rotate' },
  list: {
    select: { ja: '写真を整理', en: 'Organise' },
    captions: { ja: '説明を入力', en: 'Captions' },
    none: { ja: '未撮影', en: 'No photos yet' },
    shootFor: { ja: '{{section}}を撮影', en: 'Take photos for {{section}}' },
    importTo: { ja: '{{section}}に写真を取り込む', en: 'Import pictures to {{section}}' },
    matchAfters: {
      ja: '同じ構図で撮影（残り{{count}}枚）',
      en: 'Take {{count}} after photos',
      one: 'Take 1 after photo',
    },
    showAll: { ja: '{{count}}枚すべて表示', en: 'Show all {{count}} photos' },
    pairNumber: { ja: 'ペア{{number}}', en: 'Pair {{number}}' },
  },
  importing: {
    progress: { ja: '取り込み中 {{number}} / {{total}}', en: 'Importing {{number}} of {{total}}' },
    done: { ja: '{{count}}枚取り込みました', en: '{{count}} pictures imported', one: '1 picture imported' },
    refused: {
      ja: '写真として読み込めませんでした：{{names}}',
      en: 'These couldn’t be read as pictures: {{names}}',
      one: 'This couldn’t be read as a picture: {{names}}',
    },
  },
  selecting: {
    title: { ja: '写真を整理', en: 'Organise photos' },
    hint: { ja: '写真をタップして選びます', en: 'Tap photos to select them' },
    captionTitle: { ja: '{{count}}枚に説明を付ける', en: 'Caption {{count}} photos', one: 'Caption 1 photo' },
    replacesCaptions: {
      ja: '選んだ写真の今の説明は、すべて置き換わります。',
      en: 'This replaces the captions that these photos have now.',
    },
    count: { ja: '{{count}}枚を選択中', en: '{{count}} selected' },
    all: { ja: 'すべて選択', en: 'Select all' },
    none: { ja: '選択を解除', en: 'Clear' },
    allIn: { ja: '{{section}}をすべて選択', en: 'Select all in {{section}}' },
    noneIn: { ja: '{{section}}の選択を解除', en: 'Clear {{section}}' },
    move: { ja: '移動', en: 'Move' },
    moveTitle: { ja: '移動先の区分', en: 'Move to section' },
    earlier: { ja: '前へ', en: 'Earlier' },
    later: { ja: '後ろへ', en: 'Later' },
    pair: { ja: 'ペア', en: 'Pair' },
    leaveOut: { ja: '載せない', en: 'Leave out' },
    include: { ja: '載せる', en: 'Include' },
  },
  areas: {
    none: { ja: '場所なし', en: 'No area' },
    other: { ja: 'ほかの場所', en: 'Another area' },
    example: { ja: '例：2階 洋室', en: 'e.g. Upstairs bedroom' },
    use: { ja: '決定', en: 'Use' },
  },
  nextCaption: { ja: '次へ', en: 'Next' },
  nothing: {
    title: { ja: '写真がありません', en: 'No photo to show' },
    hint: {
      ja: '案件の画面から撮影や取り込みができます。',
      en: 'Take or import photos from the job’s screen.',
    },
    leave: { ja: '案件に戻る', en: 'Return to the job' },
  },
  detail: {
    title: { ja: '写真', en: 'Photo' },
    position: { ja: '写真 {{number}} / {{total}}', en: 'Photo {{number}} of {{total}}' },
    previous: { ja: '前の写真', en: 'Previous photo' },
    next: { ja: '次の写真', en: 'Next photo' },
    noTime: { ja: '撮影日時なし', en: 'No capture time' },
    leaveOut: { ja: '報告書に載せない', en: 'Leave out of the report' },
    leaveOutDetail: { ja: '写真は端末に残ります。', en: 'The photo stays on this phone.' },
    partner: {
      before: { ja: 'ペアにする作業前の写真', en: 'Its before photo' },
      after: { ja: 'ペアにする作業後の写真', en: 'Its after photo' },
    },
    pairHint: { ja: 'ペアは報告書で左右に並びます。', en: 'A pair prints side by side.' },
    noPair: { ja: 'ペアなし', en: 'No pair' },
  },
  deleting: {
    title: {
      ja: '写真{{count}}枚を削除しますか？',
      en: 'Delete {{count}} photos?',
      one: 'Delete this photo?',
    },
    message: {
      ja: '削除すると元に戻せません。残したまま報告書から外すには「載せない」を使ってください。',
      en: 'This can’t be undone. To keep a photo but not send it, leave it out of the report instead.',
    },
  },
  markup: {
    title: { ja: '書き込み', en: 'Markup' },
    canvas: { ja: '書き込む写真', en: 'Photo to draw on' },
    tool: { ja: 'ツール', en: 'Tool' },
    undo: { ja: '元に戻す', en: 'Undo' },
    remove: { ja: 'この書き込みを消す', en: 'Remove this mark' },
    tools: {
      circle: { ja: '丸', en: 'Circle' },
      arrow: { ja: '矢印', en: 'Arrow' },
      freehand: { ja: '手書き', en: 'Pen' },
      mask: { ja: '目隠し', en: 'Mask' },
      adjust: { ja: '調整', en: 'Adjust' },
    },
    hints: {
      circle: { ja: '囲みたい所を斜めになぞります。', en: 'Drag across what you want to circle.' },
      arrow: { ja: '指したい所に向かってなぞります。', en: 'Drag towards what you want to point at.' },
      freehand: { ja: '指で自由に書けます。', en: 'Draw freehand with your finger.' },
      mask: {
        ja: '顔や表札を斜めになぞります。\n隠した部分は相手に届きません。',
        en: 'Drag across a face or name plate. What it covers is never sent.',
      },
      adjust: {
        ja: '書き込みに触れて、動かしたり消したりできます。',
        en: 'Touch a mark to move, resize or remove it.',
      },
    },
  },
  chooser: {
    label: { ja: '写真', en: 'Photo' },
    none: { ja: '写真なし', en: 'No photo' },
    take: { ja: '写真を撮る', en: 'Take a photo' },
  },
  damaged: {
    short: { ja: '破損・消失', en: 'Missing or damaged' },
    title: { ja: 'この写真は見つからないか、壊れています', en: 'This photo is missing or damaged' },
    hint: {
      ja: '報告書には載りません。バックアップがあれば、復元すると戻ります。',
      en: 'Reports go out without it. Restoring a backup that holds it brings it back.',
    },
  },
  errors: {
    emptyFile: {
      ja: '写真のファイルが空だったため、保存できませんでした。もう一度お試しください。',
      en: 'The photo’s file was empty, so it wasn’t saved. Please try again.',
    },
    gone: { ja: 'この写真は削除されています。', en: 'This photo has been deleted.' },
    notAPair: {
      ja: 'ペアにできるのは、作業前と作業後の写真1枚ずつです。',
      en: 'A pair is one before photo and one after photo.',
    },
    notAPicture: {
      ja: 'このファイルは写真として読み込めません。',
      en: 'This file can’t be read as a picture.',
    },
    sectionGone: { ja: 'この区分は案件にありません。', en: 'The job no longer has that section.' },
    unreadable: {
      ja: '写真のファイルが見つからないか、壊れています。',
      en: 'A photo’s file is missing or damaged.',
    },
  },
} satisfies Messages;
