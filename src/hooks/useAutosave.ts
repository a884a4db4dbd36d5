import { useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/services';
import { describeError } from '@/utils/errors';
import { useT } from './useT';

/**
 * Props for a Field that saves as it is typed. Each keystroke is saved at once, or right after the save that
 * is under way. Saves coming back never rewrite the typing, but a change from elsewhere replaces it.
 */
export function useAutosave(stored: string, save: (services: Services, text: string) => Promise<unknown>) {
  const t = useT();
  const services = useServices();
  const [draft, setDraft] = useState({ text: stored, stored, echoes: [] as string[] });
  const [error, setError] = useState<string>();
  const saving = useRef(Promise.resolve());
  const newest = useRef<string>(null);

  if (stored !== draft.stored) {
    const echo = draft.echoes.indexOf(stored.trim());
    setDraft(
      echo < 0
        ? { text: stored, stored, echoes: [] }
        : { ...draft, stored, echoes: draft.echoes.slice(echo + 1) },
    );
  }

  function onChangeText(text: string) {
    setDraft((last) => ({ ...last, text, echoes: [...last.echoes, text.trim()] }));
    newest.current = text;
    saving.current = saving.current.then(async () => {
      if (newest.current !== text) return;
      await save(services, text).then(
        () => setError(undefined),
        (failure: unknown) => setError(describeError(t, failure)),
      );
    });
  }

  return {
    field: { value: draft.text, onChangeText, error },
    /** Resolves once all that was typed has been saved, or has failed to be. */
    flush: () => saving.current,
  };
}
