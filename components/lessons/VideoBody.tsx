import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useOnline, useServices } from '../../contexts/services';
import { Icon } from '../../controls/Icon';
import { Body, Detail, Touch } from '../../Elements';
import {
  readVideoLink,
  UNSUPPORTED,
  type Video,
} from '../../widgets/video/link';
import { Middle, Prompt } from './Prompt';
import type { BodyProps } from './props';

const ADVICE = 'Open this card’s settings to paste a YouTube or Vimeo link.';

const Poster = styled(Touch)`
  flex: 1;
  background-color: ${({ theme }) => theme.well};
`;

const Disc = styled.View`
  padding: 12px;
  border-radius: 32px;
  background-color: ${({ theme }) => theme.accent};
`;

function Player({ video: { host, embed } }: { video: Video }) {
  const { VideoFrame, sound } = useServices();
  const online = useOnline();
  const [started, setStarted] = useState(false);
  // A covered screen stays mounted, and its video would play on unseen.
  useFocusEffect(useCallback(() => () => setStarted(false), []));

  function start() {
    sound.stop();
    setStarted(true);
  }
  if (started) {
    return <VideoFrame address={embed} title={`${host} video`} />;
  }
  return online ? (
    <Poster role="button" aria-label="Play video" onPress={start}>
      <Middle>
        <Disc>
          <Icon name="play" tone="onAccent" size={40} />
        </Disc>
        <Body $bold>Play video</Body>
        <Detail $centred>Loads from {host} when you tap.</Detail>
      </Middle>
    </Poster>
  ) : (
    <Prompt
      icon="wifi-off"
      title="You're offline"
      text="This video can play once you are connected."
    />
  );
}

export default function VideoBody({
  config: { link },
  width,
  height,
  editable,
}: BodyProps<{ link: string }>) {
  const video = readVideoLink(link);
  return (
    <View style={{ width, height }}>
      {video ? (
        <Player key={video.embed} video={video} />
      ) : (
        <Prompt
          icon="video"
          title={link.trim() ? UNSUPPORTED : 'No video yet'}
          text={editable ? ADVICE : undefined}
        />
      )}
    </View>
  );
}
