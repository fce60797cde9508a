import type { PcmSource } from './pcm';

/** How long the end of a loop fades into what comes before its start. */
const SEAM_FRAMES = 441;

export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

/** The endless sound that playing from one place gives: a loop over and over, or silence at the end. */
export class Tape {
  /** How much has been read so far. */
  readFrames = 0;

  constructor(
    private readonly source: PcmSource,
    private readonly startFrame: number,
    private readonly loop: FrameRange | null,
  ) {}

  /** Where in the source the tape is after `playedFrames`. */
  sourceFrameAt(playedFrames: number): number {
    const frame = this.startFrame + playedFrames;
    if (!this.loop || frame < this.loop.endFrame) return frame;
    const { startFrame, endFrame } = this.loop;
    return startFrame + ((frame - endFrame) % (endFrame - startFrame));
  }

  /** The next piece: `maxFrames`, or less where a loop ends. */
  read(maxFrames: number): Float32Array<ArrayBuffer>[] {
    const start = this.sourceFrameAt(this.readFrames);
    const end = Math.min(start + maxFrames, this.loop?.endFrame ?? Infinity);
    const channels = this.readPadded(start, end);
    if (this.loop) this.blendSeam(channels, start, end, this.loop);
    this.readFrames += end - start;
    return channels;
  }

  private readPadded(start: number, end: number): Float32Array<ArrayBuffer>[] {
    return this.source.read(Math.max(0, start), Math.max(0, end)).map((channel) => {
      if (channel.length === end - start) return channel;
      const padded = new Float32Array(end - start);
      if (channel.length > 0) padded.set(channel, Math.max(0, -start));
      return padded;
    });
  }

  private blendSeam(channels: Float32Array[], start: number, end: number, loop: FrameRange): void {
    const seamStart = loop.endFrame - SEAM_FRAMES;
    if (end <= seamStart) return;
    const leadIn = this.readPadded(loop.startFrame - SEAM_FRAMES, loop.startFrame);
    channels.forEach((channel, index) => {
      for (let frame = Math.max(start, seamStart); frame < end; frame++) {
        const share = (frame - seamStart + 1) / SEAM_FRAMES;
        const [own, other] = [channel[frame - start], leadIn[index][frame - seamStart]];
        channel[frame - start] = own + (other - own) * share;
      }
    });
  }
}
