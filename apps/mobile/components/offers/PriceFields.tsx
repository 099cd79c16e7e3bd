import type { LineView } from '@countersign/core';
import { t } from 'i18next';
import { memo, useId, useImperativeHandle, useRef, type PropsWithChildren, type RefObject } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { showChange } from '@/components/form/concurrent-changes';
import { ChangeNote, FieldError } from '@/components/form/Field';
import { SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { useTheme } from '@/context/theme';
import { FieldGroup } from '@/device/FieldGroup';
import { usePastedRows } from '@/device/pasted-rows';
import { useLanguage } from '@/i18n';
import { showQuantity, toTyped } from '@/i18n/format';
import type { OfferFormState } from './offer-values';

interface PriceFieldsProps extends Pick<OfferFormState, 'control' | 'changes'> {
  line: LineView;
  withQuantity: boolean;
  onPaste: (line: LineView, column: string) => void;
  onNext: (line: LineView) => void;
}

/** One line in the offer editor. A key that is typed in it draws only that field again. */
export const PriceFields = memo(function PriceFields(props: PriceFieldsProps) {
  useLanguage();
  const { control, changes, line, withQuantity, onPaste, onNext } = props;
  const [price, quantity] = [`prices.${line.id}.unitPrice`, `prices.${line.id}.quantity`] as const;
  const errors = useFormState({ control, name: [price, quantity], exact: true }).errors.prices?.[line.id];
  const [priceInput, quantityInput] = [useRef<TextInput>(null), useRef<TextInput>(null)];
  usePastedRows(priceInput, (column) => onPaste(line, column));
  const errorId = useId();
  const item = line.description;

  return (
    <FieldGroup>
      <View className="-mx-1 gap-1 px-1 py-2.5 web:[contain:content]">
        <SpaceBetween className="gap-y-1">
          <View className="shrink grow basis-36">
            <Text strong>{item}</Text>
            <Note>{showQuantity(line.quantity, line.unit)}</Note>
          </View>
          <View className="ml-auto max-w-full flex-row gap-2">
            {withQuantity && (
              <Captioned caption={t('line.quantity')}>
                <NumberInput
                  control={control}
                  name={quantity}
                  input={quantityInput}
                  errorId={errorId}
                  aria-label={t('prices.quantityOf', { item })}
                  placeholder={toTyped(line.quantity)}
                />
              </Captioned>
            )}
            <Captioned caption={t('prices.unitPrice')}>
              <NumberInput
                control={control}
                name={price}
                input={priceInput}
                errorId={errorId}
                aria-label={t('prices.unitPriceOf', { item })}
                enterKeyHint="next"
                onSubmitEditing={() => onNext(line)}
              />
            </Captioned>
          </View>
        </SpaceBetween>
        <FieldError id={errorId} message={(errors?.unitPrice ?? errors?.quantity)?.message} />
        <ChangeNote>{showChange(changes.fields[price] ?? changes.fields[quantity])}</ChangeNote>
      </View>
    </FieldGroup>
  );
});

function Captioned({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View className="w-32 shrink gap-0.5">
      <Note aria-hidden variant="caption" className="px-4 text-right">
        {caption}
      </Note>
      {/* In a box of its own size, a key does not make a browser lay out every line again. */}
      <View className="web:block">{children}</View>
    </View>
  );
}

interface NumberInputProps extends TextInputProps, Pick<OfferFormState, 'control'> {
  name: `prices.${string}.${'unitPrice' | 'quantity'}`;
  input: RefObject<TextInput | null>;
  errorId: string;
}

function NumberInput({ control, name, input, errorId, ...options }: NumberInputProps) {
  const { inputFont, colours, colour } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  useImperativeHandle(ref, () => input.current, [input]);
  return (
    <TextInput
      {...options}
      ref={input}
      aria-invalid={error !== undefined}
      aria-describedby={error && errorId}
      value={value}
      onChangeText={onChange}
      inputMode="decimal"
      autoComplete="off"
      placeholderTextColor={colours.muted}
      selectionColor={colours.soft}
      className="min-h-touch w-full rounded-sheet border border-line bg-field px-4 focus:border-2 focus:border-ink focus:bg-card web:block web:h-11 web:[contain:strict]"
      style={{ ...inputFont, textAlign: 'right', ...(error && { borderWidth: 2, borderColor: colour('red') }) }}
    />
  );
}
