import type { Message } from '@/locales/define';
import type { Phase, PhraseKind } from '@/types/job';

export type Finding = 'issue' | 'check';

interface BuiltInSection {
  key: string;
  phase: Phase;
  label: Message;
  /** A photo that is taken from such a finding's form goes here. */
  holds?: Finding;
}

export interface BuiltInTemplate {
  id: string;
  name: Message;
  /** A job stores only a section's key, so no two templates may give one key different labels. */
  sections: BuiltInSection[];
  /** The usual checks, by area. A job takes a copy in the language of the day. */
  checks: { area: Message; labels: Message[] }[];
  areas: Message[];
  phrases: Record<PhraseKind, Message[]>;
}
