import { ApiError } from '@countersign/client';
import { withWordedErrors } from '@countersign/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallbackRef } from '@mantine/hooks';
import { useEffect, useRef, useState, type BaseSyntheticEvent } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { isSessionEnd, isUnanswered, refreshAll } from '../services/api';
import { useFormRecovery } from '../services/form-recovery';
import { languages } from '../services/language';
import { t } from '../ui/messages';
import { useOneAtATime } from '../ui/useOneAtATime';
import { mergeEdits } from './merge-edits';
import type { StoredChange } from './useStoredRecord';

interface Options<Values extends FieldValues, Input> {
  /** The schema from core with which the server checks the same input. */
  schema: z.ZodType<Input, Values>;
  /** The stored values. When they change, the fields that the person has not edited are updated. */
  values: NoInfer<Values>;
  /** It must be safe to repeat: send the record's version, or add through `useCreateOnce`. */
  save: (input: Input) => Promise<unknown>;
  /** Reloads the record after someone else has changed it. See `useStoredRecord`. */
  reload?: () => Promise<StoredChange[]>;
}

export interface FormState {
  submit: (event?: BaseSyntheticEvent) => void;
  busy: boolean;
  dirty: boolean;
  /** What went wrong, unless it is shown under a field. */
  problem: { tone: 'red' | 'amber'; message: string; changes?: StoredChange[] } | undefined;
  /** A save got no answer, so it may have succeeded. */
  maybeSaved: boolean;
}

export function useSavingForm<Values extends FieldValues, Input>({
  schema,
  values,
  save,
  reload,
}: Options<Values, Input>) {
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(withWordedErrors(schema, (message) => t(message))),
    defaultValues: values as DefaultValues<Values>,
  });
  const [problem, setProblem] = useState<FormState['problem']>();
  const [busy, setBusy] = useState(false);
  /** The fields that were edited in saves that got no answer. */
  const [unanswered, setUnanswered] = useState<string[]>();
  const oneAtATime = useOneAtATime();
  const isField = (path: string): path is Path<Values> => path in values;
  useFormRecovery(JSON.stringify(values), form);

  const lastStored = useRef(values);
  useEffect(() => {
    const before = lastStored.current;
    if (JSON.stringify(before) === JSON.stringify(values)) return;
    lastStored.current = values;
    const merged = mergeEdits({ before, typed: form.getValues(), stored: values }, unanswered);
    form.reset(values);
    form.reset(merged, { keepDefaultValues: true });
  }, [form, values, unanswered]);

  useEffect(() => {
    function rewordErrors() {
      const names = Object.keys(form.getValues()) as Path<Values>[];
      void form.trigger(names.filter((name) => form.getFieldState(name).invalid));
    }
    return languages.subscribe(rewordErrors);
  }, [form]);

  function show(failure: unknown) {
    const [first] = failure instanceof ApiError ? failure.errors : [];
    if (first && isField(first.path)) form.setError(first.path, { message: first.message }, { shouldFocus: true });
    else if (isSessionEnd(failure)) setProblem({ tone: 'amber', message: t('form.sessionEnded') });
    else if (isUnanswered(failure))
      setProblem({ tone: 'amber', message: t('form.maybeSaved', { problem: failure.message }) });
    else setProblem({ tone: 'red', message: failure instanceof Error ? failure.message : String(failure) });
  }

  const checkAndSave = useCallbackRef(() =>
    form.handleSubmit((input) => save(input).finally(() => void refreshAll()))(),
  );

  /** If the conflict is only with the person's own unanswered save, it calls `retry` instead of showing a warning. */
  async function writeOrReload(write: () => Promise<unknown>, retry?: () => Promise<unknown>) {
    try {
      await write();
    } catch (failure) {
      if (!reload || !(failure instanceof ApiError) || failure.status !== 409) throw failure;
      const changes = await reload();
      if (unanswered && changes.every(({ own }) => own)) await retry?.();
      else setProblem({ tone: 'amber', message: t('form.conflict'), changes });
    }
  }

  async function run(write: () => Promise<unknown>, retry?: () => Promise<unknown>) {
    const typed = form.getValues();
    const edited = Object.keys(values).filter((name) => JSON.stringify(typed[name]) !== JSON.stringify(values[name]));
    setProblem(undefined);
    setBusy(true);
    await writeOrReload(write, retry).catch((failure: unknown) => {
      if (isUnanswered(failure)) setUnanswered([...(unanswered ?? []), ...edited]);
      show(failure);
    });
    setBusy(false);
  }

  const state: FormState = {
    submit(event) {
      event?.preventDefault();
      oneAtATime(() => run(checkAndSave, checkAndSave));
    },
    busy,
    dirty: form.formState.isDirty,
    problem,
    maybeSaved: unanswered !== undefined,
  };
  return {
    ...state,
    /** Runs another write to the form's record, and handles conflicts and failures as a save does. */
    attempt: (write: () => Promise<unknown>) => oneAtATime(() => run(write).then(() => void refreshAll())),
    control: form.control,
    setValue: form.setValue,
  };
}
