import { loadCompany } from '@/services/company';
import { useStored } from './useStored';

export const useCompany = () => useStored(['company'], ['company'], loadCompany);
