import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { SaveTemplateSheet } from '@/components/templates/SaveTemplateSheet';
import { SectionsSheet } from '@/components/templates/SectionsSheet';
import { useJob } from '@/hooks/useJob';
import { useDeleteJob, useRepeatVisit } from '@/hooks/useJobActions';
import { useT } from '@/hooks/useT';

const DISMISSAL_MS = 150;

export function JobMenu({ jobId }: { jobId: string }) {
  const t = useT();
  const router = useRouter();
  const { data: job } = useJob(jobId);
  const repeat = useRepeatVisit(jobId);
  const remove = useDeleteJob(jobId);
  const [shown, setShown] = useState<'menu' | 'sections' | 'template' | null>(null);
  const close = () => setShown(null);
  // Of two sheets that close at once, iOS dismisses only the upper. The lower then blocks every touch.
  function closeBoth() {
    if (Platform.OS !== 'ios') return close();
    setShown('menu');
    setTimeout(close, DISMISSAL_MS);
  }
  const closeAnd = (act: () => unknown) => () => {
    close();
    act();
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('jobs.detail.menu')} onPress={() => setShown('menu')} />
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
            onPress={() => setShown('sections')}
          />
          <ListRow
            icon="bookmark-outline"
            title={t('templates.own.save')}
            detail={t('templates.own.saveHint')}
            onPress={() => setShown('template')}
          />
          <ListRow
            icon="trash-outline"
            tone="red"
            title={t('jobs.delete.action')}
            onPress={closeAnd(remove.run)}
          />
          {shown === 'sections' && <SectionsSheet job={job} onClose={closeBoth} />}
          {shown === 'template' && <SaveTemplateSheet jobId={jobId} onClose={closeBoth} />}
        </Sheet>
      )}
    </>
  );
}
