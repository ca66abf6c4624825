import type { User } from '../../model/user';
import type { Context, Server } from '../area';
import { NotSignedIn } from '../caller';
import { users } from '../store';
import { tryEach } from '../tryEach';
import { ignoreMissingLogin } from './signIn';

/** The record goes last: while it is there, marked, the job can be taken up again. */
async function erase(server: Server, user: User) {
  const record = users(server.db).doc(user.id);
  await record.update({ deleting: true });
  await tryEach(server.areas, area => area.eraseUser?.(server, user));
  await server.auth.deleteUser(user.id).catch(ignoreMissingLogin);
  await server.db.recursiveDelete(record);
}

/** The id guards against a sign-in that changed in another tab. Asking twice is no error. */
export async function deleteAccount(context: Context, { id }: { id: string }) {
  const { db, caller } = context;
  if (caller.claimedId !== id) {
    throw new NotSignedIn();
  }
  const user = await caller.find();
  if (user) {
    await erase(context, user);
  } else if ((await users(db).doc(id).get()).exists) {
    throw new NotSignedIn();
  }
}

export async function finishDeletions(server: Server) {
  const begun = await users(server.db).where('deleting', '==', true).get();
  await tryEach(begun.docs, user => erase(server, user.data()));
}
