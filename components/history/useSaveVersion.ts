import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../contexts/services';
import { useGate } from '../plans/useGate';

/** Saves a version, after Plans if need be, and says how it went. */
export function useSaveVersion(id: string) {
  const { shelves, notices } = useServices();
  const queries = useQueryClient();
  const gate = useGate();
  const { mutate, isPending } = useMutation({
    mutationFn: () => shelves.get().history.save(id),
    onSuccess(number) {
      notices.post({ text: `Saved as version ${number}` });
      queries.invalidateQueries({ queryKey: ['versions', id] });
    },
    onError: notices.report,
  });
  return () => {
    if (!isPending) {
      gate('history', () => mutate());
    }
  };
}
