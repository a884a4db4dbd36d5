import type { Layout } from '@/types/job';
import * as layouts from './list';

declare module '@/types/job' {
  interface Registered {
    layout: keyof typeof layouts;
  }
}

export { layouts };

/** In the picker's order. */
export const LAYOUTS = (Object.keys(layouts) as Layout[]).sort(
  (a, b) => layouts[a].position - layouts[b].position,
);

/** A saved choice of a Pro layout takes effect only with Pro. */
export const layoutInForce = (saved: Layout, pro: boolean): Layout =>
  pro || !layouts[saved].needsPro ? saved : 'report';
