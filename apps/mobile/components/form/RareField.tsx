import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { TextField, type TextFieldProps } from './TextField';

/** A field that most people leave empty, and that waits behind a link until it is wanted. */
export function RareField<Values extends FieldValues>({
  invitation,
  ...field
}: TextFieldProps<Values> & { invitation: string }) {
  const value: string = useWatch({ control: field.form.control, name: field.name });
  const [everFilled, setEverFilled] = useState(value !== '');
  const [wanted, setWanted] = useState(false);
  if (value !== '' && !everFilled) setEverFilled(true);
  if (everFilled || wanted) return <TextField {...field} autoFocus={wanted} />;
  return (
    <View className="-my-1.5 items-start px-1">
      <LinkButton icon="plus-circle-outline" label={invitation} onPress={() => setWanted(true)} />
    </View>
  );
}
