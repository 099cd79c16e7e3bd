import { useFormState, type FieldErrors, type FieldPath, type UseFormReturn } from 'react-hook-form';
import { FieldError } from './Field';

interface WithLines {
  lines: object[];
}

/** The error about a form's lines as a whole, such as that all of them are 0. */
export function LinesError<Values extends WithLines>({ form }: { form: Pick<UseFormReturn<Values>, 'control'> }) {
  const { errors } = useFormState({ control: form.control, name: 'lines' as FieldPath<Values> });
  const { lines } = errors as FieldErrors<WithLines>;
  return <FieldError message={lines?.root?.message ?? lines?.message} />;
}
