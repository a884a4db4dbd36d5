import { COMMON_AREAS, ROOMS } from './areas';
import type { BuiltInTemplate } from './define';

export const cleaning: BuiltInTemplate = {
  id: 'cleaning',
  name: { ja: '清掃', en: 'Cleaning' },
  sections: [
    { key: 'before-cleaning', phase: 'before', label: { ja: '清掃前', en: 'Before cleaning' } },
    { key: 'during-cleaning', phase: 'during', label: { ja: '清掃中', en: 'During cleaning' } },
    { key: 'after-cleaning', phase: 'after', label: { ja: '清掃後', en: 'After cleaning' } },
  ],
  checks: [],
  areas: [...ROOMS, COMMON_AREAS.lobby, COMMON_AREAS.stairs],
  phrases: {
    caption: [
      { ja: '油汚れ', en: 'Grease' },
      { ja: '水あか', en: 'Limescale' },
      { ja: 'カビ', en: 'Mould' },
      { ja: '分解洗浄', en: 'Taken apart and washed' },
      { ja: '高圧洗浄', en: 'Pressure washed' },
      { ja: 'ワックス仕上げ', en: 'Waxed' },
    ],
    sentence: [
      { ja: 'ご依頼箇所の清掃が完了しました。', en: 'The requested cleaning is complete.' },
      { ja: '経年による変色は残っています。', en: 'Discolouring from age remains.' },
      { ja: '清掃後に設備の動作を確認しました。', en: 'We tested the fittings after cleaning.' },
      { ja: '定期的な清掃をおすすめします。', en: 'We recommend regular cleaning.' },
    ],
  },
};
