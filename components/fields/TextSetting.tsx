import { useCallback, useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { useUnapplied, type RefusedText } from '../../contexts/unapplied';
import { FieldError, TextField } from '../../controls/TextField';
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
  /** A widget's refused text waits for the field to be shown again. */
  widgetId?: string;
  onChange: (text: string) => void;
}

export function TextSetting(props: Props) {
  const { label, hint, placeholder, format, limit, prose = false } = props;
  const { value, widgetId } = props;
  const { notices } = useServices();
  const { refused } = useUnapplied();
  const isOwn = useCallback(
    (one: RefusedText) => one.widgetId === widgetId && one.label === label,
    [widgetId, label],
  );
  const { text, refusal, type } = useTyping(
    value,
    typed =>
      limit && typed.length > limit
        ? `The limit is ${figure(limit)} characters. Remove ${figure(typed.length - limit)} to keep this text.`
        : props.refusal?.(typed),
    props.onChange,
    refused.get().find(one => isOwn(one) && one.value === value)?.text,
  );

  const reason = text === value ? undefined : refusal;
  useEffect(() => {
    const own =
      widgetId && reason ? { widgetId, label, value, text, reason } : [];
    refused.set(
      refused
        .get()
        .filter(one => !isOwn(one))
        .concat(own),
    );
  }, [refused, isOwn, widgetId, label, value, text, reason]);

  const leave = useStable(() => {
    if (widgetId && reason) {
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
      <FieldError text={refusal} />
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
