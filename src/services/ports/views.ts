import type { ComponentType, Ref } from 'react';
import type { Language } from '@/types/preferences';

export interface ViewfinderHandle {
  /** Resolves with a temporary file's URI as soon as the picture is on disk. */
  capture(): Promise<string>;
}

export type ViewfinderState = 'ready' | 'denied' | 'unavailable';

/** Fills its parent, and asks for the camera when it first shows. */
export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  flash: boolean;
  torch: boolean;
  /** From 0 (none) to 1. */
  zoom: number;
  onState(state: ViewfinderState): void;
}

export interface SignaturePadHandle {
  clear(): void;
  /** The drawing as a PNG, or null if the pad is empty. */
  read(): Promise<Uint8Array | null>;
}

/** Fills its parent. */
export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  label: string;
  /** True while a finger is down, so that the screen can stop scrolling. */
  onDrawing(drawing: boolean): void;
}

/** Fills its parent with static HTML, scaled so that `contentWidth` CSS pixels span it. It takes no touches. */
export interface HtmlPreviewProps {
  html: string;
  contentWidth: number;
  label: string;
}

/** Rendered while a day is being chosen. The time of day is kept. */
export interface DatePickerProps {
  value: number;
  label: string;
  language: Language;
  onPick(instant: number): void;
  onDismiss(): void;
}

/** The views that a browser lacks. An entry hands them in beside the services. */
export interface Views {
  Viewfinder: ComponentType<ViewfinderProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
