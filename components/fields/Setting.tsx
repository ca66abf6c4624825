import { useId } from 'react';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Choice } from '../../controls/Choice';
import { Labelled } from '../../controls/Labelled';
import { NoteGrid } from '../../controls/NoteGrid';
import { Range } from '../../controls/Range';
import { Select } from '../../controls/Select';
import { SwitchRow } from '../../controls/SwitchRow';
import { Detail, Line, Stack } from '../../Elements';
import { pitchClass } from '../../theory/notes';
import type { Action, Field } from '../../widgets/kind';
import { DrawingSetting } from './DrawingSetting';
import { TextSetting } from './TextSetting';

/** More options than this go into a picker. */
const MOST_IN_VIEW = 7;

interface Props {
  field: Field<object>;
  widgetId?: string;
  /** Actions with the same `run` undo as one. */
  onAction: (action: Action, run?: string) => void;
}

/** Shows any field that a widget lists. */
export function Setting({ field, widgetId, onAction }: Props) {
  const run = useId();
  const { label } = field;
  const setting =
    <Value,>(patch: (value: Value) => object, within?: string) =>
    (value: Value) =>
      onAction({ type: 'configure', patch: patch(value) }, within);

  switch (field.kind) {
    case 'toggle':
      return (
        <SwitchRow
          {...field}
          on={field.value}
          onChange={setting(field.patch)}
        />
      );
    case 'choice': {
      const Options = field.options.length > MOST_IN_VIEW ? Select : Choice;
      return (
        <Labelled {...field}>
          <Options {...field} onChange={setting(field.patch)} />
        </Labelled>
      );
    }
    case 'note':
      return (
        <Labelled {...field}>
          <NoteGrid
            {...field}
            chosen={pitchClass(field.value)}
            onPick={setting(field.patch)}
          />
        </Labelled>
      );
    case 'number':
      return (
        <Stack>
          <Range {...field} onChange={setting(field.patch, run)} />
          {field.hint ? <Detail>{field.hint}</Detail> : null}
        </Stack>
      );
    case 'text':
      return (
        <TextSetting
          {...field}
          widgetId={widgetId}
          onChange={setting(field.patch, run)}
        />
      );
    case 'actions':
      return (
        <Labelled label={label}>
          <Line role="group" aria-label={label} $wrap>
            {field.options.map((option, index) => (
              <Button
                key={index}
                grow
                label={option.label}
                onPress={() => option.value.forEach(action => onAction(action))}
              />
            ))}
          </Line>
        </Labelled>
      );
    case 'drawing':
      return (
        <Labelled {...field}>
          <DrawingSetting field={field} onAction={onAction} />
        </Labelled>
      );
    case 'problems':
      return (
        field.lines.length > 0 && (
          <Callout tone="caution" text={label}>
            {field.lines.map((line, index) => (
              <Detail key={index}>{line}</Detail>
            ))}
          </Callout>
        )
      );
  }
}
