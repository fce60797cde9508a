import { echoOf } from '../audio/echo';
import type { EffectSettings } from '../audio/effectSettings';
import type { Engine, GraphGain, GraphNode } from '../platform/audio-output/types';

const ROBOT_HERTZ = 30;
/** Five stages give 32 repeats, and the deepest echo is below -60 dB after 25. */
const ECHO_STAGES = 5;
const FADE_TIME_CONSTANT_SECONDS = 0.006;

export function fadeTo(engine: Engine, node: GraphGain, gain: number): void {
  node.gain.setTargetAtTime(gain, engine.nowSeconds(), FADE_TIME_CONSTANT_SECONDS);
}

export interface EffectsGraph {
  input: GraphNode;
  output: GraphNode;
  /** `gain` is the headroom that these effects need. */
  set(effects: EffectSettings, gain: number): void;
  release(): void;
}

/**
 * The one graph for playing and rendering. Every change is a crossfade between branches that already
 * run, each with its own headroom, so it is heard at once and neither clicks nor clips.
 */
export function createEffectsGraph(
  engine: Engine,
  first: { effects: EffectSettings; gain: number },
  echoDepths: readonly number[],
): EffectsGraph {
  const nodes: GraphNode[] = [];
  const chain = <Node extends GraphNode>(node: Node, ...sources: GraphNode[]): Node => {
    sources.forEach((source) => source.connect(node));
    nodes.push(node);
    return node;
  };
  const gainOf = (gain: number, ...sources: GraphNode[]) =>
    chain(engine.createGain(gain), ...sources);

  const oscillator = chain(engine.createOscillator(ROBOT_HERTZ));
  // The phones' engine switches off nodes with no live input, which would cut the echo's tail.
  const input = gainOf(1, gainOf(0, oscillator));
  const ring = gainOf(0, input);
  oscillator.connect(ring.gain);
  const robotShare = (effects: EffectSettings) => Number(effects.voice === 'robot');
  const plain = gainOf(1 - robotShare(first.effects), input);
  const robot = gainOf(robotShare(first.effects), ring);
  const voiced = gainOf(1, plain, robot);

  // A feedback cycle is silent on phones. Stage k adds feedback^(2^k) of itself, delay * 2^k later.
  const echoed = (depth: number): GraphNode => {
    const { delayMs, feedback } = echoOf(depth);
    let sum: GraphNode = voiced;
    for (let stage = 0; depth > 0 && stage < ECHO_STAGES; stage++) {
      const delay = chain(engine.createDelay((delayMs * 2 ** stage) / 1000), sum);
      sum = gainOf(1, sum, gainOf(feedback ** (2 ** stage), delay));
    }
    return sum;
  };
  const branches = echoDepths.map((depth) => ({
    depth,
    level: gainOf(depth === first.effects.echoDepth ? first.gain : 0, echoed(depth)),
  }));

  return {
    input,
    output: gainOf(1, ...branches.map(({ level }) => level)),
    set(effects, gain) {
      fadeTo(engine, plain, 1 - robotShare(effects));
      fadeTo(engine, robot, robotShare(effects));
      for (const { depth, level } of branches) {
        fadeTo(engine, level, depth === effects.echoDepth ? gain : 0);
      }
    },
    release() {
      oscillator.stop();
      nodes.forEach((node) => node.disconnect());
    },
  };
}
