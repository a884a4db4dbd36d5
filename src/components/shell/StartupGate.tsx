import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';
import { DatabaseTrouble } from '@/components/storage/DatabaseTrouble';
import { LocaleContext } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePreferences } from '@/hooks/usePreferences';
import { useProQuery } from '@/hooks/usePro';

void preventAutoHideAsync();

/** Holds the screens back until the database is open and the language is known. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { phoneLanguage } = useServices();
  const { data, error, refetch } = usePreferences();
  const pro = useProQuery();
  const language = data?.language ?? phoneLanguage();
  const calendar = data?.calendar;
  const locale = useMemo(() => calendar && { language, calendar }, [language, calendar]);

  const settled = !!error || (!!locale && !pro.isPending);
  useEffect(() => {
    if (settled) hide();
  }, [settled]);

  if (error) return <DatabaseTrouble error={error} onRetry={() => Promise.all([refetch(), pro.refetch()])} />;
  if (!settled || !locale) return null;
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
