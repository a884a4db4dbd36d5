import { loadEntitlement } from '@/services/purchases/entitlement';
import { useStored } from './useStored';

/** The cached balance, so that it shows offline too. */
export const useCredits = () => useStored(['entitlement'], ['entitlement'], loadEntitlement).data?.aiCredits;
