import { expose, transfer } from 'comlink';
import {
  BlobSource,
  EncodedVideoPacketSource,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  MPEG_TS,
  Output,
  QTFF,
  StreamTarget,
  VideoSampleSink,
  WEBM,
  type StreamTargetChunk,
} from 'mediabunny';

import type { ErrorCode } from '../../core/errors';
import { MAX_FRAME_RATE } from '../../video/flip';
import { createEncoder } from './encoder.web';
import { frameMaker } from './frames.web';
import type { Transcode } from './types';

const WRITE_CHUNK_BYTES = 1024 ** 2;
/** Frames closer than this share of a thirtieth of a second are more than the flip will keep. */
const THINNING_SHARE = 0.72;

interface Host {
  write(bytes: Uint8Array, atByte: number): Promise<void>;
  report(fraction: number): boolean | Promise<boolean>;
}

/** Gives null when it has succeeded or was told to stop. */
async function transcode(file: Blob, request: Transcode, host: Host) {
  const source = new BlobSource(file, { maxCacheSize: WRITE_CHUNK_BYTES, useStreamReader: false });
  const input = new Input({ source, formats: [MP4, QTFF, MATROSKA, WEBM, MPEG_TS] });
  const stream = new WritableStream<StreamTargetChunk>({
    write({ data, position }) {
      const bytes = data.slice();
      return host.write(transfer(bytes, [bytes.buffer]), position);
    },
  });
  const target = new StreamTarget(stream, { chunked: true, chunkSize: WRITE_CHUNK_BYTES });
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  const sink = new EncodedVideoPacketSource('avc');
  let encoder: Awaited<ReturnType<typeof createEncoder>> | undefined;
  let blame: ErrorCode = 'DECODE_FAILED';
  try {
    const track = await input.getPrimaryVideoTrack();
    blame = 'UNSUPPORTED_CODEC';
    if (!track || !(await track.canDecode())) throw new Error('There is no decoder');
    const { size, tag, makeFrame } = await frameMaker(track, request);
    output.addVideoTrack(sink, { rotation: tag });
    blame = 'ENCODE_FAILED';
    encoder = await createEncoder({ ...request, ...size }, sink);
    await output.start();

    const [start, end] = [request.range.startMs / 1000, request.range.endMs / 1000];
    const minGap = request.mayThin ? THINNING_SHARE / MAX_FRAME_RATE : 1e-4;
    let keptSeconds = -Infinity;
    let goesOn = true;
    blame = 'DECODE_FAILED';
    for await (const sample of new VideoSampleSink(track).samples(start, end)) {
      const seconds = Math.max(0, sample.timestamp - start);
      const lastsUntil = sample.timestamp + sample.duration - start;
      const isKept = seconds - keptSeconds >= minGap && (seconds > 0 || lastsUntil > 1e-4);
      const frame = goesOn && isKept ? await makeFrame(sample, seconds) : null;
      sample.close();
      if (!goesOn) return null;
      if (!frame) continue;
      keptSeconds = seconds;
      void Promise.resolve(host.report(seconds / (end - start))).then(
        (answer) => (goesOn = answer),
      );
      blame = 'ENCODE_FAILED';
      await encoder.add(frame, Math.max(minGap, lastsUntil - seconds));
      blame = 'DECODE_FAILED';
    }
    if (keptSeconds < 0) throw new Error('No frame could be decoded');
    blame = 'ENCODE_FAILED';
    await encoder.finish();
    await output.finalize();
    return null;
  } catch (error) {
    return { code: blame, message: String(error) };
  } finally {
    encoder?.close();
    if (output.state !== 'finalized') await output.cancel().catch(() => {});
    input.dispose();
  }
}

const transcoder = { transcode };
export type Transcoder = typeof transcoder;

expose(transcoder);
