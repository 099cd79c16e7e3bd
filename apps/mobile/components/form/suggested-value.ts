import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldPathByValue, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

/** Puts each new `suggestion` into a field, unless the person has entered something else there. */
export function useSuggestedValue<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setValue' | 'clearErrors'>,
  name: FieldPathByValue<Values, string>,
  suggestion: string,
): void {
  const last = useRef(suggestion);
  const suggest = useEffectEvent(() => {
    const entered: string = form.getValues(name);
    const follows = suggestion !== last.current && (entered === '' || entered === last.current);
    last.current = suggestion;
    if (!follows) return;
    form.setValue(name, suggestion as FieldPathValue<Values, typeof name>);
    form.clearErrors(name);
  });
  useEffect(() => suggest(), [suggestion]);
}
