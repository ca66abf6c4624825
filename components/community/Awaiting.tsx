import { useOnline } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Empty, Loading } from '../../controls/States';
import { messageOf, OFFLINE } from '../../model/Refusal';

interface Props {
  query: { error: Error | null; isFetching: boolean; refetch(): unknown };
  /** What is awaited, as the start of a sentence: "Community". */
  name: string;
}

/** Stands in for what the server has not given. */
export function Awaiting({ query, name }: Props) {
  const { error, isFetching, refetch } = query;
  const offline = !useOnline() || error?.message === OFFLINE;
  if (!offline && !error) {
    return <Loading />;
  }
  return (
    <Empty
      icon={offline ? 'wifi-off' : 'alert-circle-outline'}
      title={`${name} ${offline ? 'needs a connection' : "didn't load"}`}
      text={offline ? OFFLINE : messageOf(error)}
    >
      <Button label="Try again" busy={isFetching} onPress={() => refetch()} />
    </Empty>
  );
}
