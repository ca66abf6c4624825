import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { useViewpoint } from '../../contexts/session';
import { useStable } from '../../controls/useStable';
import { BLANK } from '../../model/content';
import { strike } from '../../theory/phrase';
import type { Instrument } from '../../theory/types';
import { shownBy, type ChordConfig } from '../../widgets/chordDiagram/config';
import { guitarChord } from '../../widgets/guitarChord';
import type { Action } from '../../widgets/kind';
import { pianoChord } from '../../widgets/pianoChord';

/** A chord widget that lives on a screen of its own, outside any dashboard. */
export function useDiagram(
  instrument: Instrument,
  initial: Partial<ChordConfig>,
) {
  const { sound } = useServices();
  const kind = instrument === 'guitar' ? guitarChord : pianoChord;
  const scene = { ...useViewpoint(), key: BLANK.key };
  const [config, setConfig] = useState(() => kind.schema.parse(initial));
  const { chord, voicing } = shownBy(instrument, config, scene.key);

  const configure = (patch: Partial<ChordConfig>) =>
    setConfig(now => ({ ...now, ...patch }));
  const onAction = useStable((action: Action) => {
    if (action.type === 'play') {
      sound.play(action.phrase);
    } else if (action.type === 'configure') {
      configure(action.patch);
    }
  });
  const play = useStable(() =>
    sound.play(strike(instrument, voicing?.notes ?? [], config.stroke)),
  );
  return { kind, scene, config, chord, voicing, configure, onAction, play };
}
