import { ExpoRoot } from 'expo-router';
import { useMemo } from 'react';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Views } from '@/services/ports/views';
import type { Services } from '@/services/services';

const routes = require.context('./app');

/** The whole app, running on whatever an entry hands in. */
export function Root({ services, views }: { services: Services; views: Views }) {
  const handedIn = useMemo(() => ({ services, views }), [services, views]);
  return (
    <ServicesContext value={handedIn}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
