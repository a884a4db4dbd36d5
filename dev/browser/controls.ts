import { loadJobRecord } from '@/services/jobRecord';
import { savePreferences } from '@/services/preferences';
import { refreshEntitlement } from '@/services/purchases/entitlement';
import type { Preferences } from '@/types/preferences';
import { fromByteArray } from 'base64-js';
import { router } from 'expo-router';
import type { JobsFile } from '../samples/jobsFile';
import { loadJobsFile } from '../samples/loadJobsFile';
import { bytesOf, fetchBlob } from './blobStore';
import { aimCamera, photographScene } from './cameraPictures';
import { setFontScale } from './fontScale';
import { scheduleWipe } from './install';
import type { BrowserServices } from './services';
import { sharedItems } from './shareSheet';
import { setSwitches } from './switches';

/** What the dev panel and the browser tests can do to the running app. Pictures are passed as URIs. */
export function createControls(services: BrowserServices) {
  return {
    services,
    setSwitches,
    setFontScale,
    scheduleWipe,
    navigate: (path: string) => router.push(path),
    setPreferences: (changes: Partial<Preferences>) => savePreferences(services, changes),
    readJob: (jobId: string) => loadJobRecord(services, jobId),
    aimCamera: async (pictures: string[]) => aimCamera(await Promise.all(pictures.map(fetchBlob))),

    async setPro(owned: boolean) {
      await services.billing.setPro(owned);
      await refreshEntitlement(services);
    },
    async setCredits(count: number) {
      await services.billing.setCredits(count);
      await refreshEntitlement(services);
    },
    /** A `filePath` that isn't among the pictures names a drawn scene. */
    async loadJobs(jobsFile: JobsFile, pictures: Record<string, string> = {}) {
      // Unless the store knows of it too, the next sync takes Pro away again.
      if (jobsFile.pro && (await services.network.isOnline())) await services.billing.setPro(true);
      return loadJobsFile(services, jobsFile, async (path) => pictures[path] ?? photographScene(path));
    },

    /** The last thing shared since this was last called. */
    async takeShared() {
      const shared = sharedItems.splice(0).at(-1);
      if (!shared) return null;
      const { name, content } = shared;
      return { name, mimeType: content.type, base64: fromByteArray(await bytesOf(content)) };
    },
  };
}

export type Controls = ReturnType<typeof createControls>;

declare global {
  interface Window {
    /** Set once the app has started. */
    tsuzuri: Controls;
  }
}
