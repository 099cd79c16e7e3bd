import { useFormState, type FieldPath, type FieldValues, type FormState, type UseFormReturn } from 'react-hook-form';
import { FieldError } from '@/components/form/Field';

/** The error about a form's lines as a whole, such as that all of them are 0. */
export function LinesError<Values extends FieldValues>({ form }: { form: UseFormReturn<Values> }) {
  const name = 'lines' as FieldPath<Values>;
  const { error } = form.getFieldState(name, useFormState({ control: form.control, name }) as FormState<Values>);
  return <FieldError message={error?.root?.message ?? error?.message} />;
}
