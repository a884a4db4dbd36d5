import { useEffect, useState, type RefObject } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { capturePhoto } from '@/services/photos/capturePhoto';
import { whenShotsStored } from '@/services/photos/inbox';
import type { PhotoDetails } from '@/services/photos/storePhoto';
import type { ViewfinderHandle } from '@/services/ports/views';
import { AppError, isDiskFull } from '@/utils/errors';
import { useLeaveAfter } from './useLeaveAfter';
import { useShotPosition } from './useShotPosition';
import { useShowError } from './useShowError';

function failCapture(cause: unknown): never {
  throw cause instanceof AppError ? cause : new AppError('camera.errors.failed', {}, { cause });
}

function failStoring(cause: unknown): never {
  throw new AppError(isDiskFull(cause) ? 'camera.errors.heldForSpace' : 'camera.errors.notStored');
}

/** Takes every press, however quick. `shoot` resolves, much later, to whether the photo was stored. */
export function useShutter(viewfinder: RefObject<ViewfinderHandle | null>) {
  const services = useServices();
  const showError = useShowError();
  const position = useShotPosition();
  const [underWay, setUnderWay] = useState(0);
  const [exposures, setExposures] = useState(0);
  // A phone drops the shots that it is still taking when the viewfinder goes.
  useLeaveAfter(exposures > 0);
  // Photos that a full disk held back get another try.
  useEffect(() => void whenShotsStored(services).catch(showError), [services, showError]);

  async function shoot(details: PhotoDetails): Promise<boolean> {
    if (!viewfinder.current) return false;
    const uri = viewfinder.current
      .capture()
      .catch(failCapture)
      .finally(() => setExposures((count) => count - 1));
    setExposures((count) => count + 1);
    setUnderWay((count) => count + 1);
    const photo = await capturePhoto(services, { ...details, ...position(), uri })
      .then(({ stored }) => stored.catch(failStoring))
      .catch(showError);
    setUnderWay((count) => count - 1);
    return !!photo;
  }
  return { shoot, exposing: exposures > 0, saving: underWay > 0 };
}
