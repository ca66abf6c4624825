import { useServices } from '../../contexts/services';
import { displayNameSchema } from '../../model/credentials';
import type { Form } from './useForm';

/** The button that saves a form's display name. */
export function useRename(
  { action }: Pick<Form<'displayName'>, 'action'>,
  onSaved: () => void,
) {
  const { session } = useServices();
  return action(
    'Save name',
    { displayName: displayNameSchema },
    ({ displayName }) => session.rename(displayName).then(onSaved),
  );
}
