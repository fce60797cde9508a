import type { Pcm } from '../../audio/pcm';

// The part of Web Audio that browsers and react-native-audio-api have in common.
interface GraphParam {
  setTargetAtTime(target: number, startTime: number, timeConstant: number): unknown;
}

export interface GraphNode {
  connect(destination: GraphNode | GraphParam): unknown;
  disconnect(): void;
}

export interface GraphGain extends GraphNode {
  readonly gain: GraphParam;
}

/** A source that plays the pieces it is handed, with speed and pitch apart. */
export interface Voice {
  readonly node: GraphNode;
  /** The voice takes the arrays over. */
  enqueue(channels: Float32Array<ArrayBuffer>[]): void;
  setRate(speed: number, semitones: number): void;
  start(): void;
  /** It must still be connected, and can be disconnected a moment later. */
  stop(): void;
}

export interface Engine {
  readonly destination: GraphNode;
  nowSeconds(): number;
  createGain(gain: number): GraphGain;
  createDelay(delaySeconds: number): GraphNode;
  /** A sine that is already running. */
  createOscillator(hertz: number): GraphNode & { stop(): void };
  /** `reservedFrames` is the most that will be waiting at once. */
  createVoice(channelCount: number, reservedFrames: number): Voice;
}

interface OfflineEngine extends Engine {
  render(): Promise<Pcm>;
}

/** Everything runs at 44.1 kHz. */
export interface AudioOutput {
  /** The one engine that reaches the loudspeaker. */
  live(): Promise<Engine>;
  /** Runs the live engine. In Safari the first call must come from a tap. */
  wake(): Promise<void>;
  sleep(): Promise<void>;
  offline(channelCount: number, frameCount: number): Promise<OfflineEngine>;
}
