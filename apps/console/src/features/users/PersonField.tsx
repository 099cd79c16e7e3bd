import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../forms/fields';
import { PersonSelect } from './PersonSelect';

/** An active person's id. */
export function PersonField<Values extends FieldValues, Input>({
  optional = false,
  ...props
}: FieldProps<Values, Input> & { optional?: boolean }) {
  return <PersonSelect {...useField(props, () => undefined)} clearable={optional} />;
}
