import { useEffect, useState } from 'react';
import { useShelf } from '../../contexts/shelf';
import { messageOf } from '../../model/Refusal';
import type { Editing } from '../../services/shelf/types';

/** Holds a dashboard for as long as its screen is open. Neither part is there while it loads. */
export function useEditing(id: string) {
  const shelf = useShelf();
  const [held, setHeld] = useState<{ editing?: Editing; failure?: string }>({});
  useEffect(() => {
    let wanted = true;
    const opening = shelf.edit(id).then(
      (editing): typeof held => ({ editing }),
      (error): typeof held => ({ failure: messageOf(error) }),
    );
    opening.then(opened => wanted && setHeld(opened));
    return () => {
      wanted = false;
      setHeld({});
      opening.then(({ editing }) => editing?.close());
    };
  }, [shelf, id]);
  return held;
}
