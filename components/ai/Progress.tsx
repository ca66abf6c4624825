import { useOnline } from '../../contexts/services';
import { Empty, Loading } from '../../controls/States';
import { Detail, Heading } from '../../Elements';
import { wishText, type Wish } from '../../model/ai';
import { OFFLINE } from '../../model/Refusal';

export function Progress({ wish, cutOff }: { wish: Wish; cutOff?: boolean }) {
  const online = useOnline();
  return (
    <>
      {online && !cutOff ? (
        <Loading text="Building your dashboard…" />
      ) : (
        <Empty
          icon="wifi-off"
          title={online ? 'Waiting for the server' : OFFLINE}
          text="This carries on by itself once the server can be reached."
        />
      )}
      <Heading $centred>“{wishText(wish)}”</Heading>
      <Detail $centred>
        You can leave this screen. The dashboard will turn up on Home.
      </Detail>
    </>
  );
}
