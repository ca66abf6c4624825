import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../../contexts/services';
import { useViewpoint } from '../../../contexts/session';
import { NoteGrid } from '../../../controls/NoteGrid';
import { useWide } from '../../../controls/useWide';
import { Detail, Heading, Stack } from '../../../Elements';
import { everyIn } from '../../../theory/neck';
import { pitchClass } from '../../../theory/notes';
import { strike } from '../../../theory/phrase';
import { midiIn, nameIn } from '../../../widgets/drill';
import { pinned } from '../drawNeck';
import { Neck } from '../Neck';
import { placeName } from '../words';
import { answerPins } from './pins';
import { Stage } from './Stage';
import type { LiveRound } from './useRound';
import { useTypedNote } from './useTypedNote';

const Listener = styled.View`
  flex: 1;
  outline-width: 0;
`;

export function NameTheFret({ round, send }: LiveRound) {
  const { drill, question, answers } = round;
  const { sound } = useServices();
  const { accidentals } = useViewpoint();
  const hasKeyboard = useWide() && Platform.OS === 'web';
  const { letter, answer, listener } = useTypedNote(note =>
    send({ type: 'answer', pitch: pitchClass(note) }),
  );
  const pins = useMemo(
    () =>
      new Map([
        ...answerPins(answers.slice(-1)),
        ...pinned(question.places, 'asked'),
      ]),
    [answers, question],
  );
  useEffect(
    () => sound.play(strike('guitar', [midiIn(drill, question.places[0])])),
    [sound, drill, question],
  );

  const where = placeName(question.places[0]);
  const grid = (
    <Stack>
      <NoteGrid
        label="Your answer"
        names={everyIn([0, 11]).map(pitch => nameIn(drill, pitch, accidentals))}
        onPick={answer}
      />
      {hasKeyboard && (
        <Detail $centred>Or type it: C then Enter, C# or Db.</Detail>
      )}
    </Stack>
  );
  return (
    <Listener {...listener}>
      <Stage
        {...{ round, send }}
        prompt={
          <Heading>
            {letter ? `${letter}… now Enter, # or b` : 'Which note is this?'}
          </Heading>
        }
        aloud={`${where}: which note?`}
        hint="Tap the fret to hear it again"
        answers={grid}
      >
        <Neck label="Neck" drill={drill} pins={pins} />
      </Stage>
    </Listener>
  );
}
