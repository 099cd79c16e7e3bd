import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { TextField, type TextFieldProps } from './TextField';

/** A field that most people leave empty. It shows as a link until that is pressed or the field has a value. */
export function OptionalField<Values extends FieldValues>({
  prompt,
  ...field
}: TextFieldProps<Values> & { prompt: string }) {
  const value: string = useWatch({ control: field.form.control, name: field.name });
  const [everFilled, setEverFilled] = useState(value !== '');
  const [wanted, setWanted] = useState(false);
  if (value !== '' && !everFilled) setEverFilled(true);
  if (everFilled || wanted) return <TextField {...field} autoFocus={wanted} />;
  return (
    <View className="-my-1.5 items-start px-1">
      <LinkButton icon="plus-circle-outline" label={prompt} onPress={() => setWanted(true)} />
    </View>
  );
}
