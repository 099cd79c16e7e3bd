import { createContext, use, useCallback, useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';

/** What people have entered on one screen, by the name of the form that holds it. */
export interface Entries {
  held: Map<string, unknown>;
  /** What the forms held when the screen crashed, until they open again. */
  beforeCrash: Map<string, unknown>;
}

export const EntriesContext = createContext<Entries | null>(null);

/** Gives back what a form of this name held when its screen crashed. `keep` takes undefined while nothing is entered. */
export function useCrashRecovery<Value>(name: string) {
  const entries = use(EntriesContext);
  const [recovered] = useState(entries?.beforeCrash.get(name) as Value | undefined);

  useEffect(() => {
    entries?.beforeCrash.delete(name);
    return () => void entries?.held.delete(name);
  }, [entries, name]);

  const keep = useCallback(
    (value: Value | undefined) => {
      if (value === undefined) entries?.held.delete(name);
      else entries?.held.set(name, value);
    },
    [entries, name],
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
      // Only once they are drawn, since a value that crashed the form would do so again.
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
