import type { CheckResult, Priority } from '@/types/findings';
import type { Tone } from './theme';

export const MAX_ISSUE_CHARACTERS = 500;
export const MAX_SIGNER_CHARACTERS = 40;
export const MAX_CHECK_CHARACTERS = { area: 30, label: 60, reading: 30, note: 300 } as const;

/** As Japanese inspection sheets mark them. An unchecked item stays blank. */
export const RESULT_MARKS: Record<CheckResult, string> = {
  good: '○',
  watch: '△',
  repair: '×',
  notApplicable: '－',
  unchecked: '',
};

export const RESULT_TONES: Record<CheckResult, Tone> = {
  good: 'green',
  watch: 'amber',
  repair: 'red',
  notApplicable: 'slate',
  unchecked: 'slate',
};

export const PRIORITY_TONES: Record<Priority, Tone> = { high: 'red', medium: 'amber', low: 'steel' };

/** The results that an inspector can give. */
export const GIVEN_RESULTS = ['good', 'watch', 'repair', 'notApplicable'] as const satisfies CheckResult[];
