import { Button, type ButtonProps } from '../../../controls/Button';
import { Stack } from '../../../Elements';
import { Failure } from '../fields';
import type { StepProps } from './step';

/** The end of a step that may be skipped. */
export const Actions = ({
  form,
  leave,
  main,
}: StepProps & { main: ButtonProps }) => (
  <>
    <Failure text={form.failure} />
    <Stack>
      <Button look="filled" {...main} />
      <Button label="Not now" onPress={leave} />
    </Stack>
  </>
);
