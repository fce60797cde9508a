import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function makeScratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'reversal-test-'));
  const remove = () => rmSync(folder, { recursive: true, force: true });
  // Jest gives each test file a copy of `process` that never exits.
  if (process.env.JEST_WORKER_ID) afterAll(remove);
  else process.on('exit', remove);
  return folder;
}

// On the global, because a test that relaunches the app loads this file again.
const scratchFolder = (globalThis.scratchFolder ??= makeScratchFolder());

/** A path in a folder of its own, removed when the tests end. */
export const scratchPath = (name) => join(mkdtempSync(join(scratchFolder, 'f')), name);

/** Arguments are a list, or one string that is split at spaces. */
export function ffmpeg(args, input?) {
  const list = Array.isArray(args) ? args.map(String) : args.split(' ');
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...list], { input, maxBuffer: 2 ** 31 });
}

/** Makes a file: `generate('tone.wav', '-f lavfi -i sine=d=1')`. */
export function generate(name, args) {
  const path = scratchPath(name);
  ffmpeg([...(Array.isArray(args) ? args : args.split(' ')), path]);
  return path;
}

export function ffprobe(path) {
  const args = ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', path];
  const { streams, format } = JSON.parse(execFileSync('ffprobe', args, { encoding: 'utf8' }));
  const first = (type) => streams.find((stream) => stream.codec_type === type);
  return { streams, format, audio: first('audio'), video: first('video') };
}

/** The file's first sound track at 44.1 kHz, one Float32Array a channel. */
export function decodeChannels(path, channelCount = Math.min(2, ffprobe(path).audio.channels)) {
  const output = `-map 0:a:0 -ar 44100 -ac ${channelCount} -f f32le -`.split(' ');
  const samples = new Float32Array(Uint8Array.from(ffmpeg(['-i', path, ...output])).buffer);
  return Array.from({ length: channelCount }, (_, channel) => {
    const frames = new Float32Array(samples.length / channelCount);
    for (let i = 0; i < frames.length; i++) frames[i] = samples[i * channelCount + channel];
    return frames;
  });
}

/** Makes stream-copying arguments tag the picture as turned anticlockwise. The way changed in ffmpeg 6. */
export function withRotation(args, degrees) {
  const hasOption = execFileSync('ffmpeg', ['-v', 'error', '-h', 'full'], {
    maxBuffer: 2 ** 26,
  }).includes('-display_rotation');
  return hasOption
    ? ['-display_rotation', degrees, ...args]
    : [...args, '-metadata:s:v', `rotate=${degrees}`];
}
