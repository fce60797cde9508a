import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const MODULE = 'modules/media-codec';
const read = (path) => readFileSync(path, 'utf8');
const sourceOf = (extension) =>
  readdirSync(MODULE, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => read(`${MODULE}/${name}`))
    .join('\n');
const all = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();
const block = (text, opening) => new RegExp(`${opening}[^{]*\\{([^]*?)\\n?\\}`).exec(text)[1];

const typescript = read(`${MODULE}/index.ts`).replace(/\/\*\*.*\*\//g, '');
const [kotlin, swift] = ['.kt', '.swift'].map(sourceOf);
const KINDS = { String: 'string', Int: 'number', Double: 'number', 'Double?': 'number | null' };
const nativeFields = (body) =>
  [...body.matchAll(/@Field var (\w+): ([\w?]+)/g)]
    .map(([, name, type]) => `${name}: ${KINDS[type] ?? 'choice'}`)
    .sort();
const typedFields = (body) =>
  [...body.matchAll(/(\w+): (.*);/g)]
    .map(([, name, type]) => `${name}: ${type.startsWith("'") ? 'choice' : type}`)
    .sort();

const CONTRACT = {
  name: all(typescript, /requireNativeModule<\w+>\('(\w+)'\)/g),
  functions: all(typescript, /^ {2}(\w+)\(.*\): Promise/gm),
  events: all(typescript, /\{\s*(\w+)\(event/g),
  eventFields: all(block(typescript, 'interface ProgressEvent'), /(\w+):/g),
  audio: typedFields(block(typescript, 'interface AudioTranscode')),
  video: typedFields(block(typescript, 'interface VideoTranscode')),
  keyFrames: all(/keyFrames: .*/.exec(typescript)[0], /'(\w+)'/g),
  errorCodes: all(typescript, /'([A-Z_]{5,})'/g),
};

const declared = (text, record) => ({
  name: all(text, /\bName\("(\w+)"\)/g),
  functions: all(text, /AsyncFunction\("(\w+)"\)/g),
  events: all(text, /Events\("(\w+)"\)/g),
  eventFields: all(/sendEvent\("onProgress",.*/.exec(text)[0], /"(\w+)"(?::| to)/g),
  audio: nativeFields(block(text, `${record} AudioTranscode`)),
  video: nativeFields(block(text, `${record} VideoTranscode`)),
});

test('Kotlin declares what TypeScript calls', () => {
  expect(CONTRACT.functions).toHaveLength(4);
  expect({
    ...declared(kotlin, 'class'),
    keyFrames: all(block(kotlin, 'enum class KeyFrames'), /"(\w+)"/g),
    errorCodes: all(block(kotlin, 'enum class ErrorCode'), /(\w+)/g),
  }).toEqual(CONTRACT);
});

test('Swift declares what TypeScript calls', () => {
  expect({
    ...declared(swift, 'struct'),
    keyFrames: all(block(swift, 'enum KeyFrames'), /case (\w+)/g),
    errorCodes: all(block(swift, 'enum ErrorCode'), /"(\w+)"/g),
  }).toEqual(CONTRACT);
});

test('the stand-in has the same error codes', () => {
  expect(
    all(
      /MEDIA_CODEC_ERROR_CODES = [^\]]*/.exec(read('tests/phone/stand-ins/mediaCodec.ts'))[0],
      /'(\w+)'/g,
    ),
  ).toEqual(CONTRACT.errorCodes);
});

test("Media3 has expo-video's version", () => {
  const versionIn = (path) =>
    /androidxMedia3Version = "(.*)"/.exec(read(`${path}/android/build.gradle`))[1];
  expect(versionIn(MODULE)).toBe(versionIn('node_modules/expo-video'));
});

test.each([
  ['android', 'expo.modules.mediacodec.MediaCodecModule'],
  ['apple', 'MediaCodecModule'],
])('autolinking finds the module and the libraries on %s', (platform, name) => {
  const link = (command, target) =>
    execFileSync(
      'node_modules/.bin/expo-modules-autolinking',
      [command, '--platform', target, '--json'],
      { encoding: 'utf8' },
    );
  const modules = link('resolve', platform);
  expect(modules).toContain(`"${name}"`);
  expect(JSON.parse(modules).modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining([
      '@siteed/audio-studio',
      'expo-file-system',
      'expo-video',
      'expo-keep-awake',
    ]),
  );
  expect(
    Object.keys(
      JSON.parse(link('react-native-config', platform === 'apple' ? 'ios' : platform)).dependencies,
    ),
  ).toEqual(
    expect.arrayContaining([
      'react-native-audio-api',
      'react-native-share',
      'react-native-svg',
      'react-native-screens',
      'react-native-get-random-values',
    ]),
  );
});
