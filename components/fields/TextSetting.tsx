import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { TextField } from '../../controls/TextField';
import { useStable } from '../../controls/useStable';
import { Detail, Fill, Line, Stack } from '../../Elements';
import type { Field } from '../../widgets/kind';
import { textInputs } from '../lessons/textInputs';
import { useTyping } from './useTyping';

const figure = (count: number) => count.toLocaleString('en-US');

type Rules = Omit<Extract<Field<object>, { kind: 'text' }>, 'kind' | 'patch'>;

interface Props extends Rules {
  /** A line of prose is corrected by the keyboard. Chords and links are not. */
  prose?: boolean;
  /** Where refused text waits for the field to be shown again. */
  unapplied?: Map<string, string>;
  onChange: (text: string) => void;
}

export function TextSetting(props: Props) {
  const { label, hint, placeholder, format, limit, prose = false } = props;
  const { value, unapplied } = props;
  const { notices } = useServices();
  const { text, refusal, type } = useTyping(
    value,
    typed =>
      limit && typed.length > limit
        ? `The limit is ${figure(limit)} characters. Remove ${figure(typed.length - limit)} to keep this text.`
        : props.refusal?.(typed),
    props.onChange,
    unapplied?.get(label + value),
  );

  const leave = useStable(() => {
    unapplied?.delete(label + value);
    if (unapplied && refusal && text !== value) {
      unapplied.set(label + value, text);
      notices.post({
        text: `${label} was not changed. What you typed is still in the widget's settings.`,
      });
    }
  });
  useEffect(() => leave, [leave]);

  const Input = format !== 'line' && textInputs[format];
  const shared = { label, placeholder, value: text };
  return (
    <Stack>
      {Input ? (
        <Input {...shared} onChange={type} />
      ) : (
        <TextField
          {...shared}
          $invalid={Boolean(refusal)}
          autoCapitalize={prose ? 'sentences' : 'none'}
          autoCorrect={prose}
          onChangeText={type}
        />
      )}
      {refusal ? (
        <Detail role="alert" $tone="danger">
          {refusal}
        </Detail>
      ) : null}
      {hint || limit ? (
        <Line $gap={16}>
          <Fill>
            <Detail>{hint}</Detail>
          </Fill>
          {limit ? (
            <Detail $tone={text.length > limit ? 'danger' : undefined}>
              {figure(text.length)} / {figure(limit)}
            </Detail>
          ) : null}
        </Line>
      ) : null}
    </Stack>
  );
}
