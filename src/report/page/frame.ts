import { BODY } from '@/constants/documents';
import type { Page } from '@/types/document';
import { shorten } from '../text/breakLines';
import { flushRight, styles } from '../text/styles';
import { beside, place, textBlock } from './block';

const FOOTER_TOP = BODY.height + 3;
const TITLE_WIDTH = BODY.width - 25;

/** Pages that share a title in their footer. A cover has none, and so no footer. */
export interface Chapter {
  title: string | null;
  pages: Page[];
}

/** Adds the title and "2 / 5" to each page, numbered through all the chapters. */
export function framePages(chapters: Chapter[]): Page[] {
  const total = chapters.reduce((sum, { pages }) => sum + pages.length, 0);
  const numberStyle = flushRight(styles.note);
  let number = 0;
  return chapters.flatMap(({ title, pages }) => {
    const name = textBlock(shorten(title ?? '', TITLE_WIDTH, styles.note), BODY.width, styles.note);
    return pages.map((page) => {
      number += 1;
      if (title === null) return page;
      const count = textBlock(`${number} / ${total}`, BODY.width, numberStyle);
      return [...page, ...place(beside(name, count), 0, FOOTER_TOP)];
    });
  });
}
