import { useMemo } from 'react';
import { STARTERS } from '../../model/starters';
import { starterContent } from '../../model/starters/content';
import { useCreate } from '../home/useCreate';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import type { ScreenProps } from '../navigation/routes';
import { Viewer } from './Viewer';

export default function StarterScreen({
  route,
}: ScreenProps<{ name: string }>) {
  const create = useCreate();
  const starter = STARTERS.get(route.params.name);
  const content = useMemo(() => starter && starterContent(starter), [starter]);
  return content ? (
    <Viewer content={content} byline={starter?.summary} onUse={create} />
  ) : (
    <NotFoundScreen />
  );
}
