// A stand-in for a language model. It knows no songs, only a few stock progressions.
import { Router } from 'express';
import { setTimeout as pause } from 'node:timers/promises';
import type { Wish } from '../../model/ai';
import { BLANK } from '../../model/content';
import { parseChord } from '../../theory/chords';
import { namedKeys } from '../../theory/namedKeys';
import { likeliestKey } from '../../theory/progression/likeliestKey';
import { followKey } from '../../theory/transpose';

/** In C. */
const STOCK = {
  blues: { 'Twelve bars': 'C7 C7 C7 C7 F7 F7 C7 C7 G7 F7 C7 G7' },
  jazz: { Head: 'Dm7 G7 Cmaj7 Cmaj7', Turnaround: 'Em7 Am7 Dm7 G7' },
  folk: { Verse: 'C C F C C G F C' },
  pop: { Verse: 'C G Am F', Chorus: 'F G C Am F G C C' },
};

const TIPS = [
  'Loop the progression, and play once on each bar until every change is on time.',
  'Solo over it with three notes of the scale, then add the rest.',
  'The stand-in model wrote this. It knows no songs.',
];

function musicFor(prompt: string) {
  const typed = prompt
    .replace(/\b(in|of) \S+|^A (?=[a-z])/g, '')
    .split(/[\s,|.:–-]+/)
    .flatMap(word => (/^[A-G]/.test(word) && parseChord(word)) || []);
  const named = namedKeys(prompt).at(-1);
  if (typed.length > 1) {
    const key =
      named && typed.some(({ root }) => root === named.root)
        ? { root: named.root, scale: named.scale ?? 'major' }
        : (likeliestKey(typed, BLANK.key, 'sharps') ?? BLANK.key);
    const bars = typed.map(({ symbol }) => [symbol]);
    return { key, sections: [{ name: 'Your chords', bars }] };
  }
  const [style, parts] = Object.entries(STOCK).find(
    ([name]) => name === 'pop' || prompt.toLowerCase().includes(name),
  )!;
  const from = { root: 'C', scale: style === 'blues' ? 'blues' : 'major' };
  const key = { root: named?.root ?? 'C', scale: named?.scale ?? from.scale };
  const sections = Object.entries(parts).map(([name, chords]) => ({
    name,
    bars: chords.split(' ').map(symbol => [followKey(symbol, from, key)]),
  }));
  return { key, sections };
}

function briefFor({ prompt, song, artist }: Wish) {
  const said = (words: RegExp) => words.exec(prompt.toLowerCase())?.[0];
  const title = (song || prompt || artist).slice(0, 60);
  return {
    ...musicFor(prompt),
    title: title[0].toUpperCase() + title.slice(1),
    tempo: said(/slow|ballad/) ? 66 : 104,
    beats: said(/waltz/) ? 3 : 4,
    instrument: said(/piano/) ?? 'guitar',
    level: said(/beginner|advanced/) ?? 'intermediate',
    tips: TIPS,
  };
}

const chordFor = ({ prompt }: Wish) =>
  /hendrix/i.test(prompt) ? 'E7#9' : null;

/** `POST /faults {words, fault}` makes it `fail`, `stall` or `stop` on prompts with those words, until it is posted without a fault. */
export function modelRoutes() {
  const faults = new Map<string, string | undefined>();
  const faultOn = (prompt: string) =>
    [...faults].find(([words, fault]) => fault && prompt.includes(words))?.[1];
  return Router()
    .post('/faults', ({ body: { words = '', fault } }, response) => {
      response.json([...faults.set(words, fault)]);
    })
    .post('/v1/chat/completions', async ({ body, socket }, response) => {
      const wish: Wish = JSON.parse(body.messages[1].content);
      while (faultOn(wish.prompt) === 'stall' && !socket.destroyed) {
        await pause(50);
      }
      if (faultOn(wish.prompt) === 'stop') {
        socket.destroy();
        return;
      }
      const { name } = body.response_format.json_schema;
      const answerTo = name === 'chord' ? chordFor : briefFor;
      const content = faultOn(wish.prompt)
        ? 'The stand-in was told to fail.'
        : JSON.stringify({ answer: answerTo(wish) });
      response.json({
        choices: [{ finish_reason: 'stop', message: { content } }],
      });
    });
}
