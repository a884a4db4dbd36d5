import { useCallback } from 'react';
import { toast } from 'sonner-native';
import { describeError } from '@/utils/errors';
import { isCancelled } from '@/utils/tasks';
import { useT } from './useT';

const READING_TIME_MS = 7000;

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
