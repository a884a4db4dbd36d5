/** Android can't tell what became of a share, and always answers `unknown`. */
export type ShareOutcome = 'completed' | 'dismissed' | 'unknown';

export interface ShareSheet {
  /** The recipient sees `name`, which must also be the last part of the file's own path. */
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
}

export interface Position {
  lat: number;
  lng: number;
}

export interface Locator {
  /** With `ask`, shows the system's question if it has not been answered. */
  isAllowed(options: { ask: boolean }): Promise<boolean>;
  /** The user has said no, as against not having been asked. */
  isDenied(): Promise<boolean>;
  /** May never settle indoors, so callers set their own limit. */
  position(): Promise<Position>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** The listener is first told how things stand. */
  onChange(listener: (online: boolean) => void): () => void;
}

/** A temporary copy of what the user picked, with its original bytes. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** The system's own pickers, which need no permission. Cancelling gives an empty list. */
export interface Picker {
  pickImages(options: { multiple: boolean }): Promise<PickedFile[]>;
  pickArchives(): Promise<PickedFile[]>;
}

/** The keychain or keystore. It stays behind in a transfer to a new phone. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}
