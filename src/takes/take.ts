import type { EffectSettings } from '../audio/effectSettings';
import type { AppPath } from '../platform/files/types';

export type TakeKind = 'original' | 'reversed' | 'rendered' | 'video_original' | 'video_reversed';

export interface Take {
  id: string;
  kind: TakeKind;
  name: string;
  fileUri: AppPath;
  mimeType: string;
  durationMs: number;
  sizeBytes: number;
  sampleRate: number | null;
  width: number | null;
  height: number | null;
  /** The other half of the pair, which points back. */
  sourceId: string | null;
  /** The take that a render, a boomerang or a muted clip was made from. */
  madeFromId: string | null;
  challengeOfId: string | null;
  score: number | null;
  effects: EffectSettings | null;
  /** The name of the file that was imported. */
  importedName: string | null;
  isFromMicrophone: boolean;
  waveform: number[];
  createdAt: string;
}

export function isVideo({ kind }: Pick<Take, 'kind'>): boolean {
  return kind === 'video_original' || kind === 'video_reversed';
}
