import { Button, type ButtonProps } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Detail, Stack } from '../../Elements';
import { AI_FAILED } from '../../model/ai';
import type { Ending } from '../../services/builder';

interface Props extends ButtonProps {
  /** How the last job ended. */
  ending?: Ending;
  /** Why no job can start. */
  obstacle?: string | false;
  summary?: string;
}

/** Starts a job, between the last one's failure and the count of those left. */
export function JobButton({ ending, obstacle, summary, ...button }: Props) {
  return (
    <Stack>
      {obstacle ? <Callout tone="caution" text={obstacle} /> : null}
      {ending?.error && !obstacle ? (
        <Callout tone="danger" text={ending.error}>
          {ending.error === AI_FAILED && (
            <Detail>
              {ending.unanswered &&
                "The AI didn't answer, so the same words may work in a moment. "}
              This didn't use one of your jobs.
            </Detail>
          )}
        </Callout>
      ) : null}
      <Button
        icon="creation"
        look="filled"
        disabled={Boolean(obstacle)}
        {...button}
      />
      {obstacle ? null : <Detail $centred>{summary ?? ' '}</Detail>}
    </Stack>
  );
}
