/** Before `goto`: keeps everything that the app sends to the loudspeaker, from its first voice on. */
export async function listen(page) {
  await page.addInitScript(() => {
    const connect = AudioNode.prototype.connect;
    const taps = new WeakMap();
    window.heard = [];
    AudioNode.prototype.connect = function (target, ...rest) {
      const { context } = this;
      const isLive = context instanceof AudioContext;
      if (isLive && this instanceof AudioWorkletNode && this.numberOfInputs === 0)
        window.isHearing = true;
      if (isLive && target === context.destination && this instanceof GainNode) {
        if (!taps.has(context)) {
          const tap = context.createScriptProcessor(4096, 1, 1);
          tap.onaudioprocess = ({ inputBuffer }) =>
            window.isHearing && window.heard.push(inputBuffer.getChannelData(0).slice());
          connect.call(tap, context.destination);
          taps.set(context, tap);
        }
        connect.call(this, taps.get(context));
      }
      return connect.call(this, target, ...rest);
    };
  });
}

/** The level of each 93 ms that has been heard. */
export const heardLevels = (page) =>
  page.evaluate(() =>
    window.heard.map((block) => Math.sqrt(block.reduce((sum, x) => sum + x * x, 0) / block.length)),
  );

/** The pitch of each 93 ms of a plain tone that has been heard, or 0 for silence. */
export const heardPitches = (page) =>
  page.evaluate(() =>
    window.heard.map((block) => {
      const rises = block.filter((x, i) => i > 0 && block[i - 1] < 0 && x >= 0).length;
      return block.some((x) => x > 0.01) ? (rises * 44100) / block.length : 0;
    }),
  );
