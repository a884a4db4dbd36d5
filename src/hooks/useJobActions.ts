import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { toast } from 'sonner-native';
import { deleteJob } from '@/services/jobs/deleteJob';
import { repeatVisit } from '@/services/jobs/repeatVisit';
import { shootFirst } from '@/services/jobs/shootFirst';
import { useAction } from './useAction';
import { useAsk } from './useAsk';
import { useGoBack } from './useGoBack';
import { READING_TIME_MS, useShowError } from './useShowError';
import { useT } from './useT';

export function useShootFirst() {
  const router = useRouter();
  const showError = useShowError();
  const onReturn = useRef<(signal: AbortSignal) => Promise<void>>(null);
  useFocusEffect(
    useCallback(() => {
      const onList = new AbortController();
      onReturn.current?.(onList.signal).catch(showError);
      onReturn.current = null;
      return () => onList.abort();
    }, [showError]),
  );
  return useAction(async (services) => {
    const { job, dropIfBlank } = await shootFirst(services);
    onReturn.current = dropIfBlank;
    // The job goes under the camera, so that closing the camera leads to it.
    router.push(`/job/${job.id}`);
    router.push(`/job/${job.id}/camera`);
  });
}

export function useRepeatVisit(jobId: string) {
  const t = useT();
  const router = useRouter();
  return useAction(async (services) => {
    const { id } = await repeatVisit(services, jobId);
    router.replace(`/job/${id}`);
    toast.success(t('jobs.repeat.done'));
  });
}

export function useDeleteJob(jobId: string) {
  const t = useT();
  const ask = useAsk();
  const goBack = useGoBack();
  return useAction(async (services) => {
    const confirmed = await ask({
      title: t('jobs.delete.title'),
      message: t('jobs.delete.message'),
      confirm: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    goBack();
    const { linksStayLive } = await deleteJob(services, jobId);
    if (linksStayLive) toast.warning(t('links.revokeQueued'), { duration: READING_TIME_MS });
    else toast.success(t('jobs.delete.done'));
  });
}
