import { ApiError, isWorthRetrying } from '@countersign/client';
import { withWordedErrors, type CheckResult } from '@countersign/core';
import { toFieldError } from '@countersign/messages';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import {
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';
import { languages, showMessage } from '@/i18n';
import { SavedEarlier } from '@/queries/failures';
import { useConcurrentChanges, type ConcurrentChanges, type SendingState } from './concurrent-changes';
import { useRecoverableForm } from './crash-recovery';
import type { RequestEvent } from './request-events';

interface FormRules<Values extends FieldValues, Input> {
  /** Work it out from the request on every render: untouched fields follow it when someone else changes the request. */
  start: DefaultValues<Values> & Values;
  /** What was typed on an earlier visit, to go on from. */
  entered?: NoInfer<DefaultValues<Values> & Values>;
  /** The field in which the cursor starts. */
  focus?: FieldPath<Values>;
  /** Values that the screen keeps in its own state, to be validated with the fields. */
  extraValues?: object;
  /** Turns what was typed into what the schema takes. */
  read?: (values: Values) => unknown;
  /** From core, so the form and the server agree. */
  schema: z.ZodType<Input>;
  /** Core's further rules, for input that has the right shape. */
  check?: (input: Input) => CheckResult;
}

export type ValidatedForm<Values extends FieldValues, Input> = UseFormReturn<Values> & {
  parse: (values: Values) => Input;
  /** The input if it has the right shape, whatever the further rules say. */
  parseUnchecked: () => Input | undefined;
  /** Differs whenever anything entered does. */
  fingerprint: () => string;
  changes: ConcurrentChanges;
  sending: SendingState;
  setSending: (sending: SendingState) => void;
};

export function useValidatedForm<Values extends FieldValues, Input>({
  start,
  entered,
  focus,
  extraValues,
  read = (values) => values,
  schema,
  check,
}: FormRules<Values, Input>): ValidatedForm<Values, Input> {
  const shape = z.transform((values: Values) => read({ ...values, ...extraValues })).pipe(schema);
  const rules = shape.superRefine((input, context) => {
    const refusal = check?.(input);
    if (refusal)
      context.addIssue({ code: 'custom', path: refusal.path?.split('.'), message: toFieldError(refusal.message) });
  });
  const form = useRecoverableForm<Values>(
    start,
    entered,
    zodResolver(withWordedErrors(rules, showMessage), undefined, { raw: true }),
  );
  const [sending, setSending] = useState<SendingState>('unsaved');
  const changes = useConcurrentChanges(form, start, sending);

  const { getFieldState, getValues, setFocus, trigger } = form;
  useEffect(() => {
    function rewordErrors() {
      const names = Object.keys(getValues()) as FieldPath<Values>[];
      void trigger(names.filter((name) => getFieldState(name).invalid));
    }
    return languages.subscribe(rewordErrors);
  }, [getFieldState, getValues, trigger]);

  useEffect(() => {
    // A sheet's fields are drawn in the portal, just after the component that holds its form.
    if (focus) queueMicrotask(() => setFocus(focus));
  }, [focus, setFocus]);
  return {
    ...form,
    changes,
    sending,
    setSending,
    parse: (values) => rules.parse(values),
    parseUnchecked: () => shape.safeParse(form.getValues()).data,
    fingerprint: () => JSON.stringify([form.getValues(), extraValues]),
  };
}

export interface Submission {
  run: () => void;
  busy: boolean;
  /** What went wrong, unless a field already shows it. */
  failure: unknown;
  edited?: boolean;
  /** A try got no answer, so it may have been saved. */
  unanswered?: boolean;
  /** What others have done to the request since the form opened. */
  events?: RequestEvent[];
}

/** For a button that sends something with no form to it. */
export function useAttempt(work: () => Promise<unknown>): Submission {
  const { mutate, isPending, error } = useMutation({ mutationFn: work });
  return { run: () => mutate(), busy: isPending, failure: error };
}

/** Checks the form and sends it. A refusal that concerns a field goes under that field. */
export function useSubmission<Values extends FieldValues, Input>(
  form: ValidatedForm<Values, Input>,
  send: (input: Input, attempt: { repeated: boolean }) => unknown,
): Submission {
  const [state, setState] = useState<Pick<Submission, 'busy' | 'failure'>>({ busy: false, failure: null });
  const { isDirty } = useFormState({ control: form.control });
  const sending = useRef(false);
  const unanswered = useRef<{ typed: string; input: Input }>(undefined);

  const isField = (path: string): path is FieldPath<Values> => path in form.getValues();

  function noteAnswer(outcome: SendingState) {
    unanswered.current = undefined;
    form.setSending(outcome);
  }

  async function attempt(input: Input, repeated = false) {
    if (sending.current) return;
    const typed = form.fingerprint();
    sending.current = true;
    form.setSending('unanswered');
    setState({ busy: true, failure: null });
    try {
      await send(input, { repeated });
      noteAnswer('saved');
      setState({ busy: false, failure: null });
    } catch (failure) {
      if (isWorthRetrying(failure)) unanswered.current = { typed, input };
      else if (failure instanceof SavedEarlier) noteAnswer('saved');
      else if (failure instanceof ApiError || !unanswered.current) noteAnswer('unsaved');

      const errors = failure instanceof ApiError ? failure.errors : [];
      for (const { path, message } of errors)
        if (isField(path)) form.setError(path, { message }, { shouldFocus: true });
      const shown = errors.length > 0 && errors.every(({ path }) => isField(path));
      setState({ busy: false, failure: shown ? null : failure });
    } finally {
      sending.current = false;
    }
  }

  function run() {
    // A retry skips the form's rules. If the first try was saved after all, they would refuse it as a second entry.
    const earlier = unanswered.current;
    const repeated = earlier?.typed === form.fingerprint();
    const input = earlier && (repeated ? earlier.input : form.parseUnchecked());
    if (input) void attempt(input, repeated);
    else void form.handleSubmit((values) => attempt(form.parse(values)))();
  }

  return { ...state, run, edited: isDirty, unanswered: form.sending === 'unanswered', events: form.changes.events };
}
