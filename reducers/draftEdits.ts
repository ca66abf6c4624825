import type { Content, Widget } from '../model/content';
import { placeSeeds, withCopy, without } from '../model/grid';
import { nudged, pulled, type Pull, type View } from '../model/gridView';
import type { Key } from '../theory/types';
import type { Seed } from '../widgets/kind';

/** Without an id, `setKey` is for the dashboard. With one, it is for the key that the widget shows. */
export type Edit =
  | { type: 'rename'; title: string }
  | { type: 'setKey'; key: Key; id?: string }
  | { type: 'follow'; id: string; follows: boolean }
  | { type: 'caption'; id: string; caption: string }
  | { type: 'configure'; id: string; patch: object }
  | { type: 'add'; seeds: Seed[]; newIds: string[] }
  | { type: 'duplicate'; id: string; newId: string }
  | { type: 'remove'; id: string }
  | { type: 'pull' | 'nudge'; view: View; pull: Pull };

export function applyEdit(content: Content, edit: Edit): Content {
  const { widgets } = content;
  const target = widgets.find(({ id }) => 'id' in edit && id === edit.id);
  const laidOut = (next: Widget[]) => ({ ...content, widgets: next });
  const amended = (change: Partial<Widget>) =>
    laidOut(widgets.map(one => (one === target ? { ...one, ...change } : one)));

  switch (edit.type) {
    case 'rename':
      return { ...content, title: edit.title.trim() };
    case 'setKey':
      return target && !target.followGlobal
        ? amended({ key: edit.key })
        : { ...content, key: edit.key };
    case 'follow':
      return amended({
        followGlobal: edit.follows,
        key: edit.follows ? undefined : content.key,
      });
    case 'caption':
      return amended({ caption: edit.caption || undefined });
    case 'configure':
      return amended({ config: { ...Object(target?.config), ...edit.patch } });
    case 'add': {
      let used = 0;
      return laidOut(
        placeSeeds(widgets, edit.seeds, () => edit.newIds[used++]),
      );
    }
    case 'duplicate':
      return target ? laidOut(withCopy(widgets, target, edit.newId)) : content;
    case 'remove':
      return laidOut(without(widgets, edit.id));
    case 'pull':
      return laidOut(pulled(widgets, edit.view, edit.pull));
    case 'nudge':
      return laidOut(nudged(widgets, edit.view, edit.pull));
  }
}
