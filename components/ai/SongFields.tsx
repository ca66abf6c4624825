import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../../controls/MenuRow';
import { TextField } from '../../controls/TextField';
import { Detail, Stack } from '../../Elements';
import type { WishProps } from './Description';
import { findSongs } from './findSongs';

/** A title and an artist, typed freely or filled in from the list. */
export function SongFields({ wish, errorOf, onChange }: WishProps) {
  const [search, setSearch] = useState('');
  const wanted = useDeferredValue(search.trim());
  const found = useMemo(() => findSongs(wanted), [wanted]);
  return (
    <Stack $gap={16}>
      <Stack>
        <TextField
          label="Song (optional)"
          placeholder="Search by title or artist"
          autoCapitalize="words"
          autoCorrect={false}
          value={wish.song}
          error={errorOf('song')}
          onChangeText={song => {
            setSearch(song);
            onChange({ song });
          }}
        />
        {wanted ? (
          <View role="group" aria-label="Matching songs">
            {found.map(match => (
              <MenuRow
                key={match.song + match.artist}
                icon="music"
                label={match.song}
                detail={match.artist}
                onPress={() => {
                  setSearch('');
                  onChange(match);
                }}
              />
            ))}
            {found.length === 0 && (
              <Detail>Not in our list. It will be used as you typed it.</Detail>
            )}
          </View>
        ) : null}
      </Stack>
      {wish.song || wish.artist ? (
        <TextField
          label="Artist"
          autoCapitalize="words"
          autoCorrect={false}
          value={wish.artist}
          error={errorOf('artist')}
          onChangeText={artist => onChange({ artist })}
        />
      ) : null}
    </Stack>
  );
}
