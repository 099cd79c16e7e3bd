import { outstandingQty, type DeliveryView, type ReturnView } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { VoidButton } from '@/components/actions/VoidButton';
import { FilesOf } from '@/components/files/FileChips';
import { Badge, Badges, StatusBadge } from '@/components/ui/Badge';
import { Divided } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import type { ShownRequest } from '@/context/shown-request';
import { showDay } from '@/i18n/format';
import { showItems } from './delivery-labels';
import { awaitedReplacements, orderedLines } from './ordered-lines';

/** Ids rise with time, so entries of one day stay in the order in which they were recorded. */
const sortKey = (entry: DeliveryView | ReturnView) =>
  `${'returnedOn' in entry ? entry.returnedOn : entry.deliveredOn} ${entry.id}`;

/** Deliveries and returns in one list, oldest first. */
export function Deliveries({ request }: { request: ShownRequest }) {
  const entries = [...request.deliveries, ...request.returns].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  if (entries.length === 0)
    return <Note>{t(request.orderState === 'ended' ? 'delivery.nothing' : 'delivery.notYet')}</Note>;
  return (
    <Divided>
      {entries.map((entry) => (
        <View key={entry.id}>
          {'returnedOn' in entry ? (
            <ReturnRow request={request} entry={entry} />
          ) : (
            <DeliveryRow request={request} entry={entry} />
          )}
          <FilesOf request={request} itemId={entry.id} />
        </View>
      ))}
    </Divided>
  );
}

interface EntryProps<Entry> {
  request: ShownRequest;
  entry: Entry;
}

function DeliveryRow({ request, entry }: EntryProps<DeliveryView>) {
  const summary = { title: showDay(entry.deliveredOn), note: entry.noteNumber };
  const arrived = entry.lines.map(({ lineId, receivedQty }) => ({ lineId, quantity: receivedQty }));
  return (
    <Row
      {...summary}
      struck={entry.voided}
      control={<VoidButton request={request} action="void_delivery" entry={entry} summary={summary} />}
    >
      <Text variant="small">{showItems(request.lines, arrived) || t('delivery.nothing')}</Text>
      {entry.comment && <Note>{entry.comment}</Note>}
      <Badges className="pt-1.5">
        <StatusBadge status={entry.voided ? 'voided' : entry.status} />
      </Badges>
    </Row>
  );
}

function ReturnRow({ request, entry }: EntryProps<ReturnView>) {
  const title = t('returns.returnedOn', { day: showDay(entry.returnedOn) });
  const returned = showItems(request.lines, entry.lines);
  const awaited = showItems(request.lines, awaitedReplacements([entry]));
  return (
    <Row
      title={title}
      struck={entry.voided}
      control={<VoidButton request={request} action="void_return" entry={entry} summary={{ title, note: returned }} />}
    >
      <Text variant="small">{returned}</Text>
      <Note>{entry.comment}</Note>
      <Badges className="pt-1.5">
        <ReturnBadge request={request} entry={entry} />
      </Badges>
      {awaited !== '' && awaited !== returned && (
        <Note className="pt-1">{t('returns.stillAwaited', { items: awaited })}</Note>
      )}
    </Row>
  );
}

function ReturnBadge({ request, entry }: EntryProps<ReturnView>) {
  if (entry.voided) return <StatusBadge status="voided" />;
  if (!entry.replacement) return <Badge tone="grey" icon="undo-variant" label={t('returns.notReplaced')} />;
  if (awaitedReplacements([entry]).length > 0)
    return <Badge tone="amber" icon="clock-outline" label={t('returns.awaited')} />;

  // The wait also ends when the order is ended, or a delivery is completed without the replacement.
  const replaced = orderedLines(request)
    .filter(({ id }) => entry.lines.some(({ lineId }) => lineId === id))
    .every((line) => outstandingQty({ ...line, expectedQty: line.quantity }) === '0');
  return replaced ? (
    <Badge tone="green" icon="check" label={t('returns.replaced')} />
  ) : (
    <Badge tone="grey" icon="check" label={t('returns.noLongerAwaited')} />
  );
}
