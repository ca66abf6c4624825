import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import * as z from 'zod/mini';
import { messageOf } from '../../model/Refusal';
import { inTime } from '../../services/inTime';

const PATIENCE = 15_000;

const TOO_SLOW =
  'That timed out. Check your connection, or try again in a moment.';

type Work = () => Promise<unknown>;

/** Text fields, and buttons that each check some of them and then ask the server. */
export function useForm<Name extends string>(initial: Record<Name, string>) {
  const [values, setValues] = useState(initial);
  const [issues, setIssues] = useState<z.core.$ZodIssue[]>([]);
  const request = useMutation({
    mutationFn: ({ work }: { label: string; work: Work }) =>
      inTime(work(), PATIENCE, TOO_SLOW),
  });

  return {
    values,
    failure: request.error && messageOf(request.error),

    /** Clears every message, and changes the given fields. */
    reset(change?: Partial<typeof initial>) {
      request.reset();
      setIssues([]);
      setValues(last => ({ ...last, ...change }));
    },

    /** The props of a `TextField`. */
    field: (name: Name) => ({
      value: values[name],
      error: issues.find(({ path }) => path[0] === name)?.message,
      onChangeText(text: string) {
        setValues(last => ({ ...last, [name]: text }));
        setIssues(last => last.filter(({ path }) => path[0] !== name));
      },
    }),

    /** The props of a `Button`. */
    action: <Rules extends Record<string, z.ZodMiniString>>(
      label: string,
      rules: Rules,
      work: (clean: z.output<z.ZodMiniObject<Rules>>) => Promise<unknown>,
    ) => ({
      label,
      busy: request.isPending && request.variables.label === label,
      onPress() {
        const read = z.object(rules).safeParse(values);
        setIssues(read.error?.issues ?? []);
        if (read.success && !request.isPending) {
          request.mutate({ label, work: () => work(read.data) });
        }
      },
    }),
  };
}

export type Form<Name extends string> = ReturnType<typeof useForm<Name>>;
