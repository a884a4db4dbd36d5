import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

export function useOnline() {
  const { network } = useServices();
  const [online, setOnline] = useState(true);
  useEffect(() => network.onChange(setOnline), [network]);
  return online;
}
