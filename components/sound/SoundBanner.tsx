import styled from 'styled-components/native';
import { useServices, useWatch } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Icon } from '../../controls/Icon';
import { Body, Detail, Fill, Line } from '../../Elements';
import { DEFAULT_PREFS } from '../../model/prefs';
import type { Silence } from '../../services/sound/types';

const ADVICE: Record<Silence, string> = {
  muted: 'Turn up your device’s volume, and turn off silent mode.',
  volume: 'The volume in Settings is at zero.',
  blocked: 'Allow sound for this site in your browser, then tap a note.',
  missing: 'The notes didn’t load. Check your connection, then tap again.',
};

const Strip = styled(Line)`
  padding: 8px 16px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.caution};
  background-color: ${({ theme }) => theme.well};
`;

/** "Sound is off", under the header of a screen that plays. */
export function SoundBanner() {
  const { sound, session } = useServices();
  const silence = useWatch(sound.silence);
  return (
    silence && (
      <Strip role="alert" aria-live="polite" $gap={16}>
        <Icon name="volume-off" tone="caution" />
        <Fill>
          <Body $bold>Sound is off</Body>
          <Detail>{ADVICE[silence]}</Detail>
        </Fill>
        {silence === 'volume' && (
          <Button
            label="Turn up"
            onPress={() => session.setPrefs({ volume: DEFAULT_PREFS.volume })}
          />
        )}
      </Strip>
    )
  );
}
