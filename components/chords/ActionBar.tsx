import { Button } from '../../controls/Button';
import { FootBar } from '../../controls/FootBar';
import type { Voicing } from '../../theory/voicings';
import { AddToDashboard } from './AddToDashboard';

interface Props {
  /** Nothing disables both buttons. */
  voicing?: Voicing;
  onPlay: () => void;
}

export function ActionBar({ voicing, onPlay }: Props) {
  return (
    <FootBar>
      <Button
        label="Play"
        icon="play"
        iconOnly
        disabled={!voicing}
        onPress={onPlay}
      />
      <AddToDashboard voicings={voicing ? [voicing] : []} />
    </FootBar>
  );
}
