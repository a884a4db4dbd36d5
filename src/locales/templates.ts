import type { Messages } from './define';

export const templates = {
  label: { ja: 'テンプレート', en: 'Template' },
  checkCount: { ja: '点検項目 {{count}}件', en: '{{count}} checks', one: '1 check' },
  own: {
    save: { ja: 'テンプレートとして保存', en: 'Save as template' },
    saveHint: { ja: 'この区分と点検項目を次回も使えます', en: 'Use these sections and checks again' },
    name: { ja: 'テンプレート名', en: 'Template name' },
    nameExample: { ja: '例：貯水槽点検', en: 'e.g. Water tank inspection' },
    saved: { ja: 'テンプレート「{{name}}」を保存しました', en: 'Saved the template “{{name}}”' },
    replaceTitle: { ja: '「{{name}}」を上書きしますか？', en: 'Replace “{{name}}”?' },
    replace: { ja: '上書きする', en: 'Replace' },
    delete: { ja: 'このテンプレートを削除', en: 'Delete this template' },
    deleteTitle: { ja: '「{{name}}」を削除しますか？', en: 'Delete “{{name}}”?' },
    jobsKeep: { ja: '作成済みの案件は変わりません。', en: 'Jobs already made from it stay as they are.' },
  },
  sections: {
    edit: { ja: '区分を編集', en: 'Edit sections' },
    editHint: { ja: '追加・名前の変更・並べ替え', en: 'Add, rename and reorder' },
    numbered: { ja: '区分{{number}}', en: 'Section {{number}}' },
    name: { ja: '区分{{number}}の名前', en: 'Name of section {{number}}' },
    nameExample: { ja: '例：屋上', en: 'e.g. Roof' },
    add: { ja: '区分を追加', en: 'Add section' },
    moveUp: { ja: '区分{{number}}を上へ', en: 'Move section {{number}} up' },
    moveDown: { ja: '区分{{number}}を下へ', en: 'Move section {{number}} down' },
    remove: { ja: '区分{{number}}を削除', en: 'Remove section {{number}}' },
    phase: { ja: '区分{{number}}を撮るタイミング', en: 'When section {{number}} is shot' },
    help: {
      ja: '「前」と「後」の写真はペアにして並べられます。区分を削除しても、写真は別の区分に残ります。',
      en: 'Before and After photos can be paired. Removing a section moves its photos to another.',
    },
  },
  phases: {
    before: { ja: '前', en: 'Before' },
    during: { ja: '中', en: 'During' },
    after: { ja: '後', en: 'After' },
    none: { ja: 'その他', en: 'Other' },
  },
  phrases: {
    title: { ja: '定型文', en: 'Phrases' },
    new: { ja: '新しい定型文', en: 'New phrase' },
    add: { ja: '定型文を登録', en: 'Add phrase' },
    save: { ja: '「{{text}}」を登録', en: 'Keep “{{text}}”' },
    forget: { ja: '「{{text}}」を削除', en: 'Remove “{{text}}”' },
    sources: {
      saved: { ja: '登録済み', en: 'Saved' },
      recent: { ja: '最近使った文', en: 'Recent' },
      template: { ja: 'テンプレートの文例', en: 'From the template' },
    },
  },
  errors: {
    noSections: { ja: '区分は1つ以上必要です。', en: 'A job needs at least one section.' },
    sectionEmpty: { ja: '区分の名前を入力してください。', en: 'Enter a name for this section.' },
    sectionTwice: { ja: '同じ名前の区分があります。', en: 'Another section has this name.' },
    nameEmpty: { ja: 'テンプレート名を入力してください。', en: 'Enter a name for the template.' },
    nameBuiltIn: {
      ja: '標準のテンプレートと同じ名前です。別の名前にしてください。',
      en: 'A built-in template has this name. Choose another.',
    },
    phraseEmpty: { ja: '登録する文を入力してください。', en: 'Enter the phrase to add.' },
    unknown: { ja: 'テンプレート「{{id}}」が見つかりません。', en: 'There is no template “{{id}}”.' },
  },
} satisfies Messages;
