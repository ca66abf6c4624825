import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useDraft } from '../../contexts/draft';
import { Button } from '../../controls/Button';
import { Sheet } from '../../controls/Sheet';
import { textWidth } from '../../drawing/measure';
import { keyName } from '../../theory/keys';
import { KeyChooser } from './KeyChooser';

/** The width of all else on a phone's toolbar. The clef gives way before the name wraps. */
const BESIDE_NAME = 294;

/** Shows the open dashboard's key, and opens the chooser. */
export function KeyButton({ grow }: { grow?: boolean }) {
  const { key } = useDraft().content;
  const dispatch = useDispatch();
  const name = keyName(key);
  const room = useWindowDimensions().width - BESIDE_NAME;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        label={name}
        aria-label={`Key: ${name}`}
        icon={room > textWidth(name, 16) ? 'music-clef-treble' : undefined}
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
