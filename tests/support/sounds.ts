import { execFileSync } from 'node:child_process';

import { decodeChannels, ffprobe, generate, scratchPath } from './ffmpeg';
import { align } from './signal';

export const tone = (seconds, hertz = 1000, name = 'tone.wav') =>
  generate(name, `-f lavfi -i sine=f=${hertz}:d=${seconds} -af volume=4`);

/** One second of 1 kHz, then one of silence. */
export const toneThenSilence = () =>
  generate('tone-then-silence.wav', '-f lavfi -i sine=f=1000:d=1 -af volume=4,apad=whole_dur=2');

/** A different rising sweep in each channel, so that a shift, a swap or a leak shows. */
export const stereoSweeps = (seconds, name = 'sweeps.wav') =>
  generate(name, [
    ...['-f', 'lavfi', '-i'],
    `aevalsrc=0.5*sin(2*PI*(200+150*t)*t)|0.5*sin(2*PI*(2000+300*t)*t):d=${seconds}:s=44100`,
  ]);

export function speech(text = 'The quick brown fox jumps over the lazy dog') {
  const spoken = scratchPath('spoken.wav');
  execFileSync('espeak-ng', ['-w', spoken, text]);
  return generate('speech.wav', ['-i', spoken, '-ar', '44100']);
}

/** How ffmpeg sees `reversedPath` beside the mirror image of `sourcePath`. */
export function judgeReversal(sourcePath, reversedPath) {
  const { codec_name: codec, sample_rate: sampleRate, duration } = ffprobe(reversedPath).audio;
  // ffmpeg leaves in the padding of an .m4a file's last packet.
  const { audio, format } = ffprobe(sourcePath);
  const frames = format.format_name.includes('m4a')
    ? Math.round(audio.duration * 44100)
    : undefined;
  const mirrored = decodeChannels(sourcePath).map((channel) => channel.slice(0, frames).reverse());
  const matches = decodeChannels(reversedPath).map((channel, i) => align(mirrored[i], channel, 60));
  return {
    format: `${codec} ${sampleRate} Hz x${matches.length}`,
    lengthErrorMs: Math.abs(duration * 1000 - mirrored[0].length / 44.1),
    lagMs: Math.max(...matches.map(({ lagFrames }) => Math.abs(lagFrames))) / 44.1,
    correlation: Math.min(...matches.map(({ correlation }) => correlation)),
  };
}
