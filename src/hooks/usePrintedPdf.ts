import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PDF_MIME_TYPE } from '@/constants/documents';
import { useServices } from '@/contexts/ServicesContext';
import { printDocument } from '@/services/documents/printDocument';
import type { DocumentPlan } from '@/types/document';
import type { PdfSize } from '@/types/preferences';
import { isAppError } from '@/utils/errors';
import { useSendReport } from './useSendReport';
import { useTask } from './useTask';

type Printed = Awaited<ReturnType<typeof printDocument>> & { plan: DocumentPlan; size: PdfSize };

export interface Printable {
  plan: DocumentPlan;
  jobIds: string[];
  /** Printing has found a damaged photo, which a new plan will leave out. */
  onReplan(): unknown;
}

/** Prints while the user reads the preview, so that the file's size is known before it is sent. */
export function usePrintedPdf({ plan, jobIds, onReplan }: Printable, size: PdfSize | undefined) {
  const { files } = useServices();
  const send = useSendReport();
  const [printed, setPrinted] = useState<Printed>();
  const sharedPath = useRef<string>(null);
  const task = useTask(async (services, options): Promise<Printed | undefined> => {
    if (!size) return undefined;
    const document = await printDocument(services, plan, size, options).catch((error: unknown) => {
      if (isAppError(error, 'photos.errors.unreadable') && !options.signal.aborted) onReplan();
      throw error;
    });
    return { ...document, plan, size };
  });

  const print = () =>
    task.run().then((result) => {
      if (result) setPrinted(result);
      return result;
    });
  const onNewDocument = useEffectEvent(print);
  useEffect(() => void onNewDocument(), [plan, size]);

  // Another app may read a shared file long after, so only unshared ones go. Start-up clears the rest.
  useEffect(() => {
    const path = printed?.path;
    return () => {
      if (path && path !== sharedPath.current) files.cache.remove(path).catch(() => undefined);
    };
  }, [files, printed]);

  const file = printed?.plan === plan && printed.size === size && !task.busy ? printed : undefined;
  async function share() {
    if (!file) return;
    // The system can empty the cache while the preview is open.
    const path = (await files.cache.size(file.path)) ? file.path : (await print())?.path;
    if (!path) return;
    sharedPath.current = path;
    await send({ path, mimeType: PDF_MIME_TYPE, jobIds });
  }
  return { file, share, retry: print, fraction: task.fraction, error: task.error };
}
