export interface Printer {
  /** Prints static, self-contained HTML on A4 without margins. Returns a temporary file's URI. */
  print(html: string): Promise<string>;
}

/** The files in assets/fonts, by file name. */
export interface Fonts {
  read(fileName: string): Promise<Uint8Array>;
  readBase64(fileName: string): Promise<string>;
}
