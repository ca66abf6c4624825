import type { GameId } from '../model/games/catalogue';
import type { Place } from '../theory/places';
import { pitchIn, type Drill } from '../widgets/drill';

/** A note with all of its places, to find; or with one of them, to name. */
export interface Question {
  pitch: number;
  places: Place[];
}

export function questionsIn(game: GameId, drill: Drill): Question[] {
  const pitchOf = (place: Place) => pitchIn(drill, place);
  return game === 'name-the-fret'
    ? drill.places.map(place => ({ pitch: pitchOf(place), places: [place] }))
    : [...new Set(drill.places.map(pitchOf))].map(pitch => ({
        pitch,
        places: drill.places.filter(place => pitchOf(place) === pitch),
      }));
}

/** Draws lots, in which a question weighs as much as its heaviest place. `luck` is from 0 to 1. */
export function drawQuestion(
  questions: Question[],
  weigh: (place: Place) => number,
  luck: number,
) {
  let total = 0;
  const ends = questions.map(
    ({ places }) => (total += Math.max(...places.map(weigh))),
  );
  return questions[ends.findIndex(end => end >= luck * total)];
}
