import dayjs from 'dayjs';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/services';
import { useSummaries } from '../../contexts/shelf';
import { Button } from '../../controls/Button';
import { Screen } from '../../controls/Screen';
import { Empty, Loading } from '../../controls/States';
import { TileList } from '../../controls/TileList';
import { counted } from '../../controls/words';
import { Detail, Fill, Heading, Line, Stack } from '../../Elements';
import { LIMITS } from '../../model/limits';
import type { Summary } from '../../services/shelf/types';
import { Thumbnail } from '../painter/Thumbnail';
import { useGate } from '../plans/useGate';

const Row = styled(Line)`
  flex-grow: 1;
  align-items: flex-start;
  gap: 16px;
  padding: 16px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.rule};
`;

function timeLeft({ deletedAt }: Summary) {
  const gone = Math.max(0, dayjs().diff(deletedAt, 'day'));
  return `${counted(Math.max(1, LIMITS.deletedDays - gone), 'day')} left`;
}

function DeletedRow({ summary }: { summary: Summary }) {
  const { id, title, cover, widgetCount } = summary;
  const { shelves, notices } = useServices();
  const gate = useGate();
  const restore = () =>
    shelves
      .get()
      .restore(id)
      .then(
        () => notices.post({ text: `Restored “${title}”` }),
        notices.report,
      );
  return (
    <Row>
      <Thumbnail cover={cover} width={96} height={72} />
      <Fill>
        <Heading numberOfLines={2}>{title}</Heading>
        <Stack>
          <Detail>
            {counted(widgetCount, 'widget')} · {timeLeft(summary)}
          </Detail>
          <Line>
            <Button
              label="Restore"
              aria-label={`Restore ${title}`}
              icon="delete-restore"
              onPress={() =>
                shelves.get().hasRoom()
                  ? restore()
                  : gate('dashboards', restore)
              }
            />
          </Line>
        </Stack>
      </Fill>
    </Row>
  );
}

export default function DeletedScreen() {
  const deleted = useSummaries()
    ?.filter(({ deletedAt }) => deletedAt !== null)
    .sort((a, b) => Number(b.deletedAt) - Number(a.deletedAt));
  const nothing = (
    <Empty
      icon="delete-restore"
      title="Nothing deleted"
      text={`A deleted dashboard waits here for ${LIMITS.deletedDays} days, and is then removed for good.`}
    />
  );
  return (
    <Screen title="Recently deleted">
      <TileList
        sections={[{ items: deleted ?? [] }]}
        tileWidth={380}
        ListEmptyComponent={deleted ? nothing : <Loading />}
        renderTile={summary => <DeletedRow summary={summary} />}
      />
    </Screen>
  );
}
