import { COMMON_AREAS } from './areas';
import type { BuiltInTemplate } from './define';

export const inspection: BuiltInTemplate = {
  id: 'inspection',
  name: { ja: '点検', en: 'Inspection' },
  sections: [
    { key: 'overview', phase: 'none', label: { ja: '外観・全景', en: 'Overview' } },
    { key: 'inspected', phase: 'none', label: { ja: '点検箇所', en: 'Points inspected' }, holds: 'check' },
    { key: 'defects', phase: 'none', label: { ja: '不具合箇所', en: 'Defects' }, holds: 'issue' },
  ],
  checks: [
    {
      area: COMMON_AREAS.lobby,
      labels: [
        { ja: '扉・オートロックの作動', en: 'Door and entry lock' },
        { ja: '集合ポスト・掲示板', en: 'Mailboxes and notice board' },
      ],
    },
    {
      area: COMMON_AREAS.stairs,
      labels: [
        { ja: '共用灯の点灯', en: 'Lighting' },
        { ja: '手すり・床の破損', en: 'Handrails and floors' },
        { ja: '消火器の設置・期限', en: 'Fire extinguishers in date' },
        { ja: '避難経路の障害物', en: 'Escape routes clear' },
      ],
    },
    {
      area: COMMON_AREAS.exterior,
      labels: [
        { ja: '外壁のひび割れ・浮き', en: 'Cracks and loose tiles' },
        { ja: '防水層・ドレン・雨どい', en: 'Waterproofing and gutters' },
      ],
    },
    {
      area: COMMON_AREAS.plant,
      labels: [
        { ja: '給水ポンプの圧力・異音', en: 'Pump pressure and noise' },
        { ja: '配管・排水ますの漏れ・詰まり', en: 'Leaks and blockages' },
      ],
    },
    {
      area: COMMON_AREAS.grounds,
      labels: [
        { ja: 'ごみ置場', en: 'Refuse area' },
        { ja: '駐輪場・駐車場', en: 'Cycle and car parking' },
      ],
    },
  ],
  areas: Object.values(COMMON_AREAS),
  phrases: {
    caption: [
      { ja: '異常なし', en: 'No faults' },
      { ja: '球切れ', en: 'Lamp out' },
      { ja: 'ひび割れあり', en: 'Cracked' },
      { ja: 'さび・腐食あり', en: 'Corroded' },
      { ja: '放置物あり', en: 'Items left here' },
      { ja: '経過観察', en: 'To be watched' },
    ],
    sentence: [
      { ja: '定期点検を実施しました。', en: 'We carried out the routine inspection.' },
      { ja: '異常は見られませんでした。', en: 'No faults were found.' },
      { ja: '早めの修繕をおすすめします。', en: 'We recommend an early repair.' },
      { ja: '次回の点検で経過を確認します。', en: 'We will check again on the next visit.' },
    ],
  },
};
