import { useId, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/theme';
import { showChange } from './concurrent-changes';
import { Field, type FieldProps } from './Field';

type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'selectTextOnFocus'
  | 'onSubmitEditing'
>;

export interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputOptions {
  /** Shown at the end of the field, such as "days". */
  unit?: string;
  /** Says more than the label, where several fields share one. */
  spokenLabel?: string;
  /** Called when the person changes the value, and not when the form does. */
  onTyped?: () => void;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  unit,
  spokenLabel = label,
  onTyped,
  ...input
}: TextFieldProps<Values>) {
  const { colours, inputFont } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [focused, setFocused] = useState(false);
  const errorId = useId();
  return (
    <Field
      label={label}
      hint={hint}
      error={error?.message}
      errorId={errorId}
      change={showChange(form.changes?.fields[name])}
      focused={focused}
      multiline={input.multiline}
    >
      {/* In a box of its own size, a key does not make a browser lay out the whole form again. */}
      <View className="min-w-0 flex-1 web:block">
        <TextInput
          ref={ref}
          aria-label={spokenLabel}
          aria-invalid={error !== undefined}
          aria-describedby={error && errorId}
          value={value}
          onChangeText={onChange}
          onChange={onTyped}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoComplete="off"
          placeholderTextColor={colours.muted}
          selectionColor={colours.soft}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`w-full pl-4 web:block ${unit ? 'pr-1' : 'pr-4'} ${input.multiline ? 'max-h-60 min-h-[88px] py-3' : 'min-h-12 web:h-12 web:[contain:strict]'}`}
          style={inputFont}
          {...input}
        />
      </View>
      {unit && (
        <Text colour="muted" className="pr-4">
          {unit}
        </Text>
      )}
    </Field>
  );
}
