import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

const openForms = new Set<() => void>();
const savedValues = new Map<string, FieldValues>();

/** Call it when a page has crashed, before its forms' effects are cleaned up. */
export function saveOpenForms(): void {
  for (const saveValues of openForms) saveValues();
}

export const forgetSavedForms = () => savedValues.clear();

/** Restores what was typed in a form when its page crashed. `name` identifies the form and its record. */
export function useFormRecovery<Values extends FieldValues>(
  name: string,
  { getValues, reset }: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>,
): void {
  useEffect(() => {
    const restored = savedValues.get(name) as Values | undefined;
    savedValues.delete(name);
    if (restored) reset(restored, { keepDefaultValues: true });

    function saveValues() {
      // If restored values crash the page again, they are the cause. Keeping them would lock the person out.
      if (JSON.stringify(getValues()) !== JSON.stringify(restored)) savedValues.set(name, getValues());
    }
    openForms.add(saveValues);
    return () => void openForms.delete(saveValues);
  }, [name, getValues, reset]);
}
