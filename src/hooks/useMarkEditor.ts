import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { editPhotos } from '@/services/photos/editPhotos';
import { editMarks, settledMarks, startEditing } from '@/services/photos/markEditor';
import { warmCopies } from '@/services/photos/warmCopies';
import type { Photo } from '@/types/photo';
import { describeError } from '@/utils/errors';
import { useLeaveGuard } from './useLeaveGuard';
import { useOfferRevoke } from './useOfferRevoke';
import { useT } from './useT';

/** Saves each stroke as the finger lifts. Leaving, by any way, offers to revoke links that lack a new mask. */
export function useMarkEditor(photo: Photo) {
  const t = useT();
  const services = useServices();
  const offerRevoke = useOfferRevoke(photo.jobId);
  const [editor, edit] = useReducer(editMarks, photo.marks, startEditing);
  const [error, setError] = useState<string>();
  const marks = settledMarks(editor);
  const lastSent = useRef(marks);
  // A mask that shows here but wasn't stored would be missing from the report.
  useLeaveGuard(!!error);

  const save = () =>
    editPhotos(services, [photo.id], { marks }).then(
      () => setError(undefined),
      (failure: unknown) => setError(describeError(t, failure)),
    );
  const saveChange = useEffectEvent(save);
  useEffect(() => {
    if (lastSent.current !== marks) void saveChange();
    lastSent.current = marks;
  }, [marks]);

  const finish = useEffectEvent(() => {
    if (editor.past.length === 0) return;
    void warmCopies(services, { ...photo, marks });
    if (marks.some(({ kind }) => kind === 'mask')) void offerRevoke();
  });
  useEffect(() => () => finish(), []);

  return { editor, edit, error, saveAgain: save };
}
