import type { Messages } from './define';

export const camera = {
  title: { ja: 'カメラ', en: 'Camera' },
  shutter: { ja: 'シャッター', en: 'Shutter' },
  oneShotFor: { ja: '「{{section}}」に追加', en: 'Add to {{section}}' },
  flash: { ja: 'フラッシュ', en: 'Flash' },
  torch: { ja: 'ライト', en: 'Torch' },
  zoomIn: { ja: '拡大', en: 'Zoom in' },
  zoomOut: { ja: '縮小', en: 'Zoom out' },
  area: { ja: '場所：{{area}}', en: 'Area: {{area}}' },
  saving: { ja: '保存中', en: 'Saving' },
  lastShot: { ja: '直前の写真', en: 'Last photo' },
  rotateLast: { ja: '直前の写真を90°回転', en: 'Rotate last photo 90°' },
  matching: {
    remaining: { ja: '残り{{count}}枚', en: '{{count}} to go' },
    retake: { ja: '撮り直し', en: 'Retake' },
    hint: { ja: '重ねて撮影', en: 'Line up and shoot' },
    complete: { ja: 'すべてペアになりました', en: 'Every before has its after' },
    pause: { ja: 'ペアにせず撮影する', en: 'Shoot without a pair' },
    paused: { ja: 'ペアにせず撮影中', en: 'Shooting without a pair' },
    tapToChoose: { ja: 'タップして写真を選ぶ', en: 'Tap to choose a photo' },
    choose: { ja: '合わせる写真', en: 'Photo to match' },
    skip: { ja: 'とばす', en: 'Skip' },
    ghost: { ja: '透かし {{percent}}%', en: 'Ghost {{percent}}%' },
    turnGhost: { ja: '透かしの向きを変える', en: 'Turn the ghost round' },
  },
  denied: {
    title: { ja: 'カメラの許可が必要です', en: 'Camera access is turned off' },
    hint: {
      ja: '現場の写真を撮るには、端末の設定でカメラを許可してください。写真はこのアプリの中だけに保存されます。',
      en: 'To photograph the site, allow the camera in your phone’s settings. Photos are kept inside this app only.',
    },
    openSettings: { ja: '設定を開く', en: 'Open settings' },
  },
  unavailable: {
    title: { ja: 'カメラを起動できません', en: 'The camera won’t start' },
    hint: {
      ja: 'ほかのアプリがカメラを使っている場合は、閉じてからもう一度お試しください。',
      en: 'If another app is using the camera, close it and try again.',
    },
  },
  importInstead: { ja: '写真を取り込む', en: 'Import pictures' },
  errors: {
    failed: {
      ja: '撮影できませんでした。もう一度お試しください。',
      en: 'The camera didn’t take that photo. Please try again.',
    },
    heldForSpace: {
      ja: '空き容量が足りないため、写真を一時保管しています。空きを作ってカメラを開き直すと、案件に入ります。',
      en: 'The phone’s storage is full, so the photo is on hold. Free some space and reopen the camera to add it.',
    },
    notStored: {
      ja: '撮った写真を読み込めませんでした。もう一度撮影してください。',
      en: 'That photo couldn’t be read. Please take it again.',
    },
    noSettings: {
      ja: '設定を開けませんでした。端末の設定からカメラを許可してください。',
      en: 'Settings couldn’t be opened. Please allow the camera from your phone’s settings.',
    },
  },
} satisfies Messages;
