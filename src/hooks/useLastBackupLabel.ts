import { formatDateTime } from '@/utils/dates';
import { useLocale } from './useLocale';
import { usePreferences } from './usePreferences';
import { useT } from './useT';

export function useLastBackupLabel(): string {
  const t = useT();
  const locale = useLocale();
  const savedAt = usePreferences().data?.lastBackupAt;
  return savedAt ? t('backup.last', { date: formatDateTime(savedAt, locale) }) : t('backup.never');
}
