import { useCallback, useMemo } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useViewpoint } from '../../../contexts/session';
import { Display, Heading, Line } from '../../../Elements';
import { unfoundIn } from '../../../reducers/round';
import { spoken, withSigns } from '../../../theory/notes';
import type { Place } from '../../../theory/places';
import { nameIn } from '../../../widgets/drill';
import { Neck } from '../Neck';
import { answerPins } from './pins';
import { Stage } from './Stage';
import type { LiveRound } from './useRound';

const Badge = styled.View`
  min-width: 56px;
  padding: 4px 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.root};
`;

const Task = styled(Heading)`
  flex-shrink: 1;
`;

const Count = styled(Heading)`
  min-width: 4rem;
`;

export function FindTheNote({ round, send }: LiveRound) {
  const { drill, question, answers, askedAfter } = round;
  const note = nameIn(drill, question.pitch, useViewpoint().accidentals);
  const all = question.places.length;
  const found = `${all - unfoundIn(round).length} of ${all}`;
  const pins = useMemo(
    // The tap that ended a note keeps its tick until the next one.
    () =>
      new Map(
        answerPins(answers.slice(Math.min(askedAfter, answers.length - 1))),
      ),
    [answers, askedAfter],
  );
  const tap = useCallback(
    (place: Place) => send({ type: 'answer', place }),
    [send],
  );
  const prompt = (
    <Line>
      <Task>Find every</Task>
      <Animated.View key={askedAfter} entering={ZoomIn.duration(180)}>
        <Badge>
          <Display $bold $centred $tone="onRoot">
            {withSigns(note)}
          </Display>
        </Badge>
      </Animated.View>
      <Count $tone="inkMuted">{found}</Count>
    </Line>
  );
  return (
    <Stage
      {...{ round, send, prompt }}
      aloud={`Find every ${spoken(note)}, ${found} found`}
      hint={
        drill.frets[0] === 0 ? 'Open strings count too' : 'Tap them on the neck'
      }
    >
      <Neck
        label="Neck"
        {...{ drill, pins }}
        likely={question.places}
        onTouch={tap}
      />
    </Stage>
  );
}
