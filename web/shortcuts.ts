import type { Shortcut } from '../services/parts';

function shortcutOf({ key, shiftKey, target }: KeyboardEvent) {
  // A text field has the browser's own undo.
  const typing = target instanceof Element && target.matches('input, textarea');
  const names: Partial<Record<string, Shortcut>> = typing
    ? { s: 'save' }
    : { s: 'save', y: 'redo', z: shiftKey ? 'redo' : 'undo' };
  return names[key.toLowerCase()];
}

export function onShortcut(listener: (name: Shortcut) => void) {
  const onKeyDown = (event: KeyboardEvent) => {
    const name =
      (event.ctrlKey || event.metaKey) && !event.altKey && shortcutOf(event);
    if (name) {
      event.preventDefault();
      listener(name);
    }
  };
  // Captured, because a TextInput lets no key bubble.
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}
