import { useDispatch } from '../../contexts/draft';
import { useServices } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { useBoard } from './context';

export function RemoveButton({ id, grow }: { id: string; grow?: boolean }) {
  const { notices } = useServices();
  const { openPanel } = useBoard();
  const dispatch = useDispatch();
  function remove() {
    openPanel(id);
    dispatch({ type: 'remove', id });
    notices.post({ text: 'Widget removed. Undo brings it back.' });
  }
  return (
    <Button
      label="Remove"
      icon="delete"
      look="danger"
      grow={grow}
      onPress={remove}
    />
  );
}
