import { listPhrases, type OfferedPhrase } from '@/services/phrases';
import type { PhraseKind } from '@/types/job';
import { useStored } from './useStored';

const NONE: OfferedPhrase[] = [];

export const usePhrases = (jobId: string, kind: PhraseKind) =>
  useStored(['phrases', jobId, kind], ['phrases', 'jobs', 'preferences'], (services) =>
    listPhrases(services, jobId, kind),
  ).data ?? NONE;
