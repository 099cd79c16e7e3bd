import { outstandingQty, stepQuantity, surplusQty, type LineView } from '@countersign/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { showChange } from '@/components/form/concurrent-changes';
import { ChangeNote, FieldError, type FieldProps } from '@/components/form/Field';
import { Badge, Badges } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { SpaceBetween } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { useTheme } from '@/context/theme';
import { showNumber, showQuantity, toTyped } from '@/i18n/format';
import { progressWith, typedQuantity, type DeliveryValues } from './delivery-values';

interface DeliveryLineRowProps {
  form: FieldProps<DeliveryValues>['form'];
  line: LineView;
  index: number;
}

/** One line of a delivery, with a stepper whose number can also be typed. */
export function DeliveryLineRow({ form: { control, changes }, line, index }: DeliveryLineRowProps) {
  const { t } = useTranslation();
  const { inputFont, colours } = useTheme();
  const {
    field: { ref, name, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `lines.${index}.receivedQty` });
  const [progress = line] = progressWith([line], [{ lineId: line.id, receivedQty: value }]);
  const step = (by: 1 | -1) => onChange(toTyped(stepQuantity(typedQuantity(value), by)));
  const item = line.description;

  return (
    <View className="gap-1 py-3">
      <SpaceBetween className="gap-y-2">
        <View className="shrink grow basis-36">
          <Text strong>{item}</Text>
          <Note>
            {t('delivery.soFar', {
              ordered: showQuantity(line.quantity, line.unit),
              received: showNumber(line.receivedQty),
            })}
          </Note>
          <Badges className="pt-1.5">
            <Remainder line={progress} />
          </Badges>
        </View>
        <View className="max-w-full flex-row items-center gap-1">
          <IconButton
            repeatable
            icon="minus"
            look="tint"
            label={t('delivery.fewer', { item })}
            disabled={typedQuantity(value) === '0'}
            onPress={() => step(-1)}
          />
          <TextInput
            ref={ref}
            aria-label={t('delivery.quantity', { item })}
            value={value}
            onChangeText={onChange}
            placeholder="0"
            placeholderTextColor={colours.muted}
            inputMode="decimal"
            selectTextOnFocus
            className="min-h-touch min-w-touch shrink rounded-banner border-2 border-transparent p-0 font-bold focus:border-ink"
            style={{
              ...inputFont,
              textAlign: 'center',
              width: (value.length + 1) * inputFont.fontSize * 0.7,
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

function Remainder({ line }: { line: LineView }) {
  const { t } = useTranslation();
  const [missing, surplus] = [outstandingQty(line), surplusQty(line)];
  if (missing !== '0')
    return <Badge tone="amber" icon="clock-outline" label={t('delivery.toCome', { quantity: showNumber(missing) })} />;
  if (surplus !== '0')
    return <Badge tone="amber" icon="alert-outline" label={t('delivery.surplus', { quantity: showNumber(surplus) })} />;
  return <Badge tone="green" icon="check" label={t('delivery.allHere')} />;
}
