import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as newId } from 'uuid';
import { useRemote } from '../../contexts/backend';
import { TextField } from '../../controls/TextField';
import { useStable } from '../../controls/useStable';
import { Stack } from '../../Elements';
import { ASK_AGAIN_MS, chordPromptSchema } from '../../model/ai';
import { messageOf } from '../../model/Refusal';
import { JobButton } from './JobButton';
import { useAllowance } from './useAllowance';

const orderOf = (prompt: string, sent = false) => ({
  id: newId(),
  prompt,
  sent,
});

/** An order keeps its id until its job has ended, so neither a double tap nor a retry makes a second. */
export function ChordForm({ onChord }: { onChord: (symbol: string) => void }) {
  const { summary, obstacle, refresh } = useAllowance();
  const [{ sent, ...order }, setOrder] = useState(() => orderOf(''));
  const refusal = chordPromptSchema.safeParse(order.prompt).error?.issues[0];
  const {
    data: job,
    error,
    isFetching,
    refetch,
  } = useRemote(
    ['chordJob', order.id],
    ({ call }) => call('generateChord', order),
    {
      enabled: sent && !refusal,
      staleTime: Infinity,
      refetchInterval: ({ state }) =>
        state.data?.status === 'pending' && ASK_AGAIN_MS,
    },
  );

  const chord = job?.resultChord;
  const deliver = useStable((symbol: string) => {
    Keyboard.dismiss();
    refresh();
    onChord(symbol);
  });
  useEffect(() => (chord ? deliver(chord) : undefined), [chord, deliver]);

  const generate = () =>
    error
      ? refetch()
      : setOrder(
          job?.error ? orderOf(order.prompt, true) : { ...order, sent: true },
        );
  const busy = isFetching || job?.status === 'pending';
  return (
    <Stack $gap={16}>
      <TextField
        label="Chord"
        hint="A name such as F♯m7♭5, or words such as “the Hendrix chord”."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        readOnly={busy}
        value={order.prompt}
        error={sent ? refusal?.message : undefined}
        onChangeText={prompt => setOrder(orderOf(prompt))}
        onSubmitEditing={generate}
      />
      <JobButton
        label="Generate chord diagram"
        look={chord ? 'outlined' : 'filled'}
        busy={busy}
        ending={error ? { error: messageOf(error) } : job}
        obstacle={obstacle}
        summary={summary}
        onPress={generate}
      />
    </Stack>
  );
}
