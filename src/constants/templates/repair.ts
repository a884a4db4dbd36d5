import { ROOMS } from './areas';
import type { BuiltInTemplate } from './define';

export const repair: BuiltInTemplate = {
  id: 'repair',
  name: { ja: '修理', en: 'Repair' },
  sections: [
    { key: 'before-repair', phase: 'before', label: { ja: '修理前', en: 'Before repair' } },
    { key: 'during-repair', phase: 'during', label: { ja: '修理中', en: 'During repair' } },
    { key: 'after-repair', phase: 'after', label: { ja: '修理後', en: 'After repair' } },
    { key: 'parts', phase: 'none', label: { ja: '交換部品', en: 'Parts replaced' } },
  ],
  checks: [],
  areas: ROOMS,
  phrases: {
    caption: [
      { ja: '漏水箇所', en: 'Source of the leak' },
      { ja: 'パッキンの劣化', en: 'Worn washer' },
      { ja: '詰まり除去', en: 'Blockage cleared' },
      { ja: '型番・銘板', en: 'Model plate' },
      { ja: '新旧部品', en: 'Old and new parts' },
      { ja: '通水確認', en: 'Tested with water on' },
    ],
    sentence: [
      { ja: '原因は部品の経年劣化でした。', en: 'The cause was a part worn with age.' },
      { ja: '不良部品を交換しました。', en: 'We replaced the faulty part.' },
      { ja: '通水し、漏れがないことを確認しました。', en: 'We ran the water and found no leaks.' },
      {
        ja: '応急処置です。後日、本修理が必要です。',
        en: 'This is a temporary fix; a full repair is needed.',
      },
    ],
  },
};
