import { stepQuantity } from '@countersign/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { showChange } from '@/components/form/concurrent-changes';
import { ChangeNote, FieldError, type FieldProps } from '@/components/form/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { useTheme } from '@/context/theme';
import { toTyped } from '@/i18n/format';
import { typedQuantity } from './delivery-values';

interface QuantityRowProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'hint'> {
  item: string;
  note: string;
  /** Drawn under the note, from what is typed. */
  children?: (typed: string) => ReactNode;
}

/** One line of a delivery or a return, with a stepper whose number can also be typed. */
export function QuantityRow<Values extends FieldValues>({
  form: { control, changes },
  name,
  label,
  item,
  note,
  children,
}: QuantityRowProps<Values>) {
  const { inputFont, colours } = useTheme();
  // Every change checks all the lines again, since an error may be about them as a whole.
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: 'lines' as FieldPath<Values> } });
  const typed: string = value;
  const step = (by: 1 | -1) => onChange(toTyped(stepQuantity(typedQuantity(typed), by)));

  return (
    <View className="gap-1 py-3">
      <SpaceBetween className="gap-y-2">
        <View className="shrink grow basis-36">
          <Text strong>{item}</Text>
          <Note>{note}</Note>
          {children?.(typed)}
        </View>
        <View className="max-w-full flex-row items-center gap-1">
          <IconButton
            repeatable
            icon="minus"
            look="tint"
            label={t('delivery.fewer', { item })}
            disabled={typedQuantity(typed) === '0'}
            onPress={() => step(-1)}
          />
          <TextInput
            ref={ref}
            aria-label={label}
            value={typed}
            onChangeText={onChange}
            placeholder="0"
            placeholderTextColor={colours.muted}
            inputMode="decimal"
            selectTextOnFocus
            className="min-h-touch min-w-touch shrink rounded-banner border-2 border-transparent p-0 font-bold focus:border-ink"
            style={{
              ...inputFont,
              textAlign: 'center',
              width: (typed.length + 1) * inputFont.fontSize * 0.7,
            }}
          />
          <IconButton
            repeatable
            icon="plus"
            look="tint"
            label={t('delivery.oneMore', { item })}
            onPress={() => step(1)}
          />
        </View>
      </SpaceBetween>
      <FieldError message={error?.message} />
      <ChangeNote>{showChange(changes?.fields[name])}</ChangeNote>
    </View>
  );
}
