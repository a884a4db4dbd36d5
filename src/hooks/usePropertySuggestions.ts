import { suggestProperties } from '@/services/jobs/listJobs';
import { useStored } from './useStored';

export function usePropertySuggestions(typed: string) {
  const enabled = typed.trim() !== '';
  const { data } = useStored(
    ['properties', typed],
    ['jobs'],
    (services) => suggestProperties(services, typed),
    {
      keepPrevious: true,
      enabled,
    },
  );
  return (enabled && data) || [];
}
