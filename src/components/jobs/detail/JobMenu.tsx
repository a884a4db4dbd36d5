import { useRouter } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useJob } from '@/hooks/useJob';
import { useDeleteJob, useRepeatVisit } from '@/hooks/useJobActions';
import { useT } from '@/hooks/useT';

export function JobMenu({ jobId }: { jobId: string }) {
  const t = useT();
  const router = useRouter();
  const { data: job } = useJob(jobId);
  const repeat = useRepeatVisit(jobId);
  const remove = useDeleteJob(jobId);
  const [shown, setShown] = useState(false);
  const close = () => setShown(false);
  const closeAnd = (act: () => unknown) => () => {
    close();
    act();
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('jobs.detail.menu')} onPress={() => setShown(true)} />
      {job && shown && (
        <Sheet title={t('jobs.detail.menu')} onClose={close}>
          <ListRow
            icon="repeat"
            title={t('jobs.repeat.action')}
            detail={t('jobs.repeat.hint')}
            onPress={closeAnd(repeat.run)}
          />
          {job.previousJobId && (
            <ListRow
              icon="time-outline"
              title={t('jobs.repeat.previous')}
              onPress={closeAnd(() => router.push(`/job/${job.previousJobId}`))}
            />
          )}
          <ListRow
            icon="albums-outline"
            title={t('templates.sections.edit')}
            detail={t('templates.sections.editHint')}
            onPress={closeAnd(() => router.push(`/job/${jobId}/sections`))}
          />
          <ListRow
            icon="bookmark-outline"
            title={t('templates.own.save')}
            detail={t('templates.own.saveHint')}
            onPress={closeAnd(() => router.push(`/job/${jobId}/template`))}
          />
          <ListRow
            icon="trash-outline"
            tone="red"
            title={t('jobs.delete.action')}
            onPress={closeAnd(remove.run)}
          />
        </Sheet>
      )}
    </>
  );
}
