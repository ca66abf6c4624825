import * as z from 'zod/mini';
import { everyIn } from '../theory/neck';
import type { Field } from './kind';

export interface Range {
  min: number;
  max: number;
}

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
      range: Range & { step?: number },
    ): Field<Config> => ({
      kind: 'number',
      ...bind<number>(name, label),
      ...range,
    }),
    /** A choice among a few whole numbers. */
    numbered: (
      name: NamesOf<Config, number>,
      label: string,
      { min, max }: Range,
      labelOf: (value: number) => string = String,
    ): Field<Config> => ({
      kind: 'choice',
      label,
      value: String(config[name]),
      patch: value => bind<number>(name, label).patch(Number(value)),
      options: everyIn([min, max]).map(value => ({
        value: String(value),
        label: labelOf(value),
      })),
    }),
  };
}

/** The schema for a number field's range. */
export const wholeNumber = ({ min, max }: Range) =>
  z.int().check(z.gte(min), z.lte(max));

/** The schema for a choice field's labels. */
export const oneOf = <Name extends string>(labels: Record<Name, unknown>) =>
  z.enum(Object.keys(labels) as Name[]);

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

export const INSTRUMENT_LABELS = { guitar: 'Guitar', piano: 'Piano' };

export const STROKE_LABELS = { block: 'Block', strum: 'Strum', slow: 'Slowly' };
