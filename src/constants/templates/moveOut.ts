import { AREAS, ROOMS } from './areas';
import type { BuiltInTemplate } from './define';

const tapsAndDrain = { ja: '水栓・排水', en: 'Taps and drain' };

export const moveOut: BuiltInTemplate = {
  id: 'move-out',
  name: { ja: '退去・原状回復', en: 'Move-out' },
  sections: [
    { key: 'at-move-out', phase: 'before', label: { ja: '退去時', en: 'At move-out' } },
    { key: 'restored', phase: 'after', label: { ja: '原状回復後', en: 'Restored' } },
    { key: 'damage', phase: 'none', label: { ja: '傷・破損', en: 'Damage' }, holds: 'issue' },
    { key: 'keys-and-meters', phase: 'none', label: { ja: '鍵・メーター', en: 'Keys and meters' } },
  ],
  checks: [
    {
      area: AREAS.entrance,
      labels: [
        { ja: '扉・錠・鍵の本数', en: 'Door, lock and keys' },
        { ja: 'インターホン', en: 'Intercom' },
      ],
    },
    { area: AREAS.kitchen, labels: [tapsAndDrain, { ja: 'コンロ・レンジフード', en: 'Hob and hood' }] },
    { area: AREAS.bathroom, labels: [tapsAndDrain, { ja: '浴槽・換気扇', en: 'Bath and fan' }] },
    { area: AREAS.washroom, labels: [{ ja: '洗面台・洗濯機パン', en: 'Basin and washer tray' }] },
    { area: AREAS.toilet, labels: [{ ja: '便器・タンク', en: 'Bowl and cistern' }] },
    {
      area: AREAS.livingRoom,
      labels: [
        { ja: '壁・天井のクロス', en: 'Walls and ceiling' },
        { ja: '床・建具', en: 'Floor and doors' },
        { ja: 'エアコン', en: 'Air conditioner' },
        { ja: '火災警報器', en: 'Smoke alarm' },
      ],
    },
    { area: AREAS.balcony, labels: [{ ja: 'サッシ・網戸', en: 'Windows and screens' }] },
  ],
  areas: ROOMS,
  phrases: {
    caption: [
      { ja: 'クロスの汚れ', en: 'Stained wallpaper' },
      { ja: '床の傷', en: 'Scratched floor' },
      { ja: '残置物あり', en: 'Belongings left' },
      { ja: '経年劣化', en: 'Wear from age' },
      { ja: '清掃済み', en: 'Cleaned' },
      { ja: '張替え済み', en: 'Resurfaced' },
    ],
    sentence: [
      { ja: '退去後の全室清掃が完了しました。', en: 'Every room has been cleaned.' },
      { ja: '残置物はありませんでした。', en: 'Nothing was left behind.' },
      { ja: '補修が必要な箇所は別途お見積りします。', en: 'We will quote for repairs separately.' },
      { ja: '施錠とブレーカーの遮断を確認しました。', en: 'We locked up and turned the power off.' },
    ],
  },
};
