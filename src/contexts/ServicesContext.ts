import { createContext, use } from 'react';
import type { Views } from '@/services/ports/views';
import type { Services } from '@/services/services';

export const ServicesContext = createContext<{ services: Services; views: Views } | null>(null);

function useHandedIn() {
  const handedIn = use(ServicesContext);
  if (!handedIn) throw new Error('Screens must be rendered inside <Root>');
  return handedIn;
}

export const useServices = () => useHandedIn().services;
export const useViews = () => useHandedIn().views;
