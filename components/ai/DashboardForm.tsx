import { useState } from 'react';
import { useWatch } from '../../contexts/services';
import { wishSchema, wishText, type Wish } from '../../model/ai';
import { Description, Examples } from './Description';
import { JobButton } from './JobButton';
import { Progress } from './Progress';
import { SongFields } from './SongFields';
import { useAllowance } from './useAllowance';
import { useBuilder, useEnding } from './useBuilder';

export function DashboardForm() {
  const { state, edit, start } = useBuilder('dashboard');
  const { wish, id, cutOff, ending } = useWatch(state);
  const { summary, obstacle, noModel, refresh } = useAllowance();
  const [tried, setTried] = useState(false);
  useEnding('dashboard', refresh);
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
      <Description {...fields} />
      <SongFields {...fields} />
      <JobButton
        label={ending?.error ? 'Try again' : 'Build dashboard'}
        ending={ending}
        obstacle={obstacle || noModel}
        summary={summary}
        onPress={() => (error ? setTried(true) : start())}
      />
      {!wishText(wish) && <Examples onChange={edit} />}
    </>
  );
}
