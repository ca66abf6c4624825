import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useWatch } from '../../contexts/services';
import { Column } from '../../controls/Screen';
import { wishSchema, type Wish } from '../../model/ai';
import { Description, Examples } from './Description';
import { JobButton } from './JobButton';
import { Progress } from './Progress';
import { SongFields } from './SongFields';
import { useAllowance } from './useAllowance';
import { useBuilder, useEnding } from './useBuilder';

const Foot = styled.View<{ $inset: number }>`
  width: 100%;
  max-width: 560px;
  margin: 0 auto ${({ $inset }) => $inset}px;
  padding: 8px 16px;
`;

export function DashboardForm() {
  const { bottom } = useSafeAreaInsets();
  const { state, edit, start } = useBuilder();
  const { wish, id, cutOff, ending } = useWatch(state);
  const { summary, obstacle, noModel, refresh } = useAllowance();
  const [tried, setTried] = useState(false);
  useEnding(refresh);
  if (id) {
    return <Progress wish={wish} cutOff={cutOff} />;
  }

  const { error } = wishSchema.safeParse(wish);
  const errorOf = (field: keyof Wish) =>
    tried || wish[field].trim()
      ? error?.issues.find(({ path }) => path[0] === field)?.message
      : undefined;
  const fields = { wish, errorOf, onChange: edit };
  return (
    <>
      <Column>
        <Description {...fields} />
        <SongFields {...fields} />
        {!wish.prompt && <Examples onChange={edit} />}
      </Column>
      <Foot $inset={bottom}>
        <JobButton
          label={ending?.error ? 'Try again' : 'Build dashboard'}
          ending={ending}
          obstacle={obstacle || noModel}
          summary={summary}
          onPress={() => (error ? setTried(true) : start())}
        />
      </Foot>
    </>
  );
}
