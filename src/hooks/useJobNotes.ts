import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { jobText } from '@/report/jobLabels';
import { saveJobText } from '@/services/jobs/saveJobText';
import { updateJob } from '@/services/jobs/updateJob';
import { rememberSentences } from '@/services/phrases';
import type { Job } from '@/types/job';
import { useAction } from './useAction';
import { useAsk } from './useAsk';
import { useAutosave } from './useAutosave';
import { useLeaveGuard } from './useLeaveGuard';
import { useShowError } from './useShowError';
import { useT } from './useT';

export function useJobNotes(job: Job) {
  const t = useT();
  const ask = useAsk();
  const services = useServices();
  const showError = useShowError();
  const { field, flush } = useAutosave(jobText(job), (_, text) => saveJobText(services, job.id, text));
  // Text that couldn't be saved is only on this screen.
  useLeaveGuard(field.error !== undefined);

  // Only on leaving, so that the chips never shift under a thumb.
  const [draftOnOpening] = useState(job.draftText);
  const remember = useEffectEvent(() =>
    rememberSentences(services, draftOnOpening, job.draftText).catch(showError),
  );
  useEffect(() => () => void remember(), []);

  const backToDraft = useAction(async () => {
    const confirmed = await ask({
      title: t('jobs.notes.backTitle'),
      message: t('jobs.notes.backMessage'),
      confirm: t('jobs.notes.backToDraft'),
      destructive: true,
    });
    if (!confirmed) return;
    await flush();
    await updateJob(services, job.id, { finalText: null });
  });

  return {
    field,
    flush,
    backToDraft: backToDraft.run,
    addSentence: (sentence: string) =>
      field.onChangeText(/[^\n]$/.test(field.value) ? `${field.value}\n${sentence}` : field.value + sentence),
  };
}
