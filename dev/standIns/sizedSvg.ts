import type { Drawing } from '@/services/ports/images';

const REPLACED_ATTRIBUTES = /\s(?:xmlns|width|height|preserveAspectRatio)="[^"]*"/g;

/** A drawing's SVG as a file of its own, stretched to the drawing's size in pixels. */
export const sizedSvg = ({ svg, width, height }: Drawing) =>
  svg.replace(
    /<svg([^>]*)>/,
    (_tag, attributes: string) =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
      `preserveAspectRatio="none"${attributes.replace(REPLACED_ATTRIBUTES, '')}>`,
  );
