export interface Size {
  width: number;
  height: number;
}

const WIDESCREEN = 16 / 9;

/** Even, never larger than `size`, and at most 1280 by 720 either way up when `maxHeight` is 720. */
export function targetSize({ width, height }: Size, maxHeight = 720): Size {
  const [longSide, shortSide] = [Math.max(width, height), Math.min(width, height)];
  const scale = Math.min(1, (maxHeight * WIDESCREEN) / longSide, maxHeight / shortSide);
  const even = (side: number) =>
    Math.max(2, Math.min(side - (side % 2), 2 * Math.round((side * scale) / 2)));
  return { width: even(width), height: even(height) };
}

const BITS_PER_SECOND_AT_720P = 4_000_000;

export function bitsPerSecondFor({ width, height }: Size): number {
  const share = ((width * height) / (1280 * 720)) ** 0.75;
  return Math.round(Math.max(0.1, share) * BITS_PER_SECOND_AT_720P);
}
