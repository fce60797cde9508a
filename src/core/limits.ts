export const MIN_DURATION_MS = 300;
export const MAX_AUDIO_MS = 300_000;
export const MAX_VIDEO_MS = 30_000;
/** This much over a limit is codec padding: it is accepted and cut. */
export const PADDING_ALLOWANCE_MS = 100;
export const MAX_FILE_BYTES = 4 * 1024 ** 3;
export const MIN_FREE_BYTES_TO_RECORD = 50 * 1024 ** 2;
export const MIN_LOOP_MS = 500;
export const MAX_NAME_LENGTH = 60;
