import { toPcm16, wavHeader } from '../../audio/wav';
import { AppError, toAppError } from '../../core/errors';
import { files } from '../files';
import type { FileWriter } from '../files/types';
import type { CaptureMessage } from './capture.worklet';
import type { CaptureListener, Microphone } from './types';

declare const require: { unstable_resolveWorker(path: string): string };

async function openStream(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: {
        channelCount: 1,
        autoGainControl: false,
        echoCancellation: false,
        noiseSuppression: false,
      },
    });
  } catch (cause) {
    const isDenied = cause instanceof DOMException && cause.name === 'NotAllowedError';
    throw new AppError(isDenied ? 'MICROPHONE_DENIED' : 'MICROPHONE_UNAVAILABLE', { cause });
  }
}

const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** Appends the node's chunks to the file. The function returned writes the rest. */
function streamToFile(node: AudioWorkletNode, writer: FileWriter, listener: CaptureListener) {
  const { sampleRate } = node.context;
  let writes = Promise.resolve();
  let hasFailed = false;
  const append = (bytes: Uint8Array) => {
    writes = writes
      // A write after a failed one would leave a hole in the sound.
      .then(() => (hasFailed ? undefined : writer.write(bytes)))
      .catch((cause: unknown) => {
        hasFailed = true;
        listener.onLost(toAppError(cause, 'STORAGE_FAILED'));
      });
  };
  append(wavHeader({ sampleRate, channelCount: 1, frameCount: 0 }));
  const lastChunk = new Promise<void>((resolve) => {
    node.port.onmessage = ({ data }: MessageEvent<CaptureMessage>) => {
      append(toPcm16([data.samples]));
      if (data.isLast) resolve();
      else listener.onSamples(data.samples, sampleRate);
    };
  });
  return async () => {
    node.port.postMessage('stop');
    // A context that the system has suspended may never answer.
    if (node.context.state === 'running') await lastChunk;
    node.port.onmessage = null;
    await writes;
  };
}

export const microphone: Microphone = {
  async requestAccess() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    if (state !== 'granted') closeStream(await openStream());
  },

  async capture(path, listener) {
    const stream = await openStream();
    const [track] = stream.getAudioTracks();
    let context: AudioContext | undefined;
    let writer: FileWriter | undefined;
    const release = async () => {
      closeStream(stream);
      void context?.close();
      // Every write has already reached the disk, or has been reported.
      await writer?.close().catch(() => {});
    };
    try {
      context = new AudioContext({ sampleRate: track.getSettings().sampleRate });
      await context.audioWorklet.addModule(require.unstable_resolveWorker('./capture.worklet'));
      writer = await files.create(path);
      const node = new AudioWorkletNode(context, 'capture', {
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      const finishFile = streamToFile(node, writer, listener);
      // The node's output is silent; a path to the destination keeps it running.
      context.createMediaStreamSource(stream).connect(node).connect(context.destination);
      await context.resume();
      // A call mutes the track on phones; unplugging the microphone ends it.
      track.onmute = track.onended = () => listener.onLost();
      return { stop: () => finishFile().then(release) };
    } catch (cause) {
      await release();
      throw toAppError(cause, 'MICROPHONE_UNAVAILABLE');
    }
  },

  openSettings: null,
};
