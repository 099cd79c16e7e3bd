import { Badges } from '@/components/ui/Badge';
import { Note } from '@/components/ui/Text';
import { showReceived } from './delivery-labels';
import type { GoodsLine } from './ordered-lines';
import { RemainderBadge } from './RemainderBadge';

/** What is here of a line, what went back and what is still to come. */
export function LineReceipts({ line }: { line: GoodsLine }) {
  const simplyAllHere = line.receivedQty === line.quantity && line.returnedQty === '0';
  return (
    <Badges className="items-center pt-1.5">
      <RemainderBadge line={line} />
      {!simplyAllHere && <Note>{showReceived(line)}</Note>}
    </Badges>
  );
}
