import { useCallback } from 'react';
import { toast } from 'sonner-native';
import { describeError } from '@/utils/errors';
import { isCancelled } from '@/utils/tasks';
import { useT } from './useT';

/** For a toast that has to be read or answered, not just noticed. */
export const READING_TIME_MS = 8000;

export function useShowError() {
  const t = useT();
  return useCallback(
    (error: unknown) => {
      if (isCancelled(error)) return;
      const message = describeError(t, error);
      toast.error(message, { id: message, duration: READING_TIME_MS });
    },
    [t],
  );
}
