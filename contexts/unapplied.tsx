// What was typed but is no part of the dashboard. It outlives sheets and cards, until the Editor closes.
import { createContext, use, useState, type PropsWithChildren } from 'react';
import { watchable } from '../services/watchable';

export interface RefusedText {
  widgetId: string;
  label: string;
  /** What it would replace. */
  value: string;
  text: string;
  reason: string;
}

const nothingYet = () => ({
  refused: watchable<RefusedText[]>([]),
  forms: new Map<string, unknown>(),
});

const UnappliedContext = createContext(nothingYet());

export function UnappliedProvider({ children }: PropsWithChildren) {
  const [unapplied] = useState(nothingYet);
  return <UnappliedContext value={unapplied}>{children}</UnappliedContext>;
}

export const useUnapplied = () => use(UnappliedContext);

/** A sheet's form. Whatever the user has changed is there when it opens again. */
export function useKeptForm<Form extends object>(name: string, defaults: Form) {
  const { forms } = useUnapplied();
  const [changed, setChanged] = useState(forms.get(name) as Partial<Form>);
  function change(patch: Partial<Form>) {
    const next = { ...changed, ...patch };
    forms.set(name, next);
    setChanged(next);
  }
  return [{ ...defaults, ...changed } as Form, change] as const;
}
