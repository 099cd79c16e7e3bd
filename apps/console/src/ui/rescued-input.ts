import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

const openForms = new Set<() => void>();
const rescued = new Map<string, FieldValues>();

/** Call it when a page has crashed, before its forms' effects are cleaned up. */
export function rescueOpenForms(): void {
  for (const rescue of openForms) rescue();
}

export const forgetRescuedInput = () => rescued.clear();

/** Restores what was typed in a form when its page crashed. `name` identifies the form and its record. */
export function useRescuedInput<Values extends FieldValues>(
  name: string,
  { getValues, reset }: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>,
): void {
  useEffect(() => {
    const restored = rescued.get(name) as Values | undefined;
    rescued.delete(name);
    if (restored) reset(restored, { keepDefaultValues: true });

    function rescue() {
      // If restored values crash the page again, they are the cause. Keeping them would lock the person out.
      if (JSON.stringify(getValues()) !== JSON.stringify(restored)) rescued.set(name, getValues());
    }
    openForms.add(rescue);
    return () => void openForms.delete(rescue);
  }, [name, getValues, reset]);
}
