// modules/media-codec with ffmpeg for the system's codecs, and each platform's habits.
import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';

import { ffprobe, withRotation } from '../../support/ffmpeg';
import { localPath } from './fileSystem';

export const MEDIA_CODEC_ERROR_CODES = [
  'DECODE_FAILED',
  'UNSUPPORTED_CODEC',
  'ENCODE_FAILED',
  'NO_SPACE',
  'CANCELLED',
];

const events = new EventEmitter();
const running = new Map();
const failure = (code) => Object.assign(new Error(code), { code });

export const fakeCodecs = {
  /** The ways of asking for all IDR frames that this device's encoder ignores. */
  ignoredKeyFrames: Platform.OS === 'android' ? ['all'] : [],
  askedKeyFrames: [],
  excludedFromBackup: [],
};

async function run(jobId, args, outputUri) {
  const output = localPath(outputUri);
  if (!existsSync(dirname(output))) throw failure('ENCODE_FAILED');
  const child = spawn('ffmpeg', ['-v', 'error', '-y', ...args.map(String), output], {
    stdio: 'ignore',
  });
  running.set(jobId, child);
  child.once('spawn', () => events.emit('onProgress', { jobId, progress: 0.5 }));
  const [status] = await once(child, 'exit');
  running.delete(jobId);
  if (status === 0 && !child.killed) return;
  rmSync(output, { force: true });
  throw failure(child.killed ? 'CANCELLED' : 'DECODE_FAILED');
}

const TONE_MAP =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=clip,zscale=t=bt709:m=bt709:r=tv';

export const mediaCodec = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },

  /** ffmpeg's encoder is 1024 frames late. Apple's is 2112, and this Android device's 1600. */
  transcodeAudio({ jobId, inputUri, outputUri, bitsPerSecond }) {
    const extraFrames = (Platform.OS === 'ios' ? 2112 : 1600) - 1024;
    const args = `-af adelay=${extraFrames}S:all=1 -c:a aac -aac_coder fast -b:a ${bitsPerSecond}`;
    return run(jobId, ['-i', localPath(inputUri), ...args.split(' ')], outputUri);
  },

  async transcodeVideo({
    jobId,
    inputUri,
    outputUri,
    width,
    height,
    bitsPerSecond,
    keyFrames,
    startMs,
    endMs,
    thinToFrameRate,
  }) {
    const input = localPath(inputUri);
    const { video } = ffprobe(input);
    if (!['h264', 'hevc', 'vp8', 'vp9'].includes(video.codec_name))
      throw failure('UNSUPPORTED_CODEC');
    fakeCodecs.askedKeyFrames.push(keyFrames);
    const isAllIdr = keyFrames !== 'normal' && !fakeCodecs.ignoredKeyFrames.includes(keyFrames);
    // Both store a portrait picture as landscape, with a rotation tag.
    const isTurned = height > width;
    const filters = [
      `trim=${startMs / 1000 - 0.0005}:${endMs / 1000 - 0.0005},setpts=PTS-STARTPTS`,
      thinToFrameRate &&
        `select='isnan(prev_selected_t)+gte(t-prev_selected_t,${0.72 / thinToFrameRate})'`,
      `scale=${width}:${height},setsar=1`,
      /2084|arib/.test(video.color_transfer) && TONE_MAP,
      isTurned && 'transpose=clock',
      'format=yuv420p',
    ];
    const encoding = `-an -map_metadata -1 -vsync passthrough -enc_time_base 1/90000 -preset ultrafast -g ${isAllIdr ? 1 : 60} -crf 16 -maxrate ${bitsPerSecond} -bufsize ${bitsPerSecond}`;
    const flatUri = isTurned ? `${outputUri}.flat.mp4` : outputUri;
    await run(
      jobId,
      ['-copyts', '-i', input, '-vf', filters.filter(Boolean).join(), ...encoding.split(' ')],
      flatUri,
    );
    if (!isTurned) return;
    const tagging = ['-i', localPath(flatUri), ...'-c copy'.split(' ')];
    await run(jobId, withRotation(tagging, 90), outputUri).finally(() =>
      rmSync(localPath(flatUri)),
    );
  },

  cancel: async (jobId) => void running.get(jobId)?.kill('SIGKILL'),
  excludeFromBackup: async (uri) => void fakeCodecs.excludedFromBackup.push(uri),
};
