import type { Size } from './targetSize';

type Plane = Uint8Array | Uint16Array;

/** Writes `from`, which is `size`, into `to`, turned clockwise by 90, 180 or 270 degrees. */
export function rotatePlane(
  from: Plane,
  to: Plane,
  { width, height }: Size,
  degrees: number,
): void {
  if (degrees === 180) {
    to.set(from);
    to.reverse();
    return;
  }
  // Each row of the result is a column of the source, read upwards or downwards.
  const step = degrees === 90 ? -width : width;
  for (let row = 0, at = 0; row < width; row++) {
    let source = degrees === 90 ? (height - 1) * width + row : width - 1 - row;
    for (const end = at + height; at < end; at++, source += step) to[at] = from[source];
  }
}
