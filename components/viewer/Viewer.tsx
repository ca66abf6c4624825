import type { ReactNode } from 'react';
import { DraftProvider } from '../../contexts/draft';
import { Button } from '../../controls/Button';
import { BackButton, HeaderPanel } from '../../controls/Screen';
import { Empty } from '../../controls/States';
import { useWide } from '../../controls/useWide';
import { useCramped } from '../../controls/useWindow';
import { Detail, Fill, Headline, Line, Page } from '../../Elements';
import type { Content } from '../../model/content';
import { Board } from '../board/Board';
import { KeyButton } from '../fields/KeyButton';
import { SoundBanner } from '../sound/SoundBanner';
import { usePageTitle } from './usePageTitle';

const empty = (
  <Empty icon="view-dashboard" title="This dashboard has no widgets" />
);

interface Props {
  /** The viewing starts again whenever this is another object. */
  content: Content;
  byline?: string;
  /** "Use as starting point", with the content as its author left it. */
  onUse?: (content: Content) => void;
  busy?: boolean;
  /** Beside the title. */
  actions?: ReactNode;
  /** On the panel, under the rest. */
  notice?: ReactNode;
}

/** A whole screen that plays a dashboard. Whatever is changed lasts only for the viewing. */
export function Viewer({
  content,
  byline,
  onUse,
  busy,
  actions,
  notice,
}: Props) {
  const wide = useWide();
  const cramped = useCramped();
  usePageTitle(content.title);
  const controls = (
    <Line $wrap={cramped}>
      <KeyButton grow={!wide} />
      {onUse && (
        <Button
          label="Use as starting point"
          icon={wide ? 'content-copy' : undefined}
          look="filled"
          grow={!wide}
          busy={busy}
          onPress={() => onUse(content)}
        />
      )}
    </Line>
  );
  return (
    <DraftProvider base={content}>
      <Page>
        <HeaderPanel>
          <Line $gap={wide ? 16 : 8}>
            <BackButton />
            <Fill>
              <Headline role="heading" numberOfLines={1}>
                {content.title}
              </Headline>
              {byline ? <Detail numberOfLines={1}>{byline}</Detail> : null}
            </Fill>
            {actions}
            {wide && controls}
          </Line>
          {!wide && controls}
          {notice}
        </HeaderPanel>
        <SoundBanner />
        <Board empty={empty} />
      </Page>
    </DraftProvider>
  );
}
