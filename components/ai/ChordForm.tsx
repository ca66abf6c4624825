import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useWatch } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { TextField } from '../../controls/TextField';
import { Detail, Stack } from '../../Elements';
import { chordPromptSchema } from '../../model/ai';
import { JobButton } from './JobButton';
import { CARRIES_ON } from './Progress';
import { useAllowance } from './useAllowance';
import { useBuilder, useEnding, useSeenEnding } from './useBuilder';

/** `onChord` gets a chord that arrives while the form is in front. */
export function ChordForm({ onChord }: { onChord?: (symbol: string) => void }) {
  const { state, edit, start, stopWaiting } = useBuilder('chord');
  const { wish, id, cutOff, made, ending } = useWatch(state);
  const { summary, obstacle, refresh } = useAllowance();
  const [tried, setTried] = useState(false);
  useEnding('chord', refresh);
  useSeenEnding('chord', ({ resultChord }) => {
    if (resultChord) {
      Keyboard.dismiss();
      onChord?.(resultChord);
    }
  });

  const refusal = chordPromptSchema.safeParse(wish.prompt).error?.issues[0];
  const generate = () => (refusal ? setTried(true) : obstacle || start());
  const shownBelow = !onChord && made?.prompt === wish.prompt;
  return (
    <Stack $gap={16}>
      <TextField
        label="Chord"
        hint="A name such as F♯m7♭5, or words such as “the Hendrix chord”."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        readOnly={Boolean(id)}
        value={wish.prompt}
        error={tried ? refusal?.message : undefined}
        onChangeText={prompt => {
          setTried(false);
          edit({ prompt });
        }}
        onSubmitEditing={generate}
      />
      {cutOff ? (
        <Callout tone="caution" text={cutOff}>
          <Detail>{CARRIES_ON}</Detail>
          <Button label="Stop waiting" onPress={stopWaiting} />
        </Callout>
      ) : (
        <JobButton
          label="Generate chord diagram"
          look={shownBelow ? 'outlined' : 'filled'}
          busy={Boolean(id)}
          ending={ending}
          obstacle={obstacle}
          summary={summary}
          onPress={generate}
        />
      )}
    </Stack>
  );
}
