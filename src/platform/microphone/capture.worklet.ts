declare const sampleRate: number;

export interface CaptureMessage {
  samples: Float32Array;
  isLast: boolean;
}

const RENDER_QUANTUM_FRAMES = 128;
const CHUNK_SECONDS = 0.05;

/** Hands the microphone's samples over in chunks. Any message asks for the last one. */
class CaptureProcessor extends AudioWorkletProcessor {
  private readonly chunk = new Float32Array(
    Math.ceil((sampleRate * CHUNK_SECONDS) / RENDER_QUANTUM_FRAMES) * RENDER_QUANTUM_FRAMES,
  );
  private filledFrames = 0;
  private isStopped = false;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.isStopped = true;
      this.send();
    };
  }

  process([[samples]]: (Float32Array | undefined)[][]): boolean {
    if (this.isStopped) return false;
    if (samples) {
      this.chunk.set(samples, this.filledFrames);
      this.filledFrames += samples.length;
      if (this.filledFrames === this.chunk.length) this.send();
    }
    return true;
  }

  private send() {
    const samples = this.chunk.slice(0, this.filledFrames);
    const message: CaptureMessage = { samples, isLast: this.isStopped };
    this.port.postMessage(message, [samples.buffer]);
    this.filledFrames = 0;
  }
}

registerProcessor('capture', CaptureProcessor);
