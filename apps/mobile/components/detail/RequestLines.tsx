import { estimatedTotal, lineTotal, type LineView, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { isAskedToReview } from '@/components/actions/action-display';
import { LineReceipts } from '@/components/delivery/LineReceipts';
import { expectsGoods } from '@/components/delivery/ordered-lines';
import { showLinePrice } from '@/components/requests/LineRow';
import { Divided, RowsCard } from '@/components/ui/Card';
import { Collapsible } from '@/components/ui/Collapsible';
import { Row } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { dotted, showMoney, showQuantity } from '@/i18n/format';
import { LineLink } from './LineLink';

const LINES_SHOWN_AT_FIRST = 10;

const asOrdered = (line: LineView): LineView => ({
  ...line,
  quantity: line.orderedQty,
  estUnitPrice: line.unitPrice ?? line.estUnitPrice,
});

/**
 * What is being bought: at the order's prices where it has them, and otherwise at the estimates.
 * A short list starts open until the request is pre-approved, for a reviewer, and while a buyer needs its links.
 */
export function RequestLines({ request }: { request: RequestDetail }) {
  const { stage, lines, order, orderState, deliveries } = request;
  const priced = order !== null && lines.every(({ unitPrice }) => unitPrice !== null);
  const currency = priced ? request.total.currency : request.currency;
  const shown = (line: LineView) => (priced ? asOrdered(line) : line);
  const showsReceipts =
    (deliveries.length > 0 || orderState === 'ended') &&
    lines.some((line) => line.receivedQty !== line.orderedQty || line.returnedQty !== '0');
  const linksMatter = (stage === 'offer' || orderState === 'not_ordered') && lines.some(({ link }) => link);
  const linesMatter = stage === 'request' || stage === 'pre_approval' || isAskedToReview(request) || linksMatter;
  return (
    <RowsCard>
      <Collapsible
        icon="format-list-bulleted"
        title={t('detail.lines')}
        summary={dotted(String(lines.length), showMoney(estimatedTotal(lines.map(shown), currency)))}
        openAtFirst={linesMatter && lines.length <= LINES_SHOWN_AT_FIRST}
      >
        <Divided>
          {lines.map((line) => (
            <Row
              key={line.id}
              title={line.description}
              note={showLinePrice(shown(line), currency)}
              value={showMoney(lineTotal(shown(line), currency))}
            >
              {order && line.orderedQty !== line.quantity && <OtherQuantity line={line} priced={priced} />}
              {showsReceipts && <LineReceipts line={asOrdered(line)} moreMayCome={expectsGoods(request)} />}
              {line.link && <LineLink line={line} />}
            </Row>
          ))}
        </Divided>
      </Collapsible>
    </RowsCard>
  );
}

/** Where packs or a change made the order differ from the request, names the quantity that the row does not. */
function OtherQuantity({ line: { quantity, orderedQty, unit }, priced }: { line: LineView; priced: boolean }) {
  return priced ? (
    <Note>{t('delivery.requested', { quantity: showQuantity(quantity, unit) })}</Note>
  ) : (
    <Text strong variant="small">
      {t('delivery.ordered', { quantity: showQuantity(orderedQty, unit) })}
    </Text>
  );
}
