import type { PropsWithChildren } from 'react';
import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icon-set';
import { Note, Text } from '@/components/ui/Text';
import { useTheme } from '@/context/theme';
import type { ConcurrentChanges } from './concurrent-changes';

export interface FieldProps<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values>, 'control'> & { changes?: ConcurrentChanges };
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

export function FieldLabel({ children }: PropsWithChildren) {
  return (
    <Text strong variant="small" className="px-1">
      {children}
    </Text>
  );
}

export function FieldError({ message, id }: { message?: string; id?: string }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="assertive" className="flex-row gap-1.5 px-1 pt-0.5">
      <View className="pt-px">
        <Icon name="alert-circle" size={16} colour="red" />
      </View>
      <Text id={id} strong variant="small" colour="red" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** Says that someone else has changed the field's value. */
export function ChangeNote({ children }: { children?: string }) {
  if (!children) return null;
  return (
    <View className="flex-row gap-1.5 px-1 pt-0.5">
      <View className="pt-px">
        <Icon name="account-edit-outline" size={16} colour="amber" />
      </View>
      <Text strong variant="small" colour="amber" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

interface FrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
  errorId?: string;
  change?: string;
  focused?: boolean;
  multiline?: boolean;
}

/** A label, a filled pill around the control, and the error or hint below. */
export function Field({ label, hint, error, errorId, change, focused, multiline, children }: FrameProps) {
  const { colour } = useTheme();
  const ring = error ? 'red' : focused ? 'ink' : change !== undefined && 'amber';
  const shape = multiline ? 'rounded-card' : 'rounded-sheet';
  return (
    <View className="gap-1">
      <FieldLabel>{label}</FieldLabel>
      <View className={`min-h-12 flex-row items-center ${shape} ${ring ? 'bg-card' : 'bg-field'}`}>
        {children}
        <View
          className={`pointer-events-none absolute inset-0 ${shape}`}
          style={{ borderWidth: ring ? 2 : 1, borderColor: colour(ring ? ring : 'line') }}
        />
      </View>
      <FieldError message={error} id={errorId} />
      <ChangeNote>{change}</ChangeNote>
      {hint && !error ? <Note className="px-1">{hint}</Note> : null}
    </View>
  );
}

/** Shows the value of a field that is picked, not typed. */
export function PickedValue({ value, placeholder, icon }: { value: string; placeholder: string; icon: IconName }) {
  return (
    <View className="min-h-12 flex-row items-center gap-1 py-2 pl-4 pr-3.5">
      <Text colour={value ? 'text' : 'muted'} className="flex-1">
        {value || placeholder}
      </Text>
      <Icon name={icon} />
    </View>
  );
}
