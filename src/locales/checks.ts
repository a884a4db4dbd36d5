import type { Messages } from './define';

export const checks = {
  title: { ja: '点検項目', en: 'Checks' },
  open: { ja: '点検を入力', en: 'Enter checks' },
  add: { ja: '項目を追加', en: 'Add check' },
  details: { ja: '測定値・備考・写真を入力します', en: 'Opens its reading, note and photo' },
  label: { ja: '項目名', en: 'Item' },
  labelExample: { ja: '例：給水ポンプの圧力', en: 'e.g. Water pump pressure' },
  area: { ja: '場所', en: 'Area' },
  noArea: { ja: '全般', en: 'General' },
  result: { ja: '判定', en: 'Result' },
  results: {
    good: { ja: '良好', en: 'Good' },
    watch: { ja: '要注意', en: 'Watch' },
    repair: { ja: '要修理', en: 'Repair' },
    notApplicable: { ja: '該当なし', en: 'Not applicable' },
    unchecked: { ja: '未点検', en: 'Unchecked' },
  },
  reading: { ja: '測定値', en: 'Reading' },
  readingExample: { ja: '例：0.25 MPa', en: 'e.g. 0.25 MPa' },
  note: { ja: '備考', en: 'Note' },
  progress: { ja: '点検済み {{done}} / {{total}}', en: '{{done}} of {{total}} checked' },
  markRest: { ja: '残りをすべて○にする', en: 'Mark the rest ○' },
  markedRest: { ja: '{{count}}項目を○にしました', en: 'Marked {{count}} checks ○', one: 'Marked 1 check ○' },
  raiseIssue: { ja: '指摘に登録', en: 'Open an issue' },
  issueRaised: { ja: '指摘に登録済み', en: 'Listed under Issues' },
  arrange: { ja: '並べ替え', en: 'Reorder' },
  moveUp: { ja: '{{name}}を上へ', en: 'Move {{name}} up' },
  moveDown: { ja: '{{name}}を下へ', en: 'Move {{name}} down' },
  empty: {
    title: { ja: '点検項目はまだありません', en: 'No checks yet' },
    hint: {
      ja: '点検する項目を追加すると、○△×をワンタップで記録できます。',
      en: 'Add what you inspect, then mark each ○ △ × with one tap.',
    },
  },
  remove: { ja: '項目を削除', en: 'Delete check' },
  removeQuestion: { ja: 'この項目を削除しますか？', en: 'Delete this check?' },
  removeWarning: { ja: '判定・測定値・備考も削除されます。', en: 'Its result, reading and note go with it.' },
  errors: {
    empty: { ja: '項目名を入力してください。', en: 'Name the item to check.' },
  },
} satisfies Messages;
