import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { editPhotos } from '@/services/photos/editPhotos';
import { rememberPhrase } from '@/services/phrases';
import type { Photo } from '@/types/photo';
import { describeError } from '@/utils/errors';
import { useLeaveGuard } from './useLeaveGuard';
import { useT } from './useT';

/**
 * Props for one field that saves as it is typed while the photo under it changes. What was typed is held
 * by photo, so that a slow or failed save never shows under another one.
 */
export function useCaption({ id, caption }: Photo) {
  const t = useT();
  const services = useServices();
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const unremembered = useRef('');
  useLeaveGuard(Object.values(errors).some(Boolean));

  useEffect(
    () => () => {
      // The caption itself is saved. Not having it offered again is no loss to tell of.
      rememberPhrase(services, 'caption', unremembered.current).catch(() => undefined);
      unremembered.current = '';
    },
    [services, id],
  );

  function onChangeText(text: string) {
    const report = (error?: string) =>
      setErrors((all) => (all[id] === error ? all : { ...all, [id]: error }));
    setTyped((all) => ({ ...all, [id]: text }));
    unremembered.current = text;
    editPhotos(services, [id], { caption: text }).then(
      () => report(),
      (failure: unknown) => report(describeError(t, failure)),
    );
  }
  return { value: typed[id] ?? caption, error: errors[id], onChangeText };
}
