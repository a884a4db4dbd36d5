import { useMemo, type ReactNode } from 'react';
import { ErrorState } from '@/components/common/ErrorState';
import { LocaleContext } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePreferences } from '@/hooks/usePreferences';
import { useProQuery } from '@/hooks/usePro';

/** Holds the screens back until the database is open and the language is known. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { phoneLanguage } = useServices();
  const { data, error, refetch } = usePreferences();
  const pro = useProQuery();
  const language = data?.language ?? phoneLanguage();
  const calendar = data?.calendar;
  const locale = useMemo(() => calendar && { language, calendar }, [language, calendar]);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!locale || pro.isPending) return null;
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
