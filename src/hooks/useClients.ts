import { listClients } from '@/services/clients';
import { useStored } from './useStored';

export const useClients = () => useStored(['clients'], ['clients'], listClients);
