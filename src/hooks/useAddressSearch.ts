import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { findAddress, type AddressSearch } from '@/services/jobs/findAddress';
import { useAction } from './useAction';

/** "Use current location", and how it last went. A refusal from an earlier day shows without a tap. */
export function useAddressSearch() {
  const { locator } = useServices();
  const [outcome, setOutcome] = useState<AddressSearch['outcome']>();
  useEffect(() => {
    void locator.isDenied().then((denied) => denied && setOutcome('denied'));
  }, [locator]);

  const search = useAction(async (services) => {
    const result = await findAddress(services);
    setOutcome(result.outcome);
    return result;
  });
  return { ...search, outcome: search.busy ? undefined : outcome };
}
