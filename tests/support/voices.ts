// Phrases in many voices, for judging the challenge's score.
import decodeWav from '@audio/decode-wav';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createResampler } from '../../src/audio/resample';
import { Stretcher } from '../../src/audio/stretcher';
import { concat, rms } from './signal';

export function seededRandom(seed) {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export const pcmOf = (samples) => ({ sampleRate: 44100, channels: [samples] });

function at44100(wav) {
  const { channelData, sampleRate } = decodeWav(wav);
  return createResampler(sampleRate, 44100)(channelData[0]);
}

/** Pitch and formants times `shift`, pace times `tempo`, and room noise `noiseDecibels` below the speech. */
function inRoom(samples, { shift = 1, tempo = 1, noiseDecibels = 60 }, random) {
  const stretcher = new Stretcher(1, samples.length + 20_000);
  Object.assign(stretcher, { speed: tempo, pitchRatio: shift });
  stretcher.push([concat([samples, new Float32Array(20_000)])]);
  const spoken = new Float32Array(Math.floor(samples.length / tempo));
  for (let at = 0; at < spoken.length; at += 1024)
    stretcher.render([spoken.subarray(at, at + 1024)]);
  const pause = () => new Float32Array(Math.floor(44100 * (0.1 + 0.4 * random())));
  const room = concat([pause(), spoken, pause()]);
  const noise = roomNoise(room.length, random);
  const gain = (rms(spoken) / rms(noise)) * 10 ** (-noiseDecibels / 20);
  return room.map((sample, index) => 0.7 * (sample + gain * noise[index]));
}

function roomNoise(length, random) {
  let low = 0;
  return Float32Array.from({ length }, () => {
    const white = random() - 0.5;
    low += 0.06 * (white - low);
    return low + 0.08 * white;
  });
}

/** A tune with the rhythm of speech, through closed lips. */
function humming(length, random) {
  let [phase, note, noteFrames, age] = [0, 0, 0, 0];
  const base = 110 + 120 * random();
  return Float32Array.from({ length }, () => {
    if (age++ >= noteFrames)
      [note, noteFrames, age] = [base * 2 ** (random() * 0.6), 8000 + 14_000 * random(), 0];
    phase += (2 * Math.PI * note) / 44100;
    const voice = [1, 2, 3, 4, 5, 6].reduce((sum, k) => sum + Math.sin(k * phase) / k ** 2, 0);
    return 0.3 * voice * Math.sqrt(Math.abs(Math.sin((Math.PI * age) / noteFrames)));
  });
}

/** Four-digit phrases from recordings named `<digit>_<speaker>_<take>.wav`. */
export function digitSpeakers(folder, random) {
  const names = readdirSync(folder).filter((name) => name.endsWith('.wav'));
  const sounds = new Map(names.map((name) => [name, at44100(readFileSync(join(folder, name)))]));
  const speakers = [...new Set(names.map((name) => name.split('_')[1]))];
  return {
    speakers,
    words: () => ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'],
    wordCount: 4,
    say: (words, speaker) =>
      concat(
        words.flatMap((word) => {
          const takes = names.filter((name) => name.startsWith(`${word}_${speaker}_`));
          const take = sounds.get(takes[Math.floor(random() * takes.length)]);
          return [take, new Float32Array(Math.floor(6000 * random()))];
        }),
      ),
  };
}

const VOCABULARY = {
  en: 'morning yellow river garden chicken window purple monkey table coffee happy dragon',
  es: 'mañana caballo ventana rojo pequeño ciudad perro cocina libro guitarra verde playa',
  de: 'morgen fenster kuchen straße grün vogel wasser schule apfel winter lustig hund',
  fr: 'bonjour fenêtre chocolat rouge petit maison voiture soleil fromage jardin poisson lundi',
  ru: 'утро собака окно красный город молоко книга зима весело дорога солнце рыба',
  hi: 'सुबह पानी किताब लाल शहर दूध सूरज मछली खिड़की बगीचा खुशी रास्ता',
  id: 'pagi jendela kucing merah kota susu buku matahari ikan jalan senang kebun',
  it: 'mattina finestra gatto rosso città latte libro sole pesce strada felice giardino',
};

/** Sentences of six words from espeak-ng's voices. */
export function syntheticSpeakers(languages, random) {
  let language;
  return {
    speakers: ['m1', 'm3', 'm7', 'f1', 'f2', 'f4'],
    words() {
      language = languages[Math.floor(random() * languages.length)];
      return VOCABULARY[language].split(' ');
    },
    wordCount: 6,
    say: (words, speaker) =>
      at44100(
        execFileSync('espeak-ng', ['--stdout', '-v', `${language}+${speaker}`, words.join(' ')]),
      ),
  };
}

/** One source, and an attempt of each kind. Only the right and half-right ones are in another voice. */
export function trial({ speakers, words, wordCount, say }, random) {
  const shuffled = (list) =>
    list
      .map((item) => [random(), item])
      .sort(([a], [b]) => a - b)
      .map(([, item]) => item);
  const pick = (list) => shuffled(list)[0];
  const [own, other] = shuffled(speakers);
  const vocabulary = shuffled(words());
  const [right, wrong] = [
    vocabulary.slice(0, wordCount),
    vocabulary.slice(wordCount, 2 * wordCount),
  ];
  const half = [...right.slice(0, wordCount / 2), ...wrong.slice(wordCount / 2)];
  const ownRoom = { noiseDecibels: pick([25, 40]) };
  const otherRoom = {
    shift: pick([0.88, 1, 1.17, 1.3]),
    tempo: pick([0.7, 1, 1.3]),
    noiseDecibels: pick([15, 20, 30]),
  };
  const source = inRoom(say(right, own), ownRoom, random);
  return {
    source,
    right: inRoom(say(right, other), otherRoom, random),
    half: inRoom(say(half, other), otherRoom, random),
    wrong: inRoom(say(wrong, own), ownRoom, random),
    humming: inRoom(humming(source.length, random), { noiseDecibels: 30 }, random),
    noise: roomNoise(source.length, random),
    silence: new Float32Array(source.length),
  };
}
