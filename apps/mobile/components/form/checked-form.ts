import { ApiError } from '@countersign/client';
import type { Verdict } from '@countersign/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { isWorthRetrying } from '@/queries/failures';

interface FormRules<Values extends FieldValues, Input> {
  start: DefaultValues<Values> & Values;
  /** The field in which the cursor starts. */
  focus?: FieldPath<Values>;
  /** Entered values that the screen holds by itself. */
  held?: object;
  /** Turns what was typed into what the schema takes. */
  read?: (values: Values) => unknown;
  /** From core, so the form and the server agree. */
  schema: z.ZodType<Input>;
  /** Core's further rules, for input that has the right shape. */
  check?: (input: Input) => Verdict;
}

export type CheckedForm<Values extends FieldValues, Input> = UseFormReturn<Values> & {
  parse: (values: Values) => Input;
  /** Differs whenever anything entered does. */
  fingerprint: () => string;
};

export function useCheckedForm<Values extends FieldValues, Input>({
  start,
  focus,
  held,
  read = (values) => values,
  schema,
  check,
}: FormRules<Values, Input>): CheckedForm<Values, Input> {
  const rules = z
    .transform((values: Values) => read({ ...values, ...held }))
    .pipe(schema)
    .superRefine((input, context) => {
      const refusal = check?.(input);
      if (refusal) context.addIssue({ code: 'custom', path: refusal.path?.split('.'), message: refusal.message });
    });
  const form = useForm<Values>({ defaultValues: start, resolver: zodResolver(rules, undefined, { raw: true }) });
  const { setFocus } = form;
  useEffect(() => {
    // A sheet's fields are drawn in the portal, just after the component that holds its form.
    if (focus) queueMicrotask(() => setFocus(focus));
  }, [focus, setFocus]);
  return {
    ...form,
    parse: (values) => rules.parse(values),
    fingerprint: () => JSON.stringify([form.getValues(), held]),
  };
}

export interface Submission {
  run: () => void;
  busy: boolean;
  /** What went wrong, unless a field already shows it. */
  failure: unknown;
}

/** For a button that sends something with no form to it. */
export function useAttempt(work: () => Promise<unknown>): Submission {
  const { mutate, isPending, error } = useMutation({ mutationFn: work });
  return { run: () => mutate(), busy: isPending, failure: error };
}

/** Checks the form and sends it. A refusal that concerns a field goes under that field. */
export function useSubmission<Values extends FieldValues, Input>(
  form: CheckedForm<Values, Input>,
  send: (input: Input, attempt: { repeated: boolean }) => unknown,
): Submission {
  const [state, setState] = useState<Omit<Submission, 'run'>>({ busy: false, failure: null });
  const sending = useRef(false);
  const unanswered = useRef<{ typed: string; input: Input }>(undefined);

  const isField = (path: string): path is FieldPath<Values> => path in form.getValues();

  async function attempt(input: Input, repeated = false) {
    if (sending.current) return;
    const typed = form.fingerprint();
    sending.current = true;
    unanswered.current = undefined;
    setState({ busy: true, failure: null });
    try {
      await send(input, { repeated });
      setState({ busy: false, failure: null });
    } catch (failure) {
      const errors = failure instanceof ApiError ? failure.errors : [];
      for (const { path, message } of errors)
        if (isField(path)) form.setError(path, { message }, { shouldFocus: true });
      if (isWorthRetrying(failure)) unanswered.current = { typed, input };
      const shown = errors.length > 0 && errors.every(({ path }) => isField(path));
      setState({ busy: false, failure: shown ? null : failure });
    } finally {
      sending.current = false;
    }
  }

  function run() {
    // The first try may have been saved, after which the checks would refuse the very same input.
    if (unanswered.current?.typed === form.fingerprint()) void attempt(unanswered.current.input, true);
    else void form.handleSubmit((values) => attempt(form.parse(values)))();
  }

  return { ...state, run };
}
