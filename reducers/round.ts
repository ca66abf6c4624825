import { ROUND_MS, type GameId } from '../model/games/catalogue';
import { learn, weightOf, type Knowledge } from '../model/games/knowledge';
import { isWholeNeck } from '../model/games/practice';
import { MOST_PLACES, type GameResult } from '../model/games/results';
import { positionOf, type Place } from '../theory/places';
import { pitchIn, type Drill } from '../widgets/drill';
import { drawQuestion, questionsIn, type Question } from './roundQuestions';

export interface Terms {
  id: string;
  game: GameId;
  drill: Drill;
  timed: boolean;
  playedAt: number;
  /** From earlier rounds. */
  knowledge: Knowledge;
}

/** In both games the player claims that a place is a note. */
interface Claim {
  place: Place;
  pitch: number;
}

export interface Answer extends Claim {
  /** A place that was already tried, or the right note outside the drill, scores nothing. */
  verdict: 'right' | 'wrong' | 'again' | 'outside';
  /** The place that this shows to be known or not, if no earlier answer to the question did. */
  tests?: Place;
}

export interface Round extends Terms {
  phase: 'playing' | 'paused' | 'over';
  /** The milliseconds played up to `at`. */
  elapsed: number;
  at: number;
  question: Question;
  /** Those that scored. */
  answers: Answer[];
  /** How many of them came before this question. */
  askedAfter: number;
  last?: Answer;
}

export type Move =
  | ({ type: 'answer' } & Partial<Claim>)
  | { type: 'tick' | 'pause' | 'resume' | 'finish' };

/** A steady clock's milliseconds, and a random number from 0 to 1. */
interface Moment {
  at: number;
  luck: number;
}

/** The map is of standard tuning, so no other one reads it or adds to it. */
const isMapped = ({ drill }: Terms) => drill.tuning === 'standard';

const having = (answers: Answer[], wanted: Answer['verdict']) =>
  answers.filter(({ verdict }) => verdict === wanted);

function evidenceOf(answers: Answer[], playedAt: number) {
  const tested = (verdict: Answer['verdict']) =>
    having(answers, verdict)
      .flatMap(({ tests }) => tests ?? [])
      .slice(-MOST_PLACES);
  return { hits: tested('right'), misses: tested('wrong'), playedAt };
}

function ask(round: Terms & Partial<Round>, luck: number) {
  const { game, drill, playedAt, question, answers = [] } = round;
  const knowledge = learn(
    [evidenceOf(answers, playedAt)],
    isMapped(round) ? round.knowledge : undefined,
  );
  const all = questionsIn(game, drill);
  const others = all.filter(({ places }) => places[0] !== question?.places[0]);
  return {
    question: drawQuestion(
      others.length > 0 ? others : all,
      place => weightOf(knowledge, place, playedAt),
      luck,
    ),
    askedAfter: answers.length,
  };
}

export const startRound = (terms: Terms, { at, luck }: Moment): Round => ({
  ...terms,
  ...ask(terms, luck),
  phase: 'playing',
  elapsed: 0,
  at,
  answers: [],
});

/** The answers to the present question. */
export const triesOf = ({ answers, askedAfter }: Round) =>
  answers.slice(askedAfter);

export function unfoundIn(round: Round) {
  const tried = triesOf(round).map(({ place }) => place);
  return round.question.places.filter(place => !tried.includes(place));
}

/** A tap on a string that still hides the note was aimed at the nearest such place. */
function aimOf(round: Round, place: Place) {
  const [nearest = place] = unfoundIn(round)
    .filter(other => positionOf(other).string === positionOf(place).string)
    .sort((a, b) => Math.abs(a - place) - Math.abs(b - place));
  return nearest;
}

function verdictOn(round: Round, { place, pitch }: Claim): Answer['verdict'] {
  const { drill, game, answers } = round;
  if (triesOf(round).some(tried => tried.place === place)) {
    return 'again';
  }
  if (pitchIn(drill, place) === pitch) {
    return drill.places.includes(place) ? 'right' : 'outside';
  }
  // The second half of a double tap may land after the note has changed.
  const bounced = game === 'find-the-note' && answers.at(-1)?.place === place;
  return bounced ? 'again' : 'wrong';
}

function answer(round: Round, given: Partial<Claim>, luck: number): Round {
  const { place = round.question.places[0], pitch = round.question.pitch } =
    given;
  const verdict = verdictOn(round, { place, pitch });
  if (verdict === 'again' || verdict === 'outside') {
    return { ...round, last: { place, pitch, verdict } };
  }
  const aim = aimOf(round, place);
  const tested = triesOf(round).some(({ tests }) => tests === aim);
  const last = { place, pitch, verdict, tests: tested ? undefined : aim };
  const next = { ...round, last, answers: [...round.answers, last] };
  return unfoundIn(next).length > 0 ? next : { ...next, ...ask(next, luck) };
}

export const ranOut = ({ timed, elapsed }: Round) =>
  timed && elapsed >= ROUND_MS;

function runClock(round: Round, at: number): Round {
  if (round.phase !== 'playing') {
    return { ...round, at };
  }
  const later = { ...round, at, elapsed: round.elapsed + at - round.at };
  return ranOut(later) ? { ...later, phase: 'over' } : later;
}

/** The clock runs before each move, so an answer that comes too late never scores. */
export function roundReducer(before: Round, move: Move & Moment): Round {
  const round = before.phase === 'over' ? before : runClock(before, move.at);
  if (round.phase === 'over') {
    return round;
  }
  switch (move.type) {
    case 'answer':
      return round.phase === 'playing' ? answer(round, move, move.luck) : round;
    case 'tick':
      return round;
    case 'pause':
      return { ...round, phase: 'paused' };
    case 'resume':
      return { ...round, phase: 'playing' };
    case 'finish':
      return { ...round, phase: 'over' };
  }
}

export function resultOf(round: Round): GameResult {
  const { id, game, drill, answers, playedAt } = round;
  const correct = having(answers, 'right').length;
  const wrong = answers.length - correct;
  return {
    id,
    gameId: game,
    score: correct - wrong,
    correct,
    wrong,
    standard: ranOut(round) && isWholeNeck(drill),
    ...evidenceOf(isMapped(round) ? answers : [], playedAt),
  };
}
