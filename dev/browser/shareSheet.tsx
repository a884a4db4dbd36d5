import type { ShareOutcome, ShareSheet } from '@/services/ports/system';
import { createRoot } from 'react-dom/client';
import { ShareDialog, type Shared } from '../panel/ShareDialog';
import { bytesOf, fetchBlob, toBlob } from './blobStore';
import { switches } from './switches';

/** All that was handed to the share sheet, oldest first, whatever it answered. */
export const sharedItems: Shared[] = [];

function askUser(shared: Shared): Promise<ShareOutcome> {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  return new Promise<ShareOutcome>((resolve) =>
    root.render(<ShareDialog shared={shared} onAnswer={resolve} />),
  ).finally(() => {
    root.unmount();
    host.remove();
  });
}

async function share(shared: Shared): Promise<ShareOutcome> {
  sharedItems.push(shared);
  const { shareAnswer } = switches();
  return shareAnswer === 'ask' ? askUser(shared) : shareAnswer;
}

export const browserShareSheet: ShareSheet = {
  shareFile: async ({ uri, name, mimeType }) =>
    share({ name, content: toBlob(await bytesOf(await fetchBlob(uri)), mimeType) }),
  shareText: (text) => share({ name: 'message.txt', content: toBlob(text, 'text/plain'), text }),
};
