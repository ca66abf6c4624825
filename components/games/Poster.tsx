import styled from 'styled-components/native';
import { useViewpoint } from '../../contexts/session';
import type { GameId } from '../../model/games/catalogue';
import { drillFor, WHOLE_NECK } from '../../model/games/practice';
import { Painting } from '../painter/Painting';
import { drawNeck, pinned } from './drawNeck';
import { useRoom } from './useRoom';

const SCENES = {
  'find-the-note': pinned([201, 305, 503], 'right'),
  'name-the-fret': pinned([404], 'asked'),
};

const Frame = styled.View<{ $height: number }>`
  align-items: center;
  justify-content: center;
  height: ${({ $height }) => $height}px;
`;

/** A moment from a game, as its picture. */
export function Poster({ game, height }: { game: GameId; height: number }) {
  const viewpoint = useViewpoint();
  const [room, measure] = useRoom();
  const drill = drillFor({ ...WHOLE_NECK, frets: [1, 7] });
  return (
    <Frame $height={height} onLayout={measure}>
      {room && (
        <Painting
          picture={drawNeck(drill, new Map(SCENES[game]), viewpoint, room)}
        />
      )}
    </Frame>
  );
}
