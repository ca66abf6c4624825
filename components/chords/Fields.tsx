import { useState } from 'react';
import type { Action, Field } from '../../widgets/kind';
import { Setting } from '../fields/Setting';

interface Props {
  fields: Field<object>[];
  onAction: (action: Action) => void;
}

/** Some of a widget's settings, outside any sheet. */
export function Fields({ fields, onAction }: Props) {
  const [unapplied] = useState(() => new Map<string, string>());
  return fields.map(field => (
    <Setting key={field.label} {...{ field, unapplied, onAction }} />
  ));
}
