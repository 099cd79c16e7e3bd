import type { DeliveryView, RequestDetail } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VoidButton } from '@/components/actions/VoidButton';
import { FilesOf } from '@/components/files/FileChips';
import { Badges, StatusBadge } from '@/components/ui/Badge';
import { Divided } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { dotted, showDay, showQuantity } from '@/i18n/format';

export function Deliveries({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  if (request.deliveries.length === 0) return <Note>{t('delivery.notYet')}</Note>;
  return (
    <Divided>
      {request.deliveries.map((delivery) => (
        <DeliveryRow key={delivery.id} request={request} delivery={delivery} />
      ))}
    </Divided>
  );
}

function DeliveryRow({ request, delivery }: { request: RequestDetail; delivery: DeliveryView }) {
  const { t } = useTranslation();
  const summary = { title: showDay(delivery.deliveredOn), note: delivery.noteNumber };
  const arrived = delivery.lines.flatMap(({ lineId, receivedQty }) => {
    const line = request.lines.find(({ id }) => id === lineId);
    return line && receivedQty !== '0' ? dotted(showQuantity(receivedQty, line.unit), line.description) : [];
  });
  return (
    <View>
      <Row
        {...summary}
        struck={delivery.voided}
        control={<VoidButton request={request} action="void_delivery" entry={delivery} summary={summary} />}
      >
        <Text variant="small">{arrived.join('\n') || t('delivery.nothing')}</Text>
        {delivery.comment && <Note>{delivery.comment}</Note>}
        <Badges className="pt-1.5">
          <StatusBadge status={delivery.voided ? 'voided' : delivery.status} />
        </Badges>
      </Row>
      <FilesOf request={request} itemId={delivery.id} />
    </View>
  );
}
