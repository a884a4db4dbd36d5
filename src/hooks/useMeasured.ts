import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { TableName } from '@/db/database';
import type { Services } from '@/services/services';

/** Like `useStored`, for what also changes without a database write: each screen that opens measures again. */
export function useMeasured<Data>(
  name: string,
  tables: readonly TableName[],
  measure: (services: Services) => Promise<Data>,
) {
  const services = useServices();
  return useQuery({
    queryKey: [name],
    queryFn: () => measure(services),
    meta: { tables },
    staleTime: 0,
    gcTime: 0,
  });
}
