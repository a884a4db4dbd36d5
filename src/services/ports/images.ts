/** A temporary file, for a folder to adopt. */
export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export type Encoding = { format: 'jpeg'; quality: number } | { format: 'png' };

export interface Drawing {
  /** Shapes and paths only, with a `viewBox`. It is stretched over the whole image. */
  svg: string;
  width: number;
  height: number;
  /** A picture to draw on. Without one the ground is transparent. */
  backgroundUri?: string;
}

export interface Images {
  /** Re-encodes upright and without EXIF, never enlarging. `quality` runs from 0 to 1. */
  resize(uri: string, longEdge: number, encoding: Encoding, rotation?: number): Promise<ImageFile>;
  draw(drawing: Drawing, encoding: Encoding): Promise<ImageFile>;
}
