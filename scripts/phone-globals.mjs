// Finds the globals that a phone bundle's modules use and that neither Hermes nor Expo provides.
import { parse } from '@babel/parser';
import traverse from '@babel/traverse';

const PROVIDED = new Set(
  `undefined NaN Infinity globalThis global arguments Object Function Array Number Boolean String Symbol BigInt Math JSON Date RegExp
   Promise Proxy Reflect Map Set WeakMap WeakSet WeakRef Intl Error TypeError RangeError SyntaxError ReferenceError URIError EvalError AggregateError
   ArrayBuffer DataView Int8Array Uint8Array Uint8ClampedArray Int16Array Uint16Array Int32Array Uint32Array Float32Array Float64Array BigInt64Array BigUint64Array
   isNaN isFinite parseInt parseFloat encodeURI decodeURI encodeURIComponent decodeURIComponent escape unescape atob btoa TextEncoder
   console performance setTimeout clearTimeout setInterval clearInterval setImmediate clearImmediate queueMicrotask requestAnimationFrame cancelAnimationFrame
   AbortController AbortSignal Blob File fetch Headers Request Response process navigator window self
   TextDecoder URL URLSearchParams DOMException structuredClone ReadableStream WritableStream TransformStream crypto`.split(
    /\s+/,
  ),
);

/** Names that a library uses only behind a check of its own, or in parts that the app never calls. */
const UNREACHED = {
  dayjs: 'define',
  mediabunny:
    'CanvasRenderingContext2D OffscreenCanvasRenderingContext2D OfflineAudioContext SuppressedError AudioBuffer AudioContext AudioData AudioDecoder AudioEncoder EncodedAudioChunk EncodedVideoChunk FinalizationRegistry HTMLCanvasElement HTMLImageElement HTMLVideoElement ImageBitmap MediaStream MediaStreamTrack MediaStreamTrackProcessor OffscreenCanvas SVGImageElement SharedArrayBuffer VideoDecoder VideoEncoder VideoFrame VideoColorSpace Worker document createImageBitmap',
};

/** The libraries that know they run on phones are left to look after themselves. */
const isChecked = (path) =>
  /^\/(src|modules)\/|\/node_modules\/(mediabunny|@audio|tinybase|valibot|uuid|dayjs|d3-|i18next|intl-pluralrules)/.test(
    path,
  );

/** `sourceOf(line, column)` names the module that a place in the bundle came from. */
export function missingGlobals(code, sourceOf) {
  const missing = new Set();
  traverse.default(parse(code), {
    ReferencedIdentifier({ node, scope, parent }) {
      const { name } = node;
      if (
        PROVIDED.has(name) ||
        name.startsWith('__') ||
        parent.operator === 'typeof' ||
        scope.hasBinding(name, true)
      )
        return;
      const path = sourceOf(node.loc.start.line, node.loc.start.column) ?? '';
      const library = /node_modules\/([^/]+)/.exec(path)?.[1];
      const isExcused = UNREACHED[library]?.split(' ').includes(name);
      if ((isChecked(path) && !isExcused) || name === 'WebAssembly')
        missing.add(`${name} in ${library ?? path}`);
    },
  });
  return [...missing];
}
