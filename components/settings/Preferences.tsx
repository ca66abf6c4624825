import { useServices } from '../../contexts/services';
import { usePrefs } from '../../contexts/session';
import { Choice } from '../../controls/Choice';
import { Labelled } from '../../controls/Labelled';
import { Range } from '../../controls/Range';
import { SwitchRow } from '../../controls/SwitchRow';
import type { Prefs } from '../../model/prefs';
import type { Option } from '../../widgets/kind';

const NAMINGS: Option<Prefs['accidentals']>[] = [
  { value: 'sharps', label: 'Sharps (C♯)' },
  { value: 'flats', label: 'Flats (D♭)' },
];

const THEMES: Option<Prefs['theme']>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

export function Preferences() {
  const { setPrefs } = useServices().session;
  const prefs = usePrefs();
  return (
    <>
      <Labelled
        label="Note naming"
        hint="For notes outside a key. F major always has B♭."
      >
        <Choice
          label="Note naming"
          options={NAMINGS}
          value={prefs.accidentals}
          onChange={accidentals => setPrefs({ accidentals })}
        />
      </Labelled>
      <SwitchRow
        label="Left-handed fretboard"
        hint="Mirrors fretboards, chord diagrams and games."
        on={prefs.leftHanded}
        onChange={leftHanded => setPrefs({ leftHanded })}
      />
      <Range
        label="Volume"
        unit="%"
        min={0}
        max={100}
        step={5}
        value={Math.round(prefs.volume * 100)}
        onChange={percent => setPrefs({ volume: percent / 100 })}
      />
      <Labelled label="Theme">
        <Choice
          label="Theme"
          options={THEMES}
          value={prefs.theme}
          onChange={theme => setPrefs({ theme })}
        />
      </Labelled>
    </>
  );
}
