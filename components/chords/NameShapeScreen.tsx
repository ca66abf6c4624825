import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { Column, Screen } from '../../controls/Screen';
import { Detail, Display, Fill, Line } from '../../Elements';
import { fullName } from '../../theory/chords/about';
import { everyIn } from '../../theory/neck';
import { MIDDLE_C, withSigns } from '../../theory/notes';
import type { Instrument } from '../../theory/types';
import { soundingSymbol } from '../../theory/voicings';
import { readFrets } from '../../theory/voicings/frets';
import { ownShapeFields } from '../../widgets/chordDiagram/fields';
import type { ScreenProps } from '../navigation/routes';
import { SoundBanner } from '../sound/SoundBanner';
import { ActionBar } from './ActionBar';
import { Fields } from './Fields';
import { instrumentFrom, INSTRUMENTS, PARTS } from './instruments';
import type { ChordRoutes } from './routes';
import { useDiagram } from './useDiagram';

const blank = (instrument: Instrument) => ({
  shape:
    instrument === 'guitar' ? { frets: readFrets('xxxxxx') } : { notes: [] },
});

export default function NameShapeScreen({
  route,
}: ScreenProps<ChordRoutes['NameShape']>) {
  const navigation = useNavigation();
  const instrument = instrumentFrom(route.params.instrument);
  const diagrams = {
    guitar: useDiagram('guitar', blank('guitar')),
    piano: useDiagram('piano', blank('piano')),
  };
  const { scene, chord, voicing, configure, onAction, play } =
    diagrams[instrument];
  const { sound } = useServices();
  useEffect(
    () => sound.prepare(instrument, everyIn([MIDDLE_C - 20, MIDDLE_C + 16])),
    [sound, instrument],
  );

  const count = voicing?.notes.length ?? 0;
  const symbol = voicing && soundingSymbol(chord, voicing);
  const advice = count < 3 ? 'Tap some notes' : 'Try changing a note';

  const answer = (
    <Line>
      <Fill role="status" aria-live="polite">
        <Display $tone={symbol ? 'ink' : 'inkMuted'}>
          {symbol ? withSigns(symbol) : count < 3 ? '?' : 'No name'}
        </Display>
        <Detail numberOfLines={1}>{symbol ? fullName(chord) : advice}</Detail>
      </Fill>
      <Button
        label="Clear"
        disabled={count === 0}
        onPress={() => configure(blank(instrument))}
      />
    </Line>
  );
  return (
    <Screen title="Name this shape" filters={answer}>
      <SoundBanner />
      <Column width={instrument === 'piano' ? 1140 : undefined}>
        <Choice
          label="Instrument"
          options={INSTRUMENTS}
          value={instrument}
          onChange={other =>
            navigation.navigate('NameShape', { instrument: other })
          }
        />
        {voicing && (
          <Fields
            fields={ownShapeFields(PARTS[instrument], chord, voicing, scene)}
            onAction={onAction}
          />
        )}
      </Column>
      <ActionBar voicing={count > 0 ? voicing : undefined} onPlay={play} />
    </Screen>
  );
}
