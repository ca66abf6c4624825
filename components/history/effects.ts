import { counted } from '../../controls/words';
import type { Content, Widget } from '../../model/content';
import { sameCell } from '../../model/grid';
import { keyName } from '../../theory/keys';

const settingsOf = ({ followGlobal, key, caption, config }: Widget) =>
  JSON.stringify([followGlobal, key?.root, key?.scale, caption, config]);

/** What restoring a version would do to the dashboard, as phrases: "removes 2 widgets". */
export function effectsOf(version: Content, current: Content) {
  const now = new Map(current.widgets.map(widget => [widget.id, widget]));
  const counts = { 'brings back': 0, removes: now.size, changes: 0, moves: 0 };
  for (const widget of version.widgets) {
    const twin = now.get(widget.id);
    if (!twin) {
      counts['brings back']++;
      continue;
    }
    counts.removes--;
    if (settingsOf(widget) !== settingsOf(twin)) {
      counts.changes++;
    } else if (!sameCell(widget, twin)) {
      counts.moves++;
    }
  }
  const effects = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => `${verb} ${counted(count, 'widget')}`);
  if (keyName(version.key) !== keyName(current.key)) {
    effects.push(`sets the key to ${keyName(version.key)}`);
  }
  if (version.title !== current.title) {
    effects.push('changes the title');
  }
  return effects;
}
