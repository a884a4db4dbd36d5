import type { Messages } from './define';

export const templates = {
  errors: {
    noSections: { ja: '区分は1つ以上必要です。', en: 'A job needs at least one section.' },
    unknown: { ja: 'テンプレート「{{id}}」が見つかりません。', en: 'There is no template “{{id}}”.' },
  },
} satisfies Messages;
