import { toast } from 'sonner-native';
import { importPicked } from '@/services/photos/importPicked';
import { AppError } from '@/utils/errors';
import { useAction } from './useAction';
import { useSignatureGuard } from './useSignatureGuard';
import { useT } from './useT';

/** Progress is a toast, so that the import carries on while the user moves to another screen. */
export function useImportPictures(jobId: string) {
  const t = useT();
  const mayChange = useSignatureGuard(jobId);
  return useAction(async (services, section: string) => {
    if (!(await mayChange())) return;
    const picked = await services.picker.pickImages({ multiple: true });
    if (picked.length === 0) return;

    const id = services.newId();
    const onProgress = (done: number, total: number) =>
      toast.loading(t('photos.importing.progress', { number: done + 1, total }), { id, duration: Infinity });
    const { imported, refusedNames } = await importPicked(services, { jobId, section }, picked, {
      onProgress,
    }).finally(() => toast.dismiss(id));

    if (imported.length > 0) toast.success(t('photos.importing.done', { count: imported.length }));
    if (refusedNames.length > 0) {
      throw new AppError('photos.importing.refused', {
        count: refusedNames.length,
        names: refusedNames.join(', '),
      });
    }
  });
}
