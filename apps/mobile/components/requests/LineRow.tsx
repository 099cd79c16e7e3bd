import { lineTotal, type LineInput } from '@countersign/core';
import { memo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useLanguage } from '@/i18n';
import { showAmount, showMoney, showQuantity } from '@/i18n/format';

interface LineRowProps {
  line: LineInput;
  currency: string;
  index: number;
  onEdit?: (index: number) => void;
}

/** "3 pcs × €250.00". */
export const showLinePrice = ({ quantity, unit, estUnitPrice }: LineInput, currency: string) =>
  `${showQuantity(quantity, unit)} × ${showAmount({ amount: estUnitPrice, currency })}`;

export const LineRow = memo(function LineRow({ line, currency, index, onEdit }: LineRowProps) {
  useLanguage();
  return (
    <Row
      title={line.description}
      note={showLinePrice(line, currency)}
      value={showMoney(lineTotal(line, currency))}
      trailing={onEdit && <Icon name="pencil-outline" />}
      onPress={onEdit && (() => onEdit(index))}
    />
  );
});
