import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { useViewpoint } from '../../contexts/session';
import { Loading } from '../../controls/States';
import { browse } from '../../theory/voicings/library';
import type { FilterProps } from './FilterSheet';
import { FilteredOut, Unreadable } from './NoChords';
import { searchChords } from './search';
import { usePages } from './usePages';
import { useScreenful, VoicingList } from './VoicingList';

interface Props extends FilterProps {
  search: string;
  onSearch: (text: string) => void;
}

/** Only the chords that come near the screen are ever worked out. */
export function Results({ search, onSearch, ...filtering }: Props) {
  const { instrument, filters } = filtering;
  const navigation = useNavigation();
  const { accidentals } = useViewpoint();
  const symbols = useMemo(
    () => searchChords(search, instrument, accidentals),
    [search, instrument, accidentals],
  );
  const { items, done, more } = usePages(
    useCallback(
      () => browse(instrument, symbols, filters),
      [instrument, symbols, filters],
    ),
    useScreenful(instrument).tiles,
  );
  // While it waits behind Home, one screenful is enough.
  const [seen, setSeen] = useState(navigation.isFocused);
  useFocusEffect(useCallback(() => startTransition(() => setSeen(true)), []));
  const nothing =
    symbols.length > 0 ? (
      <FilteredOut {...filtering} symbols={symbols} />
    ) : (
      <Unreadable text={search} onPick={onSearch} />
    );
  return (
    <VoicingList
      instrument={instrument}
      sections={[{ items }]}
      subject={JSON.stringify([instrument, search, filters])}
      onWantsMore={seen ? more : undefined}
      onPress={({ id }) =>
        navigation.navigate('Chord', { instrument, voicing: id })
      }
      ListEmptyComponent={done ? nothing : <Loading />}
    />
  );
}
