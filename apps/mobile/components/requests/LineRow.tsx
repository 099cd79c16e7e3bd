import { lineTotal, type LineInput } from '@countersign/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { showAmount, showMoney, showQuantity } from '@/i18n/format';

interface LineRowProps {
  line: LineInput;
  currency: string;
  index: number;
  onEdit?: (index: number) => void;
}

export const LineRow = memo(function LineRow({ line, currency, index, onEdit }: LineRowProps) {
  return (
    // A browser would otherwise lay out all hundred lines again for each key typed above them.
    <View className="-mx-2 px-2 web:[contain-intrinsic-size:auto_60px] web:[content-visibility:auto]">
      <Row
        title={line.description}
        note={`${showQuantity(line.quantity, line.unit)} × ${showAmount({ amount: line.estUnitPrice, currency })}`}
        value={showMoney(lineTotal(line, currency))}
        trailing={onEdit && <Icon name="pencil-outline" />}
        onPress={onEdit && (() => onEdit(index))}
      />
    </View>
  );
});
