import { useOnline } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Empty, Loading } from '../../controls/States';
import { Detail, Heading } from '../../Elements';
import { wishText, type Wish } from '../../model/ai';
import { OFFLINE } from '../../model/Refusal';
import { useBuilder } from './useBuilder';

export const CARRIES_ON =
  'This carries on by itself once the server can be reached.';

export function Progress({ wish, cutOff }: { wish: Wish; cutOff?: string }) {
  const { stopWaiting } = useBuilder('dashboard');
  const reason = useOnline() ? cutOff : OFFLINE;
  return (
    <>
      {!reason ? (
        <Loading text="Building your dashboard…" />
      ) : (
        <Empty
          icon="wifi-off"
          title={reason === OFFLINE ? OFFLINE : 'Waiting for the server'}
          text={CARRIES_ON}
        >
          <Button label="Stop waiting" onPress={stopWaiting} />
        </Empty>
      )}
      <Heading $centred>“{wishText(wish)}”</Heading>
      <Detail $centred>
        You can leave this screen. The dashboard will turn up on Home.
      </Detail>
    </>
  );
}
