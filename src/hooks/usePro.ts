import { hasPro } from '@/services/pro';
import { useStored } from './useStored';

/** The start-up gate waits for this read, so screens never see it loading. */
export const useProQuery = () => useStored(['pro'], ['entitlement'], hasPro);

export const usePro = () => useProQuery().data ?? false;
