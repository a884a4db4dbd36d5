import { useMutation, useMutationState } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { needsCredits, requestPolish } from '@/services/polish/requestPolish';
import { loadPolish } from '@/services/polish/storedPolish';
import { useAction } from './useAction';
import { useStored } from './useStored';

const mutationKey = (jobId: string) => ['polish', jobId];

export const useStoredPolish = (jobId: string) =>
  useStored(['polish', jobId], ['pendingWork'], (services) => loadPolish(services, jobId));

/** A mutation, since the request outlives the screen that started it and another screen shows its state. */
function useStartPolish(jobId: string) {
  const services = useServices();
  const { mutate } = useMutation({
    mutationKey: mutationKey(jobId),
    mutationFn: () => requestPolish(services, jobId),
    networkMode: 'always',
  });
  return () => mutate();
}

/** Only a tap spends a credit: opening the AI Polish screen by its address starts nothing. */
export function useOpenPolish(jobId: string, beforeOpen: () => unknown) {
  const router = useRouter();
  const start = useStartPolish(jobId);
  return useAction(async (services) => {
    await beforeOpen();
    if (await needsCredits(services, jobId)) return router.push('/store');
    start();
    router.push(`/job/${jobId}/polish`);
  });
}

/** The job's latest request. If it ends for want of a credit, the Credit Store takes this screen's place. */
export function usePolishRequest(jobId: string) {
  const router = useRouter();
  const start = useStartPolish(jobId);
  const latest = useMutationState({ filters: { mutationKey: mutationKey(jobId) } }).at(-1);
  const outOfCredits = latest?.data === 'noCredits';

  useEffect(() => {
    if (outOfCredits) router.replace('/store');
  }, [outOfCredits, router]);

  return { start, running: latest?.status === 'pending', error: latest?.error ?? null };
}
