import { createApiClient } from '@/device/api/client';
import { fetchFileSender } from '../links/fetchFileSender';
import type { FileSource } from '../links/readFile';

type BytesAt = (uri: string) => Uint8Array;

export const filesInMemory = (bytesAt: BytesAt): FileSource => ({
  async openReader(uri) {
    const bytes = bytesAt(uri);
    return {
      size: bytes.length,
      read: async (offset, length) => bytes.subarray(offset, offset + length),
      close: async () => undefined,
    };
  },
});

/** The app's own API client without the rest of the app. */
export function appClient(baseUrl: string, bytesAt: BytesAt) {
  const kept = new Map<string, string>();
  return createApiClient({
    baseUrl,
    secrets: {
      get: async (key) => kept.get(key) ?? null,
      set: async (key, value) => void kept.set(key, value),
    },
    sendFile: fetchFileSender(filesInMemory(bytesAt)),
  });
}
