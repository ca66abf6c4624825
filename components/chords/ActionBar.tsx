import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { Line } from '../../Elements';
import type { Voicing } from '../../theory/voicings';
import { AddToDashboard } from './AddToDashboard';

const Bar = styled(Line)<{ $bottom: number }>`
  align-self: center;
  width: 100%;
  max-width: 560px;
  padding: 8px 16px ${({ $bottom }) => 16 + $bottom}px;
`;

interface Props {
  /** Nothing disables both buttons. */
  voicing?: Voicing;
  onPlay: () => void;
}

export function ActionBar({ voicing, onPlay }: Props) {
  return (
    <Bar $bottom={useSafeAreaInsets().bottom}>
      <Button
        label="Play"
        icon="play"
        iconOnly
        disabled={!voicing}
        onPress={onPlay}
      />
      <AddToDashboard voicings={voicing ? [voicing] : []} />
    </Bar>
  );
}
