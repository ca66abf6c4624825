import { useMemo } from 'react';
import { useRemote } from '../../contexts/backend';
import { useAccount } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Screen } from '../../controls/Screen';
import { Empty } from '../../controls/States';
import type { Source } from '../../model/community/records';
import { messageOf } from '../../model/Refusal';
import { contentOf, type Snapshot } from '../../model/snapshot';
import type { ScreenProps } from '../navigation/routes';
import { Viewer } from '../viewer/Viewer';
import { Awaiting } from './Awaiting';
import { useKeptFresh, useReload } from './queries';
import { bylineOf } from './rowOf';
import { useCopy } from './useCopy';
import { useMoreMenu } from './useMoreMenu';

const deadLink = (
  <Empty
    icon="link-off"
    title="This link doesn't work"
    text="It was revoked, its dashboard was deleted, or part of it is mistyped. Ask whoever sent it for a new one."
  />
);

const unlisted = (
  <Empty
    icon="eye-off"
    title="This dashboard isn't in Community"
    text="It was unpublished or deleted, or its address is mistyped."
  />
);

function read(snapshot: Snapshot) {
  try {
    return { content: contentOf(snapshot) };
  } catch (error) {
    return { damage: messageOf(error) };
  }
}

function useViewing(source: Source) {
  const reload = useReload();
  useKeptFresh('viewing');
  return useRemote(
    ['viewing', source],
    async ({ call }) => {
      const viewing = await call('viewDashboard', source);
      if ('token' in source) {
        reload('lessons');
      }
      return viewing;
    },
    { gcTime: 0 },
  );
}

function Visit({ source }: { source: Source }) {
  const query = useViewing(source);
  const viewing = query.data;
  const snapshot = viewing?.snapshot;
  const opened = useMemo(() => snapshot && read(snapshot), [snapshot]);
  const copy = useCopy(source);
  const menu = useMoreMenu(source);
  const isOwn = useAccount()?.id === viewing?.authorId;
  const byLink = 'token' in source;

  const actions = viewing && !isOwn && (
    <Button label="More" icon="dots-horizontal" iconOnly onPress={menu.open} />
  );
  return (
    <>
      {viewing && opened?.content ? (
        <Viewer
          content={opened.content}
          byline={bylineOf(viewing)}
          actions={actions}
          onUse={copy.start}
          busy={copy.isPending}
        />
      ) : (
        <Screen
          title={byLink ? 'Shared lesson' : 'Community'}
          actions={actions}
        >
          {viewing === undefined && (
            <Awaiting query={query} name="This dashboard" />
          )}
          {viewing === null && (byLink ? deadLink : unlisted)}
          {opened && (
            <Empty
              icon="alert-circle-outline"
              title="This dashboard can't be opened"
              text={opened.damage}
            />
          )}
        </Screen>
      )}
      {menu.sheets}
    </>
  );
}

/** Someone else's dashboard, from Community or by its link. */
export default function ViewingScreen({ route }: ScreenProps<Source>) {
  // A second deep link arrives as new parameters for the same screen.
  return <Visit key={JSON.stringify(route.params)} source={route.params} />;
}
