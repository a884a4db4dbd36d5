import type { Issue } from './findings';
import type { Layout } from './job';
import type { Photo } from './photo';
import type { Language } from './preferences';

export type FontWeight = 400 | 700;

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export interface TextStyle {
  /** In points. */
  size: number;
  lineHeight: number;
  weight: FontWeight;
  color: string;
  align?: 'center' | 'right';
  /** For names, which read badly when broken wherever Japanese prose may be. */
  breaksAtSpaces?: boolean;
}

/** One line, already broken to fit. */
export interface TextShape extends Rect {
  kind: 'text';
  text: string;
  style: TextStyle;
}

/** A table cell, a frame or a rule. The only shape that a page break may cut. */
export interface BoxShape extends Rect {
  kind: 'box';
  stroke?: string;
  fill?: string;
}

/** Exactly the place that the photo covers, after the user's rotation. */
export interface PhotoShape extends Rect {
  kind: 'photo';
  photo: Photo;
  /** The layout's usual slot. A photo that gave way to text still prints from the copy made for this. */
  slot: Size;
}

/** A PNG in the documents folder, fitted inside its place: the seal, the logo or a signature. */
export interface PictureShape extends Rect {
  kind: 'picture';
  path: string;
  label: string;
  align?: 'right';
}

export type Shape = TextShape | BoxShape | PhotoShape | PictureShape;

/** Shapes in painting order, placed in millimetres from the corner of the page's body. */
export type Page = Shape[];

export interface Sharpness {
  dpi: number;
  quality: number;
}

export interface Issuer {
  name: string;
  details: string;
  sealPath: string | null;
  logoPath: string | null;
}

/** What a job's documents show, once Pro has been taken into account. */
export interface DocumentOptions {
  layout: Layout;
  cover: boolean;
  issueSummary: boolean;
}

export interface SummaryEntry {
  issue: Issue;
  photo: Photo | null;
  /** The job of this document that the issue is counted under. */
  jobId: string;
}

/** A document laid out to the last line, before any image or font has been read. */
export interface DocumentPlan {
  title: string;
  fileName: string;
  language: Language;
  pages: Page[];
  pageCount: number;
  /** The names of those that are missing or damaged, and so left out. */
  unreadablePhotos: string[];
}
