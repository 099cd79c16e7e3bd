import { ApiError } from '@countersign/client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type BaseSyntheticEvent } from 'react';
import { useForm, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { isSessionEnd, refreshAll } from '../api';

interface Options<Values extends FieldValues, Input> {
  /** The schema from core with which the server checks the same input. */
  schema: z.ZodType<Input, Values>;
  /** As stored. When they change, the fields that the person has not touched follow. */
  values: NoInfer<Values>;
  save: (input: Input) => Promise<unknown>;
  /** Loads the record anew after someone else has changed it, so that the next try has its version. */
  reload?: () => Promise<unknown>;
}

export interface FormState {
  submit: (event?: BaseSyntheticEvent) => void;
  busy: boolean;
  dirty: boolean;
  /** What went wrong, unless it is shown under a field. */
  problem: { tone: 'red' | 'amber'; message: string } | undefined;
}

const CONFLICT =
  'Changed by someone else. Their changes are shown, and what you typed is kept. Check it and save again.';
const SESSION_ENDED = 'Your session had ended, so this is not saved yet. Save it again.';

export function useSavingForm<Values extends FieldValues, Input>({
  schema,
  values,
  save,
  reload,
}: Options<Values, Input>) {
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const [problem, setProblem] = useState<FormState['problem']>();
  const [busy, setBusy] = useState(false);
  const isField = (path: string): path is Path<Values> => path in values;

  function show(failure: unknown) {
    const [first] = failure instanceof ApiError ? failure.errors : [];
    if (first && isField(first.path)) form.setError(first.path, { message: first.message }, { shouldFocus: true });
    else if (isSessionEnd(failure)) setProblem({ tone: 'amber', message: SESSION_ENDED });
    else setProblem({ tone: 'red', message: failure instanceof Error ? failure.message : String(failure) });
  }

  /** Runs any write to the form's record with the same care as saving it. */
  async function attempt(write: () => Promise<unknown>) {
    setProblem(undefined);
    setBusy(true);
    try {
      await write();
    } catch (failure) {
      const stale = failure instanceof ApiError && failure.status === 409;
      if (stale && reload) await reload().then(() => setProblem({ tone: 'amber', message: CONFLICT }), show);
      else show(failure);
    }
    setBusy(false);
    void refreshAll();
  }

  const state: FormState = {
    submit: (event) => void form.handleSubmit((input) => attempt(() => save(input)))(event),
    busy,
    dirty: Object.keys(form.formState.dirtyFields).length > 0,
    problem,
  };
  return { ...state, attempt, control: form.control, setValue: form.setValue };
}
