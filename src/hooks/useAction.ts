import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/services';
import { useShowError } from './useShowError';

/** Runs a use case for a screen. A failure is shown as a toast, and `run` then resolves to undefined. */
export function useAction<Args extends unknown[], Result>(
  action: (services: Services, ...args: Args) => Promise<Result>,
) {
  const services = useServices();
  const showError = useShowError();
  const [running, setRunning] = useState(0);

  function run(...args: Args): Promise<Result | undefined> {
    setRunning((count) => count + 1);
    return action(services, ...args)
      .catch((error: unknown) => void showError(error))
      .finally(() => setRunning((count) => count - 1));
  }
  return { run, busy: running > 0 };
}
