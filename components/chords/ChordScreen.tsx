import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../controls/Screen';
import { parseChord } from '../../theory/chords';
import { withSigns } from '../../theory/notes';
import { voicingsOf } from '../../theory/voicings';
import type { ScreenProps } from '../navigation/routes';
import { SoundBanner } from '../sound/SoundBanner';
import { ChordDetail } from './ChordDetail';
import { instrumentFrom } from './instruments';
import { OutOfReach, Unreadable } from './NoChords';
import type { ChordRoutes } from './routes';

export default function ChordScreen({
  route: { params },
}: ScreenProps<ChordRoutes['Chord']>) {
  const navigation = useNavigation();
  const [name] = params.voicing.split('_');
  const chord = parseChord(name);
  if (!chord) {
    return (
      <Screen title="Chord">
        <Unreadable
          text={name}
          onPick={voicing =>
            navigation.navigate('Chord', { ...params, voicing })
          }
        />
      </Screen>
    );
  }
  const all = voicingsOf(instrumentFrom(params.instrument), chord.symbol);
  const first = all.find(({ id }) => id === params.voicing) ?? all[0];
  return (
    <Screen title={withSigns(chord.symbol)}>
      <SoundBanner />
      {first ? (
        <ChordDetail key={first.instrument + first.name} first={first} />
      ) : (
        <OutOfReach />
      )}
    </Screen>
  );
}
