// Jest's global set-up: compiles the phones' audio engine from node_modules. No SDK is involved.
const { execFile } = require('node:child_process');
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { basename, join } = require('node:path');
const { promisify } = require('node:util');

const root = join(__dirname, '../..');
const cpp = join(root, 'node_modules/react-native-audio-api/common/cpp');
const reactCommon = join(root, 'node_modules/react-native/ReactCommon');

const SOURCES = `
  core/AudioNode core/AudioParam core/BaseAudioContext core/OfflineAudioContext
  core/destinations/AudioDestinationNode core/effects/DelayNode core/effects/GainNode core/effects/PeriodicWave
  core/sources/AudioBufferBaseSourceNode core/sources/AudioBufferQueueSourceNode
  core/sources/AudioScheduledSourceNode core/sources/OscillatorNode core/utils/AudioGraphManager
  core/utils/buffer/BufferProcessorBase core/utils/buffer/QueueBufferProcessor core/utils/param/ParamRenderQueue
  utils/events/PositionChangedDispatcher dsp/FFT dsp/VectorMath dsp/WsolaTimeStretcher`
  .trim()
  .split(/\s+/)
  .map((name) => join(cpp, `audioapi/${name}.cpp`))
  .concat(
    join(cpp, 'audioapi/libs/pffft/pffft.c'),
    join(reactCommon, 'jsi/jsi/jsi.cpp'),
    join(__dirname, 'binding.cpp'),
    join(__dirname, 'unused.cpp'),
  );

const FLAGS = [
  ...'-O2 -w -fPIC -fvisibility=hidden -ffunction-sections -fdata-sections -DNDEBUG'.split(' '),
  '-DRN_AUDIO_API_FFMPEG_DISABLED=1',
  '-DRN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1',
  '-DRN_AUDIO_API_ENABLE_WORKLETS=0',
  ...[
    cpp,
    reactCommon,
    join(reactCommon, 'jsi'),
    join(reactCommon, 'callinvoker'),
    require('node-api-headers').include_dir,
  ].map((path) => `-I${path}`),
];
// The library relies on libc++ including these by the way.
const FORCED =
  'algorithm cmath condition_variable cstring functional mutex optional thread utility vector'.split(
    ' ',
  );
const LINK_FLAGS =
  process.platform === 'darwin'
    ? ['-Wl,-dead_strip', '-undefined', 'dynamic_lookup']
    : ['-Wl,--gc-sections'];

const digest = SOURCES.reduce(
  (hash, path) => hash.update(readFileSync(path)),
  createHash('sha1'),
).digest('hex');
const folder = join(root, '.cache/audio-engine', digest);
const addonPath = join(folder, 'engine.node');
const compile = (args) => promisify(execFile)('g++', args, { maxBuffer: 2 ** 26 });

async function build() {
  if (existsSync(addonPath)) return;
  mkdirSync(folder, { recursive: true });
  const objectOf = (source) => join(folder, `${basename(source)}.o`);
  const waiting = [...SOURCES];
  const work = async () => {
    for (let source; (source = waiting.pop());) {
      const language = source.endsWith('.c')
        ? ['-x', 'c']
        : ['-std=c++20', ...FORCED.flatMap((name) => ['-include', name])];
      await compile([...FLAGS, ...language, '-c', source, '-o', objectOf(source)]);
    }
  };
  await Promise.all(Array.from({ length: availableParallelism() }, work));
  await compile([
    '-shared',
    '-pthread',
    ...LINK_FLAGS,
    ...SOURCES.map(objectOf),
    '-o',
    `${addonPath}.tmp`,
  ]);
  renameSync(`${addonPath}.tmp`, addonPath);
}

module.exports = Object.assign(build, { addonPath });
