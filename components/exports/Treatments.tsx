import { Entry } from '../../controls/TextField';
import { Detail, Heading, Stack } from '../../Elements';
import type { Content } from '../../model/content';
import {
  questionsOf,
  treatmentOf,
  type Treatment,
  type WorksheetOptions,
} from '../../model/exports';
import { LIMITS } from '../../model/limits';
import { OneOf } from './OneOf';
import { useNamedWidgets } from './useNamedWidgets';

interface Props {
  content: Content;
  options: WorksheetOptions;
  onChange: (treatments: Treatment[]) => void;
}

/** For each widget: whether it is asked, and in what words, shown or left out. */
export function Treatments({ content, options, onChange }: Props) {
  const { form, treatments } = options;
  const asking = form !== 'handout';
  const questions = questionsOf(content, options);
  const rows = useNamedWidgets(content).map(({ id, name, tasks }) => {
    const treatment = treatmentOf(id, treatments);
    const task = questions.get(id);
    const change = (patch: Partial<Treatment>) =>
      onChange([
        ...treatments.filter(other => other.id !== id),
        { ...treatment, ...patch },
      ]);
    return (
      <Stack key={id}>
        <OneOf<Treatment['as']>
          label={name}
          labels={{
            ...(asking && tasks.question && { question: 'Ask' }),
            ...(asking && tasks.reversed && { reversed: 'Reverse' }),
            shown: 'Show',
            omitted: 'Omit',
          }}
          value={task || treatment.as === 'omitted' ? treatment.as : 'shown'}
          onChange={as => change({ as })}
        />
        {task && (
          <Entry
            aria-label={`Task for ${name}`}
            multiline
            maxLength={LIMITS.caption}
            placeholder={task}
            value={treatment.task ?? task}
            onChangeText={typed => change({ task: typed })}
          />
        )}
      </Stack>
    );
  });
  return (
    <>
      <Stack $gap={4}>
        <Heading role="heading" aria-level={2}>
          Widgets
        </Heading>
        {asking && (
          <Detail>
            Ask hides the answer, and Show prints it. Reverse swaps marking for
            naming. Any task can be reworded.
          </Detail>
        )}
      </Stack>
      {rows}
    </>
  );
}
