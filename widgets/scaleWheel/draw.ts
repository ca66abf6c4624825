import { fitted } from '../../drawing/button';
import { glow, marker } from '../../drawing/markers';
import { textWidth } from '../../drawing/measure';
import {
  around,
  circle,
  onClock,
  polygon,
  polyline,
  rect,
} from '../../drawing/paths';
import type { Drawing, Label, Shape } from '../../drawing/types';
import { intervalName, stepName } from '../../theory/intervals';
import { nameInKey, scaleName } from '../../theory/keys';
import { spoken, withSigns } from '../../theory/notes';
import { homeRoot, scaleTones } from '../../theory/scales';
import type { Instrument, Tone } from '../../theory/types';
import type { Action, Frame, Scene } from '../kind';
import { playNote, sounds } from '../scaleSound';

const SEMITONES = Array.from({ length: 12 }, (_, semitones) => semitones);
const SMALLEST = 200;

/** From the centre to the middle of the edge that a step makes. */
const edgeDistance = (radius: number, semitones: number) =>
  radius * Math.cos((semitones * Math.PI) / 12);

function wheelIn({ width, height }: Frame, stops: number[]) {
  const side = Math.min(width, Math.max(SMALLEST, height));
  const centre = { x: side / 2, y: side / 2 };
  const dot = Math.max(12, side * 0.058);
  const size = Math.max(10, Math.round(side * 0.043));
  const radius = side / 2 - dot - size * 1.9;
  const at = (semitones: number, distance = radius) =>
    onClock(centre, distance, semitones / 12);
  const longest = Math.max(...stops.slice(1).map((it, n) => it - stops[n]));
  const hubWidth = 2 * edgeDistance(radius, Math.max(3, longest)) - size * 3.1;
  return { side, centre, dot, size, radius, hubWidth, at };
}

type Wheel = ReturnType<typeof wheelIn>;

const rim = ({ centre, radius, dot, at }: Wheel): Shape[] => [
  { d: circle(centre.x, centre.y, radius), stroke: 'rule' },
  ...SEMITONES.map(it => at(it)).map(({ x, y }): Shape => ({
    d: circle(x, y, dot / 4),
    fill: 'line',
  })),
];

/** A step's name goes inside its edge, or on it if the edge is long and cuts near the middle. */
function step(
  { radius, size, dot, at }: Wheel,
  from: number,
  to: number,
): Shape[] {
  const semitones = to - from;
  const inset = [dot * 0.7 + size * 0.4, size][semitones - 1] ?? 0;
  const place = at((from + to) / 2, edgeDistance(radius, semitones) - inset);
  const label: Label = {
    ...place,
    text: stepName(semitones),
    size,
    fill: 'inkMuted',
    layer: 1,
  };
  const tag = around(place, textWidth(label.text, size) + 7, size * 1.5);
  return inset
    ? [label]
    : [{ d: rect(tag, 4), fill: 'page', stroke: 'accent', layer: 1 }, label];
}

const path = (wheel: Wheel, stops: number[]): Shape[] => [
  { d: polyline(stops.map(it => wheel.at(it))), stroke: 'accent', width: 2 },
  ...stops.slice(1).flatMap((stop, index) => step(wheel, stops[index], stop)),
];

const degree = (
  { radius, size, dot, at }: Wheel,
  tone: Tone,
  blank = false,
): Shape[] => [
  ...(blank
    ? marker(at(tone.semitones), dot, 'other')
    : marker(at(tone.semitones), dot, tone.role, withSigns(tone.note))),
  {
    ...at(tone.semitones, radius + dot + size * 0.95),
    text: withSigns(tone.degree),
    size,
    fill: 'inkMuted',
  },
];

function hub({ centre, hubWidth, size }: Wheel, note: string, words: string) {
  const lines = words.match(/\S.{0,9}(?= |$)|\S+/g) ?? [];
  const top = centre.y - size * lines.length * 0.65;
  return [
    { ...centre, y: top, text: withSigns(note), size: size * 1.8 },
    ...lines.map((text, index) => ({
      ...centre,
      y: top + size * (1.6 + index * 1.15),
      text,
      size: size * 1.1,
    })),
  ].map(label => fitted(label, hubWidth));
}

/** Covers the finished scale with as much of it as has been played. */
function building(wheel: Wheel, tones: Tone[], reached: number): Shape[] {
  const built = tones.slice(0, reached + 1);
  const { note } = tones[reached];
  return [
    { d: rect(around(wheel.centre, wheel.side)), fill: 'page' },
    ...rim(wheel),
    ...path(
      wheel,
      built.map(tone => tone.semitones),
    ),
    ...built.flatMap(tone => degree(wheel, tone)),
    ...hub(wheel, note, intervalName(tones[0].note, note)),
  ];
}

export function drawWheel(
  instrument: Instrument,
  { key, accidentals }: Scene,
  frame: Frame,
): Drawing<Action> {
  const tones = scaleTones(key);
  const stops = [...tones.map(tone => tone.semitones), 12];
  const wheel = wheelIn(frame, stops);
  const { side, radius, dot, at } = wheel;
  const root = homeRoot(key.root, instrument);
  const asked = frame.use === 'question';
  return {
    width: side,
    height: side,
    shapes: [
      { d: polygon(stops.map(it => at(it))), fill: 'accent', opacity: 0.14 },
      ...rim(wheel),
      ...path(wheel, stops),
      ...tones.flatMap((tone, index) =>
        degree(wheel, tone, asked && index > 0),
      ),
      ...hub(wheel, key.root, scaleName(key.scale)),
    ],
    spots: SEMITONES.map(semitones => {
      const tone = tones.find(it => it.semitones === semitones);
      const note = spoken(nameInKey(root + semitones, key, accidentals));
      return {
        ...around(at(semitones), radius * 0.44),
        name: `${note}, ${tone ? intervalName(key.root, tone.note) : 'outside the scale'}`,
        actions: playNote(instrument, root + semitones),
      };
    }),
    overlay: heard => [
      ...(Number(heard.cue) < tones.length
        ? building(wheel, tones, Number(heard.cue))
        : []),
      ...SEMITONES.filter(semitones => sounds(heard, root + semitones))
        .map(it => at(it))
        .flatMap(({ x, y }) => glow(circle(x, y, dot + 3)))
        .map(shape => ({ ...shape, layer: 2 })),
    ],
  };
}
