import { listTemplates, type Template } from '@/services/templates/listTemplates';
import { useStored } from './useStored';

const NONE: Template[] = [];

/** The built-in templates in the app's language, then the user's own. Empty until they are read. */
export const useTemplates = () =>
  useStored(['templates'], ['templates', 'preferences'], listTemplates).data ?? NONE;
