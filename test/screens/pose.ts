import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

declare global {
  interface Window {
    workUnderWay?: Set<unknown>;
  }
}

/** From now until the app restarts, `settle` also waits for its database, files and images. */
export const watchWork = (page: Page) =>
  page.evaluate(() => {
    const { database, files, images, fonts } = window.tsuzuri.services;
    const underWay = (window.workUnderWay = new Set());
    for (const service of [database, files.documents, files.cache, images, fonts]) {
      for (const [name, method] of Object.entries(service)) {
        Reflect.set(service, name, (...values: unknown[]) => {
          const work = method(...values);
          underWay.add(work);
          void Promise.allSettled([work]).then(() => underWay.delete(work));
          return work;
        });
      }
    }
  });

/** Resolves when nothing has been added or removed for a moment, and every picture is decoded. */
export const settle = (page: Page, quietMs: number) =>
  page.evaluate(async (milliseconds) => {
    let changed = true;
    const observer = new MutationObserver(() => (changed = true));
    observer.observe(document.body, { childList: true, subtree: true });
    while (changed || window.workUnderWay?.size) {
      changed = !!window.workUnderWay?.size;
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, milliseconds)));
    }
    observer.disconnect();
    const eager = [...document.images].map((image) => Object.assign(image, { loading: 'eager' }));
    await Promise.allSettled([document.fonts.ready, ...eager.map((image) => image.decode())]);
  }, quietMs);

/** How much taller the window must be for nothing in it to need scrolling. */
export const hiddenHeight = (page: Page) =>
  page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (view) => getComputedStyle(view).overflowY === 'auto',
    );
    return Math.max(
      ...[document.documentElement, ...scrollers].map((view) => view.scrollHeight - view.clientHeight),
    );
  });

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** Doubles all text as a phone's setting would. A browser has no such setting, and drops each text's own limit. */
export const enlargeText = (page: Page) =>
  page.evaluate(() => {
    function limitOf(fiber: Fiber | null): number {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber?.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      return maxFontSizeMultiplier ?? (fiber ? limitOf(fiber.return) : 2);
    }
    // The server's pages follow the browser's own text size.
    document.documentElement.style.fontSize = '200%';
    for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      const fiber = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const scale = Math.min(2, limitOf(fiber));
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') text.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  });
