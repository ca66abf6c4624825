import { useState } from 'react';
import { useDispatch, useDraft } from '../../contexts/draft';
import { Button } from '../../controls/Button';
import { Sheet } from '../../controls/Sheet';
import { keyName } from '../../theory/keys';
import { KeyChooser } from './KeyChooser';

/** Shows the open dashboard's key, and opens the chooser. */
export function KeyButton({ grow }: { grow?: boolean }) {
  const { key } = useDraft().content;
  const dispatch = useDispatch();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        label={keyName(key)}
        aria-label={`Key: ${keyName(key)}`}
        icon="music-clef-treble"
        trailingIcon="menu-down"
        grow={grow}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Key and scale" low onClose={() => setChoosing(false)}>
          <KeyChooser
            value={key}
            onChange={chosen => dispatch({ type: 'setKey', key: chosen })}
          />
        </Sheet>
      )}
    </>
  );
}
