import { useMemo, useState } from 'react';
import { useDispatch, useGlobalKey } from '../../contexts/draft';
import { Button } from '../../controls/Button';
import { Sheet } from '../../controls/Sheet';
import { useWindow } from '../../controls/useWindow';
import { textWidth } from '../../drawing/measure';
import { keyName } from '../../theory/keys';
import { KeyChooser } from './KeyChooser';

/** The width of all else on a phone's toolbar. The clef gives way before the name wraps, and the arrow before a word is cut. */
const BESIDE_NAME = 230;
const ICON_WIDTH = 32;

function GlobalKeyChooser() {
  const dispatch = useDispatch();
  return (
    <KeyChooser
      value={useGlobalKey()}
      onChange={key => dispatch({ type: 'setKey', key })}
    />
  );
}

/** Shows the open dashboard's key, and opens the chooser. */
export function KeyButton({ grow }: { grow?: boolean }) {
  const name = keyName(useGlobalKey());
  const { width, fontScale } = useWindow();
  const fit = (lines: string[], icons: number) =>
    lines.every(
      line =>
        textWidth(line, 16 * fontScale) <
        width - BESIDE_NAME - icons * ICON_WIDTH,
    );
  const words = name.split(' ');
  const [choosing, setChoosing] = useState(false);
  const sheet = useMemo(
    () => (
      <Sheet title="Key and scale" low onClose={() => setChoosing(false)}>
        <GlobalKeyChooser />
      </Sheet>
    ),
    [],
  );
  return (
    <>
      <Button
        label={name}
        aria-label={`Key: ${name}`}
        icon={fit([name], 2) ? 'music-clef-treble' : undefined}
        trailingIcon={fit(words, 1) ? 'menu-down' : undefined}
        lines={fit(words, 0) ? 2 : 1}
        grow={grow}
        onPress={() => setChoosing(true)}
      />
      {choosing && sheet}
    </>
  );
}
