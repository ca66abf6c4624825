import { randomBytes } from 'node:crypto';
import type { CallInput } from '../../model/calls';
import { publishRefusal } from '../../model/community/publishing';
import { SAME_AS_TAKEN_DOWN, TAKEN_DOWN } from '../../model/community/records';
import type { Feature } from '../../model/plans';
import { Refusal } from '../../model/Refusal';
import { contentOf } from '../../model/snapshot';
import type { Context } from '../area';
import { NOT_FOUND } from '../dashboards/store';
import { changeAccess, type Decide } from './access';
import { repeatsTakedown } from './takedowns';

const TOKEN_BYTES = 16;

type Target = { id: string };

/** On any plan, so that a downgrade leaves nothing stuck in public. */
async function asOwner(context: Context, id: string, decide: Decide) {
  const user = await context.caller.user();
  return changeAccess(context, id, (access, dashboard) => {
    if (dashboard.ownerId !== user.id || dashboard.deletedAt !== null) {
      throw new Refusal(NOT_FOUND);
    }
    return decide(access, dashboard);
  });
}

async function openUp(
  context: Context,
  feature: Feature,
  id: string,
  decide: Decide,
) {
  await context.caller.userWith(feature);
  return asOwner(context, id, async (access, dashboard) => {
    if (access.takenDown) {
      throw new Refusal(TAKEN_DOWN);
    }
    if (await repeatsTakedown(context.db, dashboard)) {
      throw new Refusal(SAME_AS_TAKEN_DOWN);
    }
    return decide(access, dashboard);
  });
}

export const readAccess = (context: Context, { id }: Target) =>
  asOwner(context, id, () => ({}));

export const share = (context: Context, { id }: Target) =>
  openUp(context, 'share', id, ({ token }) => ({
    token: token ?? randomBytes(TOKEN_BYTES).toString('hex'),
  }));

export const revokeLink = (context: Context, { id }: Target) =>
  asOwner(context, id, () => ({ token: null }));

export const publish = (context: Context, { id, tags }: CallInput<'publish'>) =>
  openUp(context, 'publish', id, (_, dashboard) => {
    const refusal = publishRefusal(contentOf(dashboard));
    if (refusal) {
      throw new Refusal(refusal);
    }
    return { published: true, tags };
  });

export const unpublish = (context: Context, { id }: Target) =>
  asOwner(context, id, () => ({ published: false }));
