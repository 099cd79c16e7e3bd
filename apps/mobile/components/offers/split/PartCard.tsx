import type { LineView, PartPreview } from '@countersign/core';
import { memo } from 'react';
import { View } from 'react-native';
import { RowsCard } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Row';
import { showAmount, showQuantity } from '@/i18n/format';
import { showPartCost } from './split-labels';

interface PartCardProps {
  name: string;
  part: PartPreview;
  lines: LineView[];
  ticked: string[];
  onToggle: (lineId: string) => void;
}

/** One of the requests that a split would leave, with a check box for each of its lines. */
export function PartCard({ name, part, lines, ticked, onToggle }: PartCardProps) {
  const offer = part.cheapest?.offer;

  function noteOf({ id, quantity, unit }: LineView): string {
    const price = offer?.lines.find(({ lineId }) => lineId === id);
    if (!offer || !price) return showQuantity(quantity, unit);
    return `${showQuantity(price.quantity, unit)} × ${showAmount({ amount: price.unitPrice, currency: offer.currency })}`;
  }

  return (
    <View role="group" aria-label={name}>
      <RowsCard>
        <Row colour="ink" title={name} {...showPartCost(part)} />
        {lines.map((line) => (
          <LineChoice key={line.id} line={line} note={noteOf(line)} on={ticked.includes(line.id)} onToggle={onToggle} />
        ))}
      </RowsCard>
    </View>
  );
}

interface LineChoiceProps extends Pick<PartCardProps, 'onToggle'> {
  line: LineView;
  note: string;
  on: boolean;
}

const LineChoice = memo(function LineChoice({ line, note, on, onToggle }: LineChoiceProps) {
  return <Checkbox label={line.description} note={note} on={on} onPress={() => onToggle(line.id)} />;
});
