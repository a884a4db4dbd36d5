import { createContext } from 'react';
import type { Locale } from '@/types/preferences';

/** Null until the stored preferences have been read, which a damaged database never allows. */
export const LocaleContext = createContext<Locale | null>(null);
