import { expect } from '@playwright/test';

/** Runs in the page: notes every sample that is started, and copies what reaches the loudspeaker. */
function wiretap() {
  const ear = (window.ear = { notes: [], wave: [] });
  const origins = new WeakMap();
  const after = (type, method, observe) => {
    const original = type.prototype[method];
    type.prototype[method] = function (...args) {
      const result = original.apply(this, args);
      return observe(this, args, result) ?? result;
    };
  };
  const from = address => value => {
    origins.set(value, address);
    return value;
  };
  after(Response, 'arrayBuffer', (response, _, bytes) =>
    bytes.then(from(response.url)),
  );
  after(BaseAudioContext, 'decodeAudioData', (_, [bytes], audio) =>
    audio.then(from(origins.get(bytes))),
  );
  after(AudioBufferSourceNode, 'start', (source, [when = 0]) => {
    const [, instrument, midi] = origins
      .get(source.buffer)
      .match(/(guitar|piano)-(\d+)/);
    const now = source.context.currentTime;
    const at = when || now;
    const until = at + source.buffer.duration;
    source.note = { instrument, midi: +midi, at, until, delay: at - now };
    ear.notes.push(source.note);
  });
  after(AudioScheduledSourceNode, 'stop', (source, [when = 0]) => {
    source.note.until = when;
  });
  after(AudioNode, 'connect', (node, [target]) => {
    if (target instanceof AudioDestinationNode) {
      ear.context = node.context;
      const analyser = new AnalyserNode(node.context, { fftSize: 32768 });
      node.connect(analyser);
      setInterval(() => {
        const wave = new Float32Array(analyser.fftSize);
        analyser.getFloatTimeDomainData(wave);
        const power = wave.reduce((sum, value) => sum + value ** 2, 0);
        const running = node.context.state === 'running';
        ear.level = running ? Math.sqrt(power / wave.length) : 0;
        if (ear.level > (ear.loudest ?? 0.002)) {
          Object.assign(ear, { wave, loudest: ear.level });
        }
      }, 100);
    }
  });
}

/** The YIN method: the shortest lag at which the wave repeats. */
function pitchOf(wave, rate) {
  const longest = Math.floor(rate / 50);
  const unlike = [1];
  for (let lag = 1, total = 0; lag <= longest; lag++) {
    let sum = 0;
    for (let at = 0; at < wave.length - longest; at++) {
      sum += (wave[at] - wave[at + lag]) ** 2;
    }
    total += sum;
    unlike.push((sum * lag) / total);
  }
  const enough = Math.min(...unlike) + 0.03;
  const lag = unlike.findIndex(
    (value, at) => value < enough && value < unlike[at + 1],
  );
  const [left, middle, right] = unlike.slice(lag - 1);
  return rate / (lag + (left - right) / (2 * (left - 2 * middle + right)));
}

/** Listens to a page. Call it before the page is opened. */
export async function listen(page) {
  await page.addInitScript(wiretap);
  /** `{ instrument, midi, at, until, delay }` of each note that has begun, in order. Seconds, on the audio clock. */
  const notes = () =>
    page.evaluate(() =>
      window.ear.notes
        .filter(({ at }) => at <= window.ear.context.currentTime)
        .filter(({ at, until }) => until > at)
        .sort((a, b) => a.at - b.at),
    );
  /** The RMS of the last 0.7 s. */
  const level = () => page.evaluate(() => window.ear.level ?? 0);
  return {
    notes,
    level,
    /** For `await expect.poll(ear.midis).toEqual([48, 52, 55])`. */
    midis: async () => (await notes()).map(note => note.midi),
    /** Waits for sound, and gives the frequency of its loudest moment. */
    async pitch() {
      await page.waitForFunction(() => window.ear.level < window.ear.loudest);
      const [wave, rate] = await page.evaluate(() => [
        [...window.ear.wave],
        window.ear.context.sampleRate,
      ]);
      return pitchOf(wave, rate);
    },
    silence: () => expect.poll(level).toBeLessThan(0.0001),
    /** Forgets what has been heard so far. */
    forget: () =>
      page.evaluate(() => {
        const { ear } = window;
        ear.notes = ear.notes.filter(({ at }) => at > ear.context.currentTime);
        ear.loudest = undefined;
      }),
  };
}

/** Holds that an action lights a card up, however briefly. */
export async function expectLight(card, action) {
  await expect(card.getByTestId('sounding')).toBeHidden();
  const watch = await card.evaluateHandle(view => {
    const seen = { lit: false };
    new MutationObserver(() => {
      seen.lit ||= Boolean(view.querySelector('[data-testid=sounding]'));
    }).observe(view, { subtree: true, childList: true });
    return seen;
  });
  await action();
  await expect.poll(() => watch.jsonValue()).toEqual({ lit: true });
}
