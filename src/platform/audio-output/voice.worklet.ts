import { Stretcher } from '../../audio/stretcher';

export type VoiceMessage =
  | { type: 'enqueue'; channels: Float32Array[] }
  | { type: 'rate'; speed: number; pitchRatio: number }
  | { type: 'start' | 'stop' };

export interface VoiceOptions {
  channelCount: number;
  reservedFrames: number;
}

class VoiceProcessor extends AudioWorkletProcessor {
  private stretcher: Stretcher | null;
  private isStarted = false;

  constructor({ processorOptions }: { processorOptions: VoiceOptions }) {
    super();
    this.stretcher = new Stretcher(processorOptions.channelCount, processorOptions.reservedFrames);
    this.port.onmessage = ({ data }: MessageEvent<VoiceMessage>) => this.receive(data);
  }

  process(_inputs: unknown, [output]: Float32Array[][]): boolean {
    if (this.isStarted) this.stretcher?.render(output);
    return this.stretcher !== null;
  }

  private receive(message: VoiceMessage) {
    if (!this.stretcher) return;
    if (message.type === 'enqueue') {
      this.stretcher.push(message.channels);
    } else if (message.type === 'rate') {
      this.stretcher.speed = message.speed;
      this.stretcher.pitchRatio = message.pitchRatio;
    } else if (message.type === 'start') {
      this.isStarted = true;
      this.port.postMessage('started');
    } else {
      this.stretcher = null;
      this.port.close();
    }
  }
}

registerProcessor('voice', VoiceProcessor);
