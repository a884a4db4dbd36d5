import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Services } from '@/services/services';
import { LANGUAGES } from '@/types/preferences';

export const basics: Pick<Services, 'phoneLanguage' | 'now' | 'newId' | 'sha256'> = {
  phoneLanguage: () =>
    getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((ours) => ours === languageCode))[0] ?? 'en',
  now: () => Date.now(),
  newId: () => randomUUID(),
  sha256: async (bytes) =>
    bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>))),
};
