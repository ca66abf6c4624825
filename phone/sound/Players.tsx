import { memo } from 'react';
import Video from 'react-native-video';
import styled from 'styled-components/native';
import { SAMPLE_FILES } from '../../assets/samples';
import { useWatch } from '../../contexts/services';
import type { Watchable } from '../../services/watchable';
import type { Player } from './player';

const Unseen = styled.View`
  position: absolute;
  width: 0;
  height: 0;
  overflow: hidden;
`;

// With audio focus, Android's players would silence each other. The iOS session is set in device.ts.
const PlayerView = memo(({ player }: { player: Player }) => (
  <Video
    ref={player.view}
    source={{ uri: SAMPLE_FILES[player.sample] }}
    paused
    disableFocus
    disableAudioSessionManagement
    mixWithOthers="mix"
    ignoreSilentSwitch="obey"
    automaticallyWaitsToMinimizeStalling={false}
    allowsExternalPlayback={false}
    onLoad={player.onLoad}
    onError={player.onGone}
  />
));

/** A native player lives only as long as its view is mounted. */
export function Players(props: { players: Watchable<readonly Player[]> }) {
  return (
    <Unseen aria-hidden>
      {useWatch(props.players).map(player => (
        <PlayerView key={player.id} player={player} />
      ))}
    </Unseen>
  );
}
