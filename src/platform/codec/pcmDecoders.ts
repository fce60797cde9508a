import { decoder as aiff } from '@audio/decode-aiff';
import { decoder as caf } from '@audio/decode-caf';
import { decoder as wav } from '@audio/decode-wav';

import type { StreamDecoder, StreamFormat } from './types';

/** Plain JavaScript and small, so they run everywhere and need no loading. */
export const PCM_DECODERS: Partial<Record<StreamFormat, () => StreamDecoder>> = { wav, aiff, caf };
