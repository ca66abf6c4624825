import type { Field } from './kind';

type NamesOf<Config, Value> = {
  [Name in keyof Config]: Config[Name] extends Value ? Name : never;
}[keyof Config];

/** Builds the fields that edit one entry of a config each. */
export function fieldsOf<Config>(config: Config) {
  const bind = <Value>(name: NamesOf<Config, Value>, label: string) => ({
    label,
    value: config[name] as Value,
    patch: (value: Value) => ({ [name]: value }) as Partial<Config>,
  });
  return {
    toggle: (name: NamesOf<Config, boolean>, label: string): Field<Config> => ({
      kind: 'toggle',
      ...bind<boolean>(name, label),
    }),
    /** `choice('labels', 'Labels', { note: 'Notes', degree: 'Degrees' })` */
    choice: <Name extends NamesOf<Config, string>>(
      name: Name,
      label: string,
      labels: Partial<Record<Config[Name] & string, string>>,
    ): Field<Config> => ({
      kind: 'choice',
      ...bind<string>(name, label),
      options: Object.entries(labels).map(([value, text]) => ({
        value,
        label: String(text),
      })),
    }),
    number: (
      name: NamesOf<Config, number>,
      label: string,
      range: { min: number; max: number; step?: number },
    ): Field<Config> => ({
      kind: 'number',
      ...bind<number>(name, label),
      ...range,
    }),
  };
}

export const INSTRUMENT_LABELS = { guitar: 'Guitar', piano: 'Piano' };

export const STROKE_LABELS = { block: 'Block', strum: 'Strum', slow: 'Slowly' };
