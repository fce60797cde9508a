// Runs the measurements on Chromium's engine. The live context is an offline one that is stepped,
// so that a busy machine changes nothing.
import { hearing } from './hearing';
import { MEASUREMENTS } from './measurements';

const context = new OfflineAudioContext(1, 44100 * 200, 44100);
const [resume, suspend] = [context.resume.bind(context), context.suspend.bind(context)];
const speaker = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
const splitter = speaker.connect(new ChannelSplitterNode(context, { numberOfOutputs: 2 }));
const ears = [0, 1].map((channel) => splitter.connect(new AnalyserNode(context), channel));
ears.forEach((ear) => ear.connect(context.destination));
Object.defineProperties(context, {
  destination: { value: speaker },
  resume: { value: async () => {} },
  suspend: { value: async () => {} },
});
window.AudioContext = function () {
  return context;
};

// A voice answers "start" whenever it gets it, so asking again shows that all before it has arrived.
const ports = new Set();
const post = MessagePort.prototype.postMessage;
const RealNode = AudioWorkletNode;
const unanswered = new Map();
window.AudioWorkletNode = function (nodeContext, ...rest) {
  const node = new RealNode(nodeContext, ...rest);
  if (nodeContext !== context) return node;
  const { port } = node;
  unanswered.set(port, 0);
  port.onmessage = () => unanswered.set(port, unanswered.get(port) - 1);
  port.postMessage = (message, transfer) => {
    if (message.type === 'start') unanswered.set(port, unanswered.get(port) + 1);
    ports[message.type === 'stop' ? 'delete' : 'add'](port);
    post.call(port, message, transfer);
  };
  return node;
};

async function delivered() {
  ports.forEach((port) => port.postMessage({ type: 'start' }));
  while ([...ports].some((port) => unanswered.get(port) > 0))
    await new Promise((resolve) => setTimeout(resolve));
  ports.clear();
}

let playedFrames = 0;

const hear = hearing(async (frames) => {
  await delivered();
  const stopped = suspend((playedFrames + frames - 1) / 44100);
  void (playedFrames === 0 ? context.startRendering() : resume());
  playedFrames += frames;
  await stopped;
  return ears.map((ear) => {
    const recent = new Float32Array(ear.fftSize);
    ear.getFloatTimeDomainData(recent);
    return recent.subarray(-frames);
  });
});

window.measure = (name) => MEASUREMENTS[name](hear);
