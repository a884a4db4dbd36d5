import { translator } from '@/locales';
import { useLocale } from './useLocale';

export const useT = () => translator(useLocale().language);
