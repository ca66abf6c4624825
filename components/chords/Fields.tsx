import type { Action, Field } from '../../widgets/kind';
import { Setting } from '../fields/Setting';

interface Props {
  fields: Field<object>[];
  onAction: (action: Action) => void;
}

/** Some of a widget's settings, outside any sheet. */
export function Fields({ fields, onAction }: Props) {
  return fields.map(field => (
    <Setting key={field.label} field={field} onAction={onAction} />
  ));
}
