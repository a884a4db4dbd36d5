import { ROOMS } from './areas';
import type { BuiltInTemplate } from './define';

export const beforeAfter: BuiltInTemplate = {
  id: 'before-after',
  name: { ja: '作業前後', en: 'Before/after' },
  sections: [
    { key: 'before', phase: 'before', label: { ja: '作業前', en: 'Before' } },
    { key: 'after', phase: 'after', label: { ja: '作業後', en: 'After' } },
  ],
  checks: [],
  areas: ROOMS,
  phrases: {
    caption: [
      { ja: '全景', en: 'Overall view' },
      { ja: '既存の状態', en: 'As found' },
      { ja: '養生状況', en: 'Surfaces protected' },
      { ja: '撤去後', en: 'After removal' },
      { ja: '取付完了', en: 'Fitted' },
      { ja: '仕上がり', en: 'Finished work' },
    ],
    sentence: [
      { ja: 'ご依頼の作業が完了しました。', en: 'The requested work is complete.' },
      { ja: '仕上がりに問題がないことを確認しました。', en: 'We checked the finish and found no faults.' },
      { ja: '作業後に周辺を清掃しました。', en: 'We cleaned the area afterwards.' },
      { ja: '廃材は持ち帰り、処分しました。', en: 'We took all waste away.' },
    ],
  },
};
