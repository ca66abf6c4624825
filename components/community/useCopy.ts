import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useBackend } from '../../contexts/backend';
import { useServices } from '../../contexts/services';
import type { Source } from '../../model/community/records';
import { useSignedIn } from '../account/useSignedIn';
import { useGate } from '../plans/useGate';
import { useReload } from './queries';

/**
 * "Use as starting point", after Sign-in and Plans where they are needed. A
 * viewing has one id for its copy, so a double tap or a retry makes no second.
 */
export function useCopy(source: Source) {
  const { shelves, notices } = useServices();
  const navigation = useNavigation();
  const backend = useBackend();
  const signedIn = useSignedIn();
  const gate = useGate();
  const reload = useReload();
  const [copyId] = useState(() => newId());

  /** False if the plan has no room. */
  async function copy() {
    const shelf = shelves.get();
    await shelf.sync();
    if (!shelf.summaries.get()?.some(({ id }) => id === copyId)) {
      if (!shelf.hasRoom()) {
        return false;
      }
      await (await backend()).call('copyDashboard', { source, copyId });
      await shelf.sync();
    }
    reload('viewing', 'listings');
    return true;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: copy,
    onError: notices.report,
  });
  const run = () =>
    mutate(undefined, {
      onSuccess: made =>
        made
          ? navigation.navigate('Editor', { id: copyId })
          : gate('dashboards', run),
    });
  return { start: () => signedIn(run), isPending };
}
