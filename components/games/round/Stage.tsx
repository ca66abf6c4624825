import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useViewpoint } from '../../../contexts/session';
import { Icon } from '../../../controls/Icon';
import { useAnnouncement } from '../../../controls/useAnnouncement';
import { useWide } from '../../../controls/useWide';
import { Body, Line, Page } from '../../../Elements';
import { spoken, withSigns } from '../../../theory/notes';
import { nameIn } from '../../../widgets/drill';
import { SoundBanner } from '../../sound/SoundBanner';
import { feedbackOn } from './feedback';
import { Scoreboard } from './Scoreboard';
import type { LiveRound } from './useRound';

/** Below this height, as on a phone on its side, things stand side by side. */
const SHORT = 480;

const Floor = styled.View<{ $bottom: number; $short: boolean }>`
  flex: 1;
  flex-direction: ${({ $short }) => ($short ? 'row' : 'column')};
  justify-content: center;
  gap: 8px;
  padding: 8px 8px ${({ $bottom }) => 8 + $bottom}px;
`;

const Scene = styled.View<{ $wide: boolean }>`
  flex: 1;
  max-height: ${({ $wide }) => ($wide ? '520px' : '100%')};
`;

const Words = styled.View<{ $short: boolean }>`
  flex-direction: ${({ $short }) => ($short ? 'row' : 'column')};
  align-items: center;
  justify-content: space-between;
  gap: 4px;
  padding: 0 8px;
`;

const Answers = styled.View<{ $short: boolean }>`
  align-self: center;
  width: 100%;
  max-width: ${({ $short }) => ($short ? 264 : 480)}px;
  padding: 0 8px 8px;
`;

/** Of a steady height, so that the neck never moves under a finger. */
const Remark = styled(Line)`
  max-width: 100%;
  min-height: 24px;
`;

interface Props extends LiveRound {
  prompt: ReactNode;
  /** The question, for a screen reader. */
  aloud: string;
  /** Shown until the first answer. */
  hint: string;
  answers?: ReactNode;
  /** The neck. */
  children: ReactNode;
}

/** What both games show while they are played, all on one screen. */
export function Stage({
  round,
  send,
  prompt,
  aloud,
  hint,
  answers,
  children,
}: Props) {
  const { drill, last } = round;
  const { accidentals } = useViewpoint();
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  const short = useWindowDimensions().height < SHORT;
  const [seen, heard] = [withSigns, spoken].map(
    write =>
      last &&
      feedbackOn(round, last, pitch =>
        write(nameIn(drill, pitch, accidentals)),
      ),
  );

  const announcement = heard ? `${heard.text}. ${aloud}` : aloud;
  useAnnouncement(announcement);

  return (
    <Page>
      <Scoreboard round={round} send={send} />
      <SoundBanner />
      <Floor $bottom={bottom} $short={short}>
        <Scene $wide={wide}>
          <Words
            accessible
            role="status"
            aria-label={announcement}
            $short={short}
          >
            {prompt}
            <Remark $gap={4}>
              {seen && <Icon name={seen.icon} tone={seen.tone} size={20} />}
              <Body $tone={seen?.tone ?? 'inkMuted'} numberOfLines={1}>
                {seen?.text ?? hint}
              </Body>
            </Remark>
          </Words>
          {children}
        </Scene>
        {answers && <Answers $short={short}>{answers}</Answers>}
      </Floor>
    </Page>
  );
}
