import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

const openForms = new Set<() => void>();
const rescued = new Map<string, FieldValues>();

/** Call it when a fault has replaced the page, before the forms' effects are cleaned up. */
export function rescueOpenForms(): void {
  for (const rescue of openForms) rescue();
}

export const forgetRescuedInput = () => rescued.clear();

/** Gives a form back what it held when its page failed. `name` tells it from other forms and other records. */
export function useRescuedInput<Values extends FieldValues>(
  name: string,
  { getValues, reset }: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>,
): void {
  useEffect(() => {
    const restored = rescued.get(name) as Values | undefined;
    rescued.delete(name);
    if (restored) reset(restored, { keepDefaultValues: true });

    function rescue() {
      // Input that fails again as soon as it is back is the cause, and would lock the person out of the form.
      if (JSON.stringify(getValues()) !== JSON.stringify(restored)) rescued.set(name, getValues());
    }
    openForms.add(rescue);
    return () => void openForms.delete(rescue);
  }, [name, getValues, reset]);
}
