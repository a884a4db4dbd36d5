import { deletePhotos } from '@/services/photos/deletePhotos';
import { editPhotos, rotatePhoto } from '@/services/photos/editPhotos';
import { movePhotos, shiftPhotos, type Direction } from '@/services/photos/movePhotos';
import { pairPhotos } from '@/services/photos/pairPhotos';
import { useAction } from './useAction';
import { useAsk } from './useAsk';
import { useOfferRevoke } from './useOfferRevoke';
import { useSignatureGuard } from './useSignatureGuard';
import { useT } from './useT';

/** What can be done to a job's photos, with the questions that go with it. Undefined means it wasn't done. */
export function usePhotoActions(jobId: string) {
  const t = useT();
  const ask = useAsk();
  const mayChange = useSignatureGuard(jobId);
  const offerRevoke = useOfferRevoke(jobId);

  const move = useAction(async (services, ids: string[], section: string) =>
    (await mayChange()) ? movePhotos(services, jobId, ids, section) : undefined,
  );
  const setLeftOut = useAction(async (services, ids: string[], excluded: boolean) => {
    if (!(await mayChange())) return undefined;
    const edited = await editPhotos(services, ids, { excluded });
    if (excluded) void offerRevoke();
    return edited;
  });
  const remove = useAction(async (services, ids: string[]) => {
    const confirmed = await ask({
      title: t('photos.deleting.title', { count: ids.length }),
      message: t('photos.deleting.message'),
      confirm: t('common.delete'),
      destructive: true,
    });
    if (!confirmed || !(await mayChange())) return undefined;
    const deleted = await deletePhotos(services, ids);
    void offerRevoke(ids);
    return deleted;
  });
  const shift = useAction((services, ids: string[], direction: Direction) =>
    shiftPhotos(services, jobId, ids, direction),
  );
  const reword = useAction((services, ids: string[], wording: { caption: string } | { area: string }) =>
    editPhotos(services, ids, wording),
  );

  return {
    move: move.run,
    setLeftOut: setLeftOut.run,
    remove: remove.run,
    shift: shift.run,
    reword: reword.run,
    rotate: useAction(rotatePhoto).run,
    pair: useAction(pairPhotos).run,
  };
}
