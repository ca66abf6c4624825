import styled from 'styled-components/native';
import { useServices, useWatch } from '../../contexts/services';
import type { Heard, Picture, Shape } from '../../drawing/types';
import { Painting } from './Painting';

const Above = styled.View`
  position: absolute;
  inset: 0;
  pointer-events: none;
`;

interface Props extends Omit<Picture, 'shapes'> {
  overlay: (heard: Heard) => Shape[];
  owner?: string;
}

/** Lights up what is sounding. Only this renders while music plays. */
export function Overlay({ overlay, owner, ...extent }: Props) {
  const sounding = useWatch(useServices().sound.sounding);
  const cue = sounding.owner === owner ? sounding.cue : undefined;
  const silent = sounding.notes.length === 0 && cue === undefined;
  const shapes = silent ? [] : overlay({ notes: sounding.notes, cue });
  return (
    shapes.length > 0 && (
      <Above testID="sounding">
        <Painting picture={{ ...extent, shapes }} />
      </Above>
    )
  );
}
