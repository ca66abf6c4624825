import type { ReactNode } from 'react';
import { useViewpoint } from '../../contexts/session';
import type { Size } from '../../drawing/types';
import type { Cover } from '../../model/content';
import { openWidget } from '../../model/openWidget';
import { Painting } from './Painting';

/** A thumbnail is a card of this width, scaled down. */
const DRAWN_WIDTH = 360;

interface Props extends Size {
  cover: Cover;
  /** Shown if the cover cannot be read. */
  blank: ReactNode;
}

export default function Miniature({ cover, blank, width, height }: Props) {
  const viewpoint = useViewpoint();
  const open = openWidget(cover);
  if (!open) {
    return blank;
  }
  const picture = open.kind.draw(
    open.config,
    { ...viewpoint, key: cover.key },
    {
      width: DRAWN_WIDTH,
      height: (DRAWN_WIDTH * height) / width,
      use: 'thumbnail',
    },
  );
  return (
    <Painting
      picture={{ ...picture, traced: true }}
      within={{ width: width - 4, height: height - 4 }}
    />
  );
}
