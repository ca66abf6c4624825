import { descends, editIdOf, extended } from './lineage';
import { allows, type Plan } from './plans';
import {
  currentEdit,
  editedFields,
  type Dashboard,
  type Version,
} from './records';
import type { Edit, Snapshot } from './snapshot';

const AUTOMATIC_MS = 10 * 60_000;

/** A dashboard after a change on the server, and the versions that the change made. */
export interface Outcome {
  dashboard: Dashboard;
  versions?: Version[];
}

export const amended = <Given extends Outcome>(
  outcome: Given,
  fields: Partial<Dashboard>,
): Given => ({
  ...outcome,
  dashboard: { ...outcome.dashboard, ...fields },
});

export function withVersion(
  { dashboard, versions = [] }: Outcome,
  kind: Version['kind'],
  snapshot: Snapshot,
  now: number,
): Required<Outcome> {
  const number = (dashboard.versionCount ?? 0) + 1;
  return {
    dashboard: { ...dashboard, versionCount: number },
    versions: [...versions, { number, kind, snapshot, createdAt: now }],
  };
}

/** Keeps an edit that is or was current, and starts the wait for the next automatic version. */
export const recorded = (
  outcome: Outcome,
  kind: Version['kind'],
  now: number,
  edit = currentEdit(outcome.dashboard),
) =>
  amended(withVersion(outcome, kind, edit.snapshot, now), {
    versioned: { editId: editIdOf(edit), at: now },
  });

const isKept = ({ versioned, setAside }: Dashboard, edit: Edit) =>
  [versioned, ...setAside].some(kept => kept?.editId === editIdOf(edit));

export const isVersionDue = (
  { versioned, createdAt }: Dashboard,
  now: number,
) => now - (versioned?.at ?? createdAt) >= AUTOMATIC_MS;

/** After an edit. It prefers what the edit replaced, which is how the last sitting ended. */
export const withAutomatic = (
  dashboard: Dashboard,
  replaced: Edit,
  now: number,
): Outcome =>
  isVersionDue(dashboard, now)
    ? recorded(
        { dashboard },
        'automatic',
        now,
        isKept(dashboard, replaced) ? undefined : replaced,
      )
    : { dashboard };

export const canRead = (plan: Plan, { kind }: Version) =>
  kind === 'conflict' || allows(plan, 'history');

/** Makes a version current, after keeping what it replaces. One writer restores once. */
export function restored(
  dashboard: Dashboard,
  { snapshot }: Version,
  { writer, plan, now }: { writer: string; plan: Plan; now: number },
): Outcome {
  if (descends(dashboard, { lineage: extended([], writer) })) {
    return { dashboard };
  }
  const replaced = currentEdit(dashboard);
  let outcome = { dashboard };
  if (!allows(plan, 'history')) {
    outcome = recorded(outcome, 'conflict', now);
  } else if (!isKept(dashboard, replaced)) {
    outcome = recorded(outcome, 'automatic', now);
  }
  const lineage = extended(dashboard.lineage, writer);
  const fields = editedFields({
    ...replaced,
    snapshot,
    lineage,
    editedAt: now,
  });
  return recorded(amended(outcome, fields), 'restored', now);
}
