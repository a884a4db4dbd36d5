export const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

/** A fraction of the stored photo's width and height, before the user's rotation. */
export interface Point {
  x: number;
  y: number;
}

export type Mark =
  { kind: 'circle' | 'arrow' | 'mask'; from: Point; to: Point } | { kind: 'freehand'; points: Point[] };

export interface Photo {
  id: string;
  jobId: string;
  /** The key of one of the job's sections. */
  section: string;
  /** Relative to the documents folder, which moves when the app is updated. */
  filePath: string;
  /** Pixels and bytes of the stored file, before the user's rotation. */
  width: number;
  height: number;
  byteSize: number;
  rotation: Rotation;
  caption: string;
  area: string;
  /** Null for an imported picture that carries no capture time. */
  takenAt: number | null;
  lat: number | null;
  lng: number | null;
  order: number;
  beforePhotoId: string | null;
  marks: Mark[];
  /** Kept on the phone, and left out of everything that a recipient gets. */
  excluded: boolean;
  updatedAt: number;
}
