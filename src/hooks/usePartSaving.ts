import { useState } from 'react';
import { ZIP_MIME_TYPE } from '@/services/archive/writeZip';
import { shareOutboxFile } from '@/services/outbox';
import type { Services } from '@/services/services';
import type { TaskOptions } from '@/types/task';
import { useAction } from './useAction';
import { useAsk } from './useAsk';
import { useT } from './useT';
import { useTask } from './useTask';

export interface PartSource {
  writeNext(services: Services, task: TaskOptions): Promise<{ path: string }>;
  onSaved(services: Services): unknown;
}

/** Writes an archive's next part and offers it. One that was dismissed is offered again without the wait. */
export function usePartSaving({ writeNext, onSaved }: PartSource) {
  const t = useT();
  const ask = useAsk();
  const [unsaved, setUnsaved] = useState<{ path: string; dismissed: boolean }>();

  const writing = useTask(async (services, task) =>
    unsaved && (await services.files.cache.size(unsaved.path))
      ? unsaved.path
      : (await writeNext(services, task)).path,
  );
  const askIfSaved = () =>
    ask({
      title: t('backup.parts.question'),
      message: t('backup.parts.questionHint'),
      confirm: t('backup.parts.yes'),
      cancel: t('backup.parts.no'),
    });
  const offering = useAction(async (services, path: string) => {
    setUnsaved({ path, dismissed: false });
    const saved = await shareOutboxFile(services, { path, mimeType: ZIP_MIME_TYPE }, askIfSaved);
    setUnsaved(saved ? undefined : { path, dismissed: true });
    if (saved) await onSaved(services);
  });

  async function save() {
    const path = await writing.run();
    if (path) await offering.run(path);
  }
  return { save, writing, dismissed: unsaved?.dismissed ?? false };
}
