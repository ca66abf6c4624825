import styled from 'styled-components/native';
import { Heading, Line, Stack } from '../../Elements';
import { withSigns } from '../../theory/notes';
import { AddToDashboard } from '../chords/AddToDashboard';
import { useDiagram } from '../chords/useDiagram';
import { DrawingSetting } from '../fields/DrawingSetting';

const Half = styled.View`
  flex: 1 1 160px;
`;

/** A generated chord's diagrams, to play, swipe through and add as they are shown. */
export function ChordResult({ chord }: { chord: string }) {
  const diagrams = [
    useDiagram('guitar', { chord }),
    useDiagram('piano', { chord }),
  ];
  return (
    <Stack>
      <Heading role="heading" aria-level={2} aria-live="polite">
        {withSigns(chord)}
      </Heading>
      <Line $wrap>
        {diagrams.map(({ kind, config, scene, onAction }) => (
          <Half key={kind.name}>
            <DrawingSetting
              onAction={onAction}
              field={{
                kind: 'drawing',
                label: kind.name,
                height: 250,
                draw: frame => kind.draw(config, scene, frame),
              }}
            />
          </Half>
        ))}
      </Line>
      <AddToDashboard voicings={diagrams.flatMap(it => it.voicing ?? [])} />
    </Stack>
  );
}
