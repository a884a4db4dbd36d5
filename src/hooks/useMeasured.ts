import type { TableName } from '@/db/database';
import type { Services } from '@/services/services';
import { useStored } from './useStored';

/** Like `useStored`, for what also changes without a database write: each screen that opens measures again. */
export function useMeasured<Data>(
  name: string,
  tables: readonly TableName[],
  measure: (services: Services) => Promise<Data>,
) {
  return useStored([name], tables, measure, { staleTime: 0, gcTime: 0 });
}
