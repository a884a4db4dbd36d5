import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { TableName } from '@/db/database';
import type { Services } from '@/services/services';

interface ReadOptions {
  keepPrevious?: boolean;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
}

/**
 * Reads stored data, and again after any write to one of `tables`. The key names all that `load` depends on.
 * With `keepPrevious`, the last key's data stays on screen while a new key loads.
 */
export function useStored<Data>(
  key: QueryKey,
  tables: readonly TableName[],
  load: (services: Services) => Promise<Data>,
  { keepPrevious, ...options }: ReadOptions = {},
) {
  const services = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => load(services),
    meta: { tables },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}
