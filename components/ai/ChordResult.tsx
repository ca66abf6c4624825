import styled from 'styled-components/native';
import { Heading, Line, Stack } from '../../Elements';
import { usualVoicings } from '../../model/ai';
import { withSigns } from '../../theory/notes';
import type { Voicing } from '../../theory/voicings';
import { AddToDashboard } from '../chords/AddToDashboard';
import { useDiagram } from '../chords/useDiagram';
import { DrawingSetting } from '../fields/DrawingSetting';

const Half = styled.View`
  flex: 1 1 160px;
`;

function Diagram({ instrument, name }: Voicing) {
  const { kind, config, scene, onAction } = useDiagram(instrument, {
    chord: name,
  });
  return (
    <Half>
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
  );
}

export function ChordResult({ symbol }: { symbol: string }) {
  const voicings = usualVoicings(symbol);
  return (
    <Stack>
      <Heading role="heading" aria-level={2} aria-live="polite">
        {withSigns(symbol)}
      </Heading>
      <Line $wrap>
        {voicings.map(voicing => (
          <Diagram key={voicing.id} {...voicing} />
        ))}
      </Line>
      <AddToDashboard voicings={voicings} />
    </Stack>
  );
}
