const JAPANESE = /[\u3040-\u30ff\u4e00-\u9fff]/;

/** Wraps the draft in set phrases, so that there is a change to look at and no fact differs. */
export const cannedPolish = (draft: string) =>
  JAPANESE.test(draft)
    ? `下記のとおり作業を実施いたしましたので、ご報告申し上げます。\n${draft.trim()}\nご確認のほど、よろしくお願いいたします。`
    : `We are pleased to report the following work.\n${draft.trim()}\nPlease let us know if you have any questions.`;
