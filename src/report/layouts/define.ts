import type { Message } from '@/locales/define';
import type { Rect, Size } from '@/types/document';
import type { DocumentContext, JobContent } from '../jobContent';
import type { Block } from '../page/block';

/** A page in miniature, below its title: from 5 to 37 across, and from 10 to 54 down. */
export interface Miniature {
  /** An SVG path that stands for text and rules. */
  lines: string;
  photos?: Rect[];
  rings?: { cx: number; cy: number; r: number; stroke: string }[];
}

export interface LayoutDefinition {
  name: Message;
  /** Lower comes first in the picker. */
  position: number;
  picture: Miniature;
  needsPro: boolean;
  /** The largest that it prints a photo. The copy for this is made just after a capture. */
  photoSlot: Size;
  /** A link's page shows the checks only if its PDF does. */
  showsChecks: boolean;
  blocks(context: DocumentContext, content: JobContent): Block[];
}
