import { View } from 'react-native';
import styled from 'styled-components/native';
import { MenuRow } from '../../controls/MenuRow';
import { TextField } from '../../controls/TextField';
import { Body, Detail, Fill, Line, Stack } from '../../Elements';
import { AI_LIMITS, type Wish } from '../../model/ai';

const EXAMPLES = [
  ['guitar-pick', 'Slow blues in A'],
  ['piano', 'Pop ballad in E♭ for beginner piano'],
  ['music-clef-treble', 'Advanced jazz guitar in B♭'],
  ['guitar-acoustic', 'Folk waltz on G, Em, C and D'],
] as const;

const Paragraph = styled(TextField)`
  height: 7rem;
`;

export interface WishProps {
  wish: Wish;
  errorOf: (field: keyof Wish) => string | undefined;
  onChange: (change: Partial<Wish>) => void;
}

export function Description({ wish, errorOf, onChange }: WishProps) {
  const { length } = wish.prompt.trim();
  return (
    <Stack>
      <Paragraph
        label="Describe the music"
        placeholder="What would you like to play?"
        multiline
        value={wish.prompt}
        error={errorOf('prompt')}
        onChangeText={prompt => onChange({ prompt })}
      />
      <Line $gap={16}>
        <Fill>
          <Detail>Style, key, chords or level</Detail>
        </Fill>
        <Detail $tone={length > AI_LIMITS.prompt ? 'danger' : undefined}>
          {length} / {AI_LIMITS.prompt}
        </Detail>
      </Line>
    </Stack>
  );
}

export const Examples = ({ onChange }: Pick<WishProps, 'onChange'>) => (
  <View>
    <Body $bold>Or try an example</Body>
    {EXAMPLES.map(([icon, prompt]) => (
      <MenuRow
        key={prompt}
        icon={icon}
        label={prompt}
        onPress={() => onChange({ prompt })}
      />
    ))}
  </View>
);
