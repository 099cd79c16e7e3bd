import { get, useFormState, type FieldError as FormError, type UseFormReturn } from 'react-hook-form';
import { FieldError } from '@/components/form/Field';

/** The error about a form's lines as a whole, such as that all of them are 0. */
export function LinesError<Values extends { lines: unknown[] }>({ form }: { form: UseFormReturn<Values> }) {
  const error = get(useFormState({ control: form.control }).errors, 'lines') as FormError | undefined;
  return <FieldError message={error?.root?.message ?? error?.message} />;
}
