import type {
  Locator,
  Network,
  PickedFile,
  Picker,
  Position,
  Secrets,
  ShareOutcome,
  ShareSheet,
} from '@/services/ports/system';
import type { Language } from '@/types/preferences';

type SharedFile = Parameters<ShareSheet['shareFile']>[0];

/** The state of a pretend phone. Change it to decide what the system answers. */
export interface Phone {
  language: Language;
  shareAnswer: ShareOutcome;
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  /** Null denies the permission. */
  position: Position | null;
  /** What the next picker returns. */
  picked: PickedFile[];
  setOnline(online: boolean): void;
}

/** The system's parts, in memory: online, in English, with location denied. */
export function createPhone() {
  let online = true;
  const listeners = new Set<(online: boolean) => void>();
  const keychain = new Map<string, string>();

  const phone: Phone = {
    language: 'en',
    shareAnswer: 'completed',
    sharedFiles: [],
    sharedTexts: [],
    position: null,
    picked: [],
    setOnline(next) {
      online = next;
      listeners.forEach((listener) => listener(next));
    },
  };
  const shareSheet: ShareSheet = {
    async shareFile(file) {
      phone.sharedFiles.push(file);
      return phone.shareAnswer;
    },
    async shareText(text) {
      phone.sharedTexts.push(text);
      return phone.shareAnswer;
    },
  };
  const locator: Locator = {
    isAllowed: async () => phone.position !== null,
    isDenied: async () => phone.position === null,
    position: async () => phone.position ?? Promise.reject(new Error('Location is denied')),
  };
  const network: Network = {
    isOnline: async () => online,
    onChange(listener) {
      listeners.add(listener);
      listener(online);
      return () => void listeners.delete(listener);
    },
  };
  const takePicked = async () => phone.picked.splice(0);
  const picker: Picker = { pickImages: takePicked, pickArchives: takePicked };
  const secrets: Secrets = {
    get: async (key) => keychain.get(key) ?? null,
    set: async (key, value) => void keychain.set(key, value),
  };

  return {
    phone,
    secrets,
    system: { shareSheet, locator, network, picker, phoneLanguage: () => phone.language },
  };
}
