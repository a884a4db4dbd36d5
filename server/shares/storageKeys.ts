import { randomUUID } from 'node:crypto';

/** Spread over 256 folders, so that none grows too large to list. */
export const shareFolder = (shareId: string) => `shares/${shareId.slice(0, 2)}/${shareId}`;

/** Each attempt at an upload has a key of its own, so a late or broken one never touches a file in use. */
export const newStorageKey = (shareId: string, name: string) =>
  `${shareFolder(shareId)}/${randomUUID()}-${name}`;

export const thumbnailKey = (storageKey: string) => `${storageKey}.thumbnail.jpg`;
