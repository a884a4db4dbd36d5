export interface FileEntry {
  path: string;
  size: number;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileReader {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** A private folder. Paths are relative to it; writing makes parent folders and replaces what is there. */
export interface Folder {
  /** An address that image views and the other services can open. It is never stored. */
  uri(path: string): Promise<string>;
  /** Null if there is no such file. */
  size(path: string): Promise<number | null>;
  /** Every file at any depth below a folder, which may be missing. */
  list(folder: string): Promise<FileEntry[]>;
  read(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  /** Whole or not at all. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** For files too large to hold. One that is cut off stays as far as it got. */
  openWriter(path: string): Promise<FileWriter>;
  /** Moves a file here in one step: from the camera, the resizer, the printer or a folder's `uri`. */
  adopt(uri: string, path: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
}

export interface Files {
  /** Kept, and carried to a new phone. */
  documents: Folder;
  /** The system may empty it at any time. */
  cache: Folder;
  openReader(uri: string): Promise<FileReader>;
  freeBytes(): Promise<number>;
}
