import { palette } from '@/constants/theme';
import type { SignaturePadProps } from '@/services/ports/views';
import { useImperativeHandle, useRef, useState, type PointerEvent } from 'react';
import { bytesOf, fetchBlob } from '../blobStore';
import { drawOnCanvas } from '../draw';
import { fill } from './fill';

const PEN_WIDTH = 3;
const PIXEL_RATIO = 2;

/** The ink without the blank around it, as the phone's pad gives it. */
async function trimmedPng(ink: SVGPathElement): Promise<Uint8Array> {
  const box = ink.getBBox();
  const width = Math.ceil(box.width) + 2 * PEN_WIDTH;
  const height = Math.ceil(box.height) + 2 * PEN_WIDTH;
  const svg = `<svg viewBox="${box.x - PEN_WIDTH} ${box.y - PEN_WIDTH} ${width} ${height}">${ink.outerHTML}</svg>`;
  const size = { width: width * PIXEL_RATIO, height: height * PIXEL_RATIO };
  const { uri } = await drawOnCanvas({ svg, ...size }, { format: 'png' });
  return bytesOf(await fetchBlob(uri));
}

function pointOf({ currentTarget, clientX, clientY }: PointerEvent) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return `${clientX - left} ${clientY - top}`;
}

export function SignaturePad({ ref, label, onDrawing }: SignaturePadProps) {
  const ink = useRef<SVGPathElement>(null);
  const [strokes, setStrokes] = useState('');
  const add = (step: string) => setStrokes((drawn) => drawn + step);

  useImperativeHandle(ref, () => ({
    clear: () => setStrokes(''),
    read: async () => (strokes && ink.current ? trimmedPng(ink.current) : null),
  }));

  return (
    <svg
      role="img"
      aria-label={label}
      style={{ ...fill, touchAction: 'none', userSelect: 'none', cursor: 'crosshair' }}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        add(`M${pointOf(event)}l0 0`);
        onDrawing(true);
      }}
      onPointerMove={(event) => {
        if (event.currentTarget.hasPointerCapture(event.pointerId)) add(`L${pointOf(event)}`);
      }}
      onLostPointerCapture={() => onDrawing(false)}
    >
      <path
        ref={ink}
        d={strokes}
        fill="none"
        stroke={palette.paperInk}
        strokeWidth={PEN_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
