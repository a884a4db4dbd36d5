import { use, useMemo } from 'react';
import { LocaleContext } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Locale } from '@/types/preferences';

export function useLocale(): Locale {
  const stored = use(LocaleContext);
  const { phoneLanguage } = useServices();
  return useMemo(() => stored ?? { language: phoneLanguage(), calendar: 'western' }, [stored, phoneLanguage]);
}
