// Renders assets/samples/ with fluidsynth and ffmpeg, and checks the pitch of every encoded file:
//   npx tsx scripts/samples.ts path/to/FluidR3_GM.sf2
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { COMPASS, RING } from '../services/sound/samples';
import { frequency } from '../theory/notes';
import type { Instrument } from '../theory/types';

const FOLDER = 'assets/samples';
const RATE = 44_100;
const TOLERANCE_CENTS = 5;
/** General MIDI's steel-string guitar and grand piano. */
const PROGRAMS = { guitar: 25, piano: 0 };
const VELOCITY = 96;
/** Even loudness, with room for six notes at once. */
const LEVEL = { rms: 0.1, peak: 0.36 };

const words = (line: string) => line.split(' ');
const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, step) => from + step);
const floats = (bytes: Buffer) =>
  new Float32Array(Uint8Array.from(bytes).buffer);
const peakOf = (wave: Float32Array) =>
  wave.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
const ffmpeg = (line: string, input?: Float32Array) =>
  execFileSync('ffmpeg', words(`-v error -y ${line}`), { input });

/** A MIDI file, at two ticks a second, that holds each note for RING seconds and rests for one. */
function score(program: number, notes: number[]) {
  const track = Buffer.from([
    ...[0, 0xc0, program],
    ...notes.flatMap((note, index) => [
      ...[index === 0 ? 0 : 2, 0x90, note, VELOCITY],
      ...[2 * RING, 0x80, note, 0],
    ]),
    ...[2, 0xff, 0x2f, 0],
  ]);
  const head = Buffer.from('MThd\0\0\0\x06\0\0\0\x01\0\x01MTrk\0\0\0\0');
  head.writeUInt32BE(track.length, head.length - 4);
  return Buffer.concat([head, track]);
}

/** One dry wave for each note, from its fuller channel. Mixing the two would cancel the piano's fundamentals. */
function render(soundfont: string, program: number, notes: number[]) {
  const folder = mkdtempSync(join(tmpdir(), 'samples-'));
  const [midi, raw] = [join(folder, 'in.mid'), join(folder, 'out.raw')];
  writeFileSync(midi, score(program, notes));
  const options = words(`-niq -R 0 -C 0 -g 1 -r ${RATE} -O float -T raw -F`);
  execFileSync('fluidsynth', [...options, raw, soundfont, midi]);
  const stereo = floats(readFileSync(raw));
  rmSync(folder, { recursive: true });
  return notes.map((note, index) => {
    const part = stereo.subarray(2 * index * (RING + 1) * RATE);
    const [left, right] = [0, 1].map(side =>
      new Float32Array(RING * RATE).map((_, at) => part[2 * at + side]),
    );
    return measure(left, note).power > measure(right, note).power
      ? left
      : right;
  });
}

/** Goertzel's algorithm. */
function powerAt(wave: Float32Array, hertz: number) {
  const factor = 2 * Math.cos((2 * Math.PI * hertz) / RATE);
  let last = 0;
  let before = 0;
  for (let at = 0; at < wave.length; at++) {
    const next = wave[at] + factor * last - before;
    before = last;
    last = next;
  }
  return last ** 2 + before ** 2 - factor * last * before;
}

/** How sharp and strong the fundamental is in the first second. In the bass it is faint, so partials under 400 Hz count too. */
function measure(wave: Float32Array, note: number) {
  const windowed = wave
    .slice(0, RATE)
    .map((value, at) => value * Math.sin((Math.PI * at) / RATE) ** 2);
  const partials = range(1, Math.max(1, Math.floor(400 / frequency(note))));
  const trials = range(-240, 240).map(quarters => {
    const hertz = frequency(note + quarters / 400);
    const power = partials.reduce(
      (sum, partial) => sum + powerAt(windowed, partial * hertz),
      0,
    );
    return { cents: quarters / 4, power };
  });
  return trials.sort((a, b) => b.power - a.power)[0];
}

/** Starts at the attack, has the common level, and fades to nothing over its last second. */
function shape(wave: Float32Array) {
  const peak = peakOf(wave);
  const attack = wave.findIndex(value => Math.abs(value) > peak / 50);
  const trimmed = wave.subarray(attack);
  const body = trimmed.subarray(0, 0.3 * RATE);
  const rms = Math.sqrt(
    body.reduce((sum, value) => sum + value ** 2, 0) / body.length,
  );
  const gain = Math.min(LEVEL.rms / rms, LEVEL.peak / peak);
  return trimmed.map(
    (value, at) =>
      value * gain * Math.min(1, (trimmed.length - at) / RATE) ** 2,
  );
}

function record(soundfont: string, instrument: Instrument) {
  const notes = range(COMPASS[instrument].lowest, COMPASS[instrument].highest);
  const waves = render(soundfont, PROGRAMS[instrument], notes).map(shape);
  return notes.map((note, index) => {
    const name = `${instrument}-${note}`;
    const file = `${FOLDER}/${name}.mp3`;
    const before = measure(waves[index], note).cents;
    // Reading a wave at another rate retunes it.
    const rate = Math.round(RATE / 2 ** (before / 1200));
    ffmpeg(
      `-f f32le -ar ${rate} -i - -ar ${RATE} -q:a 5 -id3v2_version 0 ${file}`,
      waves[index],
    );
    const after = measure(floats(ffmpeg(`-i ${file} -f f32le -`)), note).cents;
    console.log(`${name}: ${before} cents rendered, ${after} encoded`);
    return { name, error: Math.abs(after) };
  });
}

function main(soundfont: string) {
  const made = [...record(soundfont, 'guitar'), ...record(soundfont, 'piano')];
  writeFileSync(
    `${FOLDER}/index.ts`,
    [
      '// Written by scripts/samples.ts. Metro bundles only files that are required by name.',
      'export const SAMPLE_FILES: Record<string, NodeRequire> = {',
      ...made.map(({ name }) => `  '${name}': require('./${name}.mp3'),`),
      '};\n',
    ].join('\n'),
  );
  const [worst] = made.sort((a, b) => b.error - a.error);
  console.log(`Worst of ${made.length}: ${worst.name}, ${worst.error} cents`);
  process.exitCode = worst.error > TOLERANCE_CENTS ? 1 : 0;
}

main(process.argv[2]);
