import { linkTo } from '../../model/community/links';
import type { Dashboard } from '../../model/records';
import type { Server } from '../area';
import { accessRecords } from './access';

/** Where other people can open a dashboard: in Community, or else by its link. */
export async function lessonAddress(
  { db, parts }: Server,
  id: string,
  { visibility }: Dashboard,
) {
  if (visibility === 'published') {
    return linkTo({ id }, parts.webOrigin);
  }
  const token =
    visibility === 'shared' &&
    (await accessRecords(db).doc(id).get()).data()?.token;
  return token ? linkTo({ token }, parts.webOrigin) : undefined;
}
