import { use, useCallback, useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import { UnsavedInputContext } from '@/context/unsaved-input';

/** Returns what a form of this name held when its screen crashed. `keep` takes undefined while nothing is entered. */
export function useCrashRecovery<Value>(name: string) {
  const unsavedInput = use(UnsavedInputContext);
  const [recovered] = useState(unsavedInput?.beforeCrash.get(name) as Value | undefined);

  useEffect(() => {
    unsavedInput?.beforeCrash.delete(name);
    return () => void unsavedInput?.latest.delete(name);
  }, [unsavedInput, name]);

  const keep = useCallback(
    (value: Value | undefined) => {
      if (value === undefined) unsavedInput?.latest.delete(name);
      else unsavedInput?.latest.set(name, value);
    },
    [unsavedInput, name],
  );
  return { recovered, keep };
}

/** A form that goes on from what it held before a crash, or else from `entered`. Both count as edits to `start`. */
export function useRecoverableForm<Values extends FieldValues>(
  start: DefaultValues<Values> & Values,
  entered?: typeof start,
  resolver?: Resolver<Values>,
) {
  const untouched = JSON.stringify(start);
  const { recovered, keep } = useCrashRecovery<string>(untouched);
  const [first] = useState({ start, entered: recovered ? (JSON.parse(recovered) as typeof start) : entered });
  const form = useForm<Values>({ defaultValues: first.entered ?? start, resolver });
  const { getValues, resetDefaultValues, subscribe } = form;

  useEffect(() => {
    if (first.entered) resetDefaultValues(first.start, { keepIsValid: true });
  }, [first, resetDefaultValues]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function keepValues() {
      const values = JSON.stringify(getValues());
      keep(values === untouched ? undefined : values);
    }
    keepValues();
    const stop = subscribe({
      formState: { values: true },
      // Values are kept only after they have rendered, since one that crashed the form would do so again.
      callback() {
        clearTimeout(timer);
        timer = setTimeout(keepValues);
      },
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [getValues, keep, subscribe, untouched]);

  return form;
}
