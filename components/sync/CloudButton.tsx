import type { Editing } from '../../services/shelf/types';

/** The state of saving and syncing. It unfolds problems and their fixes. */
export function CloudButton(_props: { editing?: Editing; labelled?: boolean }) {
  return null;
}
