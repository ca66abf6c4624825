import { changeAccess } from '../functions/community/access';
import { createDashboard } from '../functions/dashboards/create';
import { dashboardsIn, stamped } from '../functions/dashboards/store';
import { createServer } from '../functions/server';
import { users } from '../functions/store';
import { suggestedTags } from '../model/community/publishing';
import { STARTERS } from '../model/starters';
import { starterContent } from '../model/starters/content';
import type { Admin } from './admin';
import { serverParts } from './functions/parts';
import { DEV_PORTS } from './ports';
import { addAccount } from './seed';

type Sample = [starter: string, title: string, tag: string, copies: number];

const AUTHORS: Record<string, Sample[]> = {
  teacher: [
    ['first-guitar-chords', 'Week one: open chords in G', 'beginner', 12],
    ['keys-and-fifths', 'Round the circle of fifths', 'theory', 7],
    ['modes', 'Seven modes side by side', 'theory', 0],
  ],
  guitarist: [
    ['minor-pentatonic', 'Minor pentatonic workout', 'scales', 5],
    ['caged', 'CAGED up the neck', 'chords', 2],
    ['12-bar-blues', 'Slow blues in A', 'blues', 3],
  ],
  pianist: [
    ['first-piano-scale', 'Your first scale: C major', 'beginner', 1],
    ['ii-v-i', 'ii-V-I voicings', 'jazz', 9],
  ],
};

/** Publishes the starters under sample logins, and adds a moderator. Those that exist are left alone. */
export async function seedCommunity(admin: Admin) {
  const server = createServer(admin.app, serverParts(DEV_PORTS));

  async function publish(ownerId: string, [name, title, tag, copies]: Sample) {
    const id = `sample-${name}`;
    const content = { ...starterContent(STARTERS.get(name)!), title };
    const tags = [...suggestedTags(content), tag];
    await createDashboard(server, { ownerId, id, content });
    await dashboardsIn(admin.db)
      .doc(id)
      .update(stamped({ copyCount: copies }));
    await changeAccess(server, id, () => ({ published: true, tags }));
  }

  for (const id of [...Object.keys(AUTHORS), 'moderator']) {
    if (!(await users(admin.db).doc(id).get()).exists) {
      await addAccount(admin, {
        id,
        displayName: `Sample ${id}`,
        plan: 'plus',
        role: id === 'moderator' ? id : 'member',
      });
      for (const sample of AUTHORS[id] ?? []) {
        await publish(id, sample);
      }
    }
  }
}
