import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { catchUpWithServer, recover } from '@/services/startUp';
import { useShowError } from './useShowError';

/** Recovers once at start-up, and catches up with the server whenever it may have come within reach. */
export function useBackgroundWork() {
  const services = useServices();
  const showError = useEffectEvent(useShowError());

  useEffect(() => {
    const catchUp = () => void catchUpWithServer(services);
    recover(services).catch((error: unknown) => showError(error));
    const stopWatchingNetwork = services.network.onChange((online) => online && catchUp());
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    return () => {
      stopWatchingNetwork();
      foreground.remove();
    };
  }, [services]);
}
