export const LIMITS = {
  'speed and pitch are independent over their whole range': {
    pitchErrorCents: [0, 10],
    lengthErrorMs: [0, 30],
    // A stretcher moves a sound's edge by up to its search range, times pitch over speed.
    edgeShiftMs: [0, 60],
    leakDecibels: [-Infinity, -50],
  },
  'the last word of five minutes is whole': { wordMs: [303, 363], endErrorMs: [0, 30] },
  'echo has its delays and decay, and its tail is saved': {
    levelErrorPercent: [0, 2],
    delayErrorMs: [0, 0.2],
    lastRepeatDecibels: [-72, -59.5],
  },
  'robot has sidebands at 30 Hz and no carrier': {
    lower: [0.24, 0.26],
    upper: [0.24, 0.26],
    carrierDecibels: [-Infinity, -50],
  },
  'nothing clips, and echo is turned down no further than it must be': {
    highestPeak: [0.9, 0.99],
    quietTakeGain: [0.99, 1.01],
  },
  'neutral playback is the source, and a render is what is heard': {
    neutralDecibels: [-Infinity, -40],
    reversedDecibels: [-Infinity, -40],
    renderDecibels: [-Infinity, -40],
  },
  'every change is heard within 100 ms, with no gap and no click': {
    pitchErrorCents: [0, 25],
    placeErrorMs: [0, 60],
    robotCarrier: [0, 0.05],
    echoAfterMs: [0, 100],
    corner: [0, 0.03],
    quietest: [0.08, 1],
  },
  'a loop from 2 s to 4 s holds under speed changes and does not click': {
    earliest: [1.94, 2.15],
    latest: [3.85, 4.06],
    jumps: [5, 5],
    corner: [0, 0.03],
    shortLoops: [0, 0],
    loopsAfterToggle: [0, 0],
  },
};

/** The figures that lie outside their limits. */
export function outOfLimits(name, figures) {
  const isOutside = ([figure, [min, max]]) => !(figures[figure] >= min && figures[figure] <= max);
  return Object.entries(LIMITS[name])
    .filter(isOutside)
    .map(([figure, limits]) => `${figure} is ${figures[figure]}, outside ${limits}`);
}
