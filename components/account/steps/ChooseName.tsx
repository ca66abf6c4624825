import { Body } from '../../../Elements';
import { NameField } from '../fields';
import { useRename } from '../useRename';
import { Actions } from './Actions';
import type { StepProps } from './step';

export function ChooseName(props: StepProps) {
  const { form, leave } = props;
  const save = useRename(form, leave);
  return (
    <>
      <Body>Your account is ready. What should we call you?</Body>
      <NameField
        autoFocus
        {...form.field('displayName')}
        onSubmitEditing={save.onPress}
      />
      <Actions {...props} main={save} />
    </>
  );
}
