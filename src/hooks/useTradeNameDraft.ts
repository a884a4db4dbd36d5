import { useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { saveTradeName } from '@/services/company';
import { describeError } from '@/utils/errors';
import { useT } from './useT';

/** Props for the trade name's field, which redraws the seal with each keystroke that makes a valid name. */
export function useTradeNameDraft(stored: string) {
  const t = useT();
  const services = useServices();
  const [draft, setDraft] = useState<{ typed: string; nameBefore: string } | null>(null);
  const [refusal, setRefusal] = useState<unknown>();
  const lastSave = useRef(Promise.resolve(true));

  function onChangeText(typed: string) {
    const nameBefore = draft?.nameBefore ?? stored;
    setDraft({ typed, nameBefore });
    lastSave.current = saveTradeName(services, typed, nameBefore)
      .catch((error: unknown) => error)
      .then((error) => {
        setRefusal(error);
        return !error;
      });
  }

  async function onBlur() {
    const save = lastSave.current;
    if ((await save) && save === lastSave.current) setDraft(null);
  }

  return {
    value: draft?.typed ?? stored,
    onChangeText,
    onBlur,
    error: refusal ? describeError(t, refusal) : undefined,
  };
}
