import * as z from 'zod/mini';
import type { Card } from '../community/card';
import { tagsSchema } from '../community/publishing';
import {
  complaintSchema,
  sourceSchema as source,
  type Access,
  type Report,
  type Viewing,
} from '../community/records';
import { idSchema as id } from '../records';
import { takes } from './contract';

export const communityCalls = {
  readAccess: takes(z.object({ id })).gives<Access>(),
  share: takes(z.object({ id })).gives<Access>(),
  revokeLink: takes(z.object({ id })).gives<Access>(),
  publish: takes(z.object({ id, tags: tagsSchema })).gives<Access>(),
  unpublish: takes(z.object({ id })).gives<Access>(),

  /** Null if it is not, or no longer, there to see. */
  viewDashboard: takes(source).gives<Viewing | null>(),
  /** A repeat with the same `copyId` changes nothing. */
  copyDashboard: takes(z.object({ source, copyId: id })).gives(),
  /** The lessons whose links the caller has opened, the latest first. */
  listLessons: takes(z.void()).gives<(Card & { token: string })[]>(),
  forgetLesson: takes(source).gives(),

  hideAuthor: takes(source).gives(),
  showAuthor: takes(z.object({ authorId: id })).gives(),
  report: takes(z.object({ source, ...complaintSchema.shape })).gives(),
  /** The oldest first. */
  listReports: takes(z.void()).gives<Report[]>(),
  closeReports: takes(z.object({ id, takeDown: z.boolean() })).gives(),
};
