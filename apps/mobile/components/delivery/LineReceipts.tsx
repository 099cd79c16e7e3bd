import { Badges } from '@/components/ui/Badge';
import { Note } from '@/components/ui/Text';
import { showReceived } from './delivery-labels';
import { RemainderBadge, type RemainderProps } from './RemainderBadge';

/** What is here of a line, what went back and what is still to come. */
export function LineReceipts({ line, moreMayCome }: RemainderProps) {
  const badgeSaysAll = [line.quantity, '0'].includes(line.receivedQty) && line.returnedQty === '0';
  return (
    <Badges className="items-center pt-1.5">
      <RemainderBadge line={line} moreMayCome={moreMayCome} />
      {!badgeSaysAll && <Note>{showReceived(line)}</Note>}
    </Badges>
  );
}
