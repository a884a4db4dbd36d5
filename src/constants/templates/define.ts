import type { Message } from '@/locales/define';
import type { Phase, PhraseKind } from '@/types/job';

export interface BuiltInTemplate {
  id: string;
  name: Message;
  /** A job stores only a section's key, so no two templates may give one key different labels. */
  sections: { key: string; phase: Phase; label: Message }[];
  /** The usual checks, by area. A job takes a copy in the language of the day. */
  checks: { area: Message; labels: Message[] }[];
  areas: Message[];
  phrases: Record<PhraseKind, Message[]>;
}
