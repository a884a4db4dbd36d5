import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/services';
import type { TaskOptions } from '@/types/task';
import { describeError } from '@/utils/errors';
import { useT } from './useT';

/**
 * Runs long work with progress and cancel; leaving the screen cancels it. When it fails or is cancelled,
 * `run` resolves to undefined, and `error` holds a failure's message for the screen to show.
 */
export function useTask<Args extends unknown[], Result>(
  work: (services: Services, task: Required<TaskOptions>, ...args: Args) => Promise<Result>,
) {
  const t = useT();
  const services = useServices();
  const current = useRef<AbortController>(null);
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const [error, setError] = useState<string | null>(null);
  useEffect(() => () => current.current?.abort(), []);

  function cancel() {
    current.current?.abort();
    setProgress(null);
  }

  function run(...args: Args): Promise<Result | undefined> {
    current.current?.abort();
    current.current = new AbortController();
    const { signal } = current.current;
    const onProgress = (done: number, total: number) => {
      if (!signal.aborted) setProgress({ done, total });
    };
    setError(null);
    onProgress(0, 0);
    return work(services, { signal, onProgress }, ...args)
      .then((result) => (signal.aborted ? undefined : result))
      .catch((failure: unknown) => void (signal.aborted || setError(describeError(t, failure))))
      .finally(() => signal.aborted || setProgress(null));
  }

  const { done, total } = progress ?? { done: 0, total: 0 };
  return { run, cancel, busy: progress !== null, done, total, fraction: total ? done / total : 0, error };
}
