import { loadPreferences } from '@/services/preferences';
import { useStored } from './useStored';

export const usePreferences = () => useStored(['preferences'], ['preferences'], loadPreferences);
