import { hasUnsentRevision } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DocumentSheet } from '@/components/documents/DocumentSheet';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Panel, RowsCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Body } from '@/components/ui/Screen';
import { Note, Text } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { showAmount } from '@/i18n/format';
import { selectedOfferOf } from '@/queries/request-selectors';
import { EarlierRevisions } from './EarlierRevisions';
import { showLineCount, type OrderProps } from './order-labels';
import { OrderedLines } from './OrderedLines';
import { OrderForm } from './OrderForm';
import { OrderStatus } from './OrderStatus';
import { WaitingChange } from './WaitingChange';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { t } = useTranslation();
  return (
    <RequestScreen id={route.params.id} title={t('order.title')}>
      {(request) =>
        request.order ? (
          <Order request={request} order={request.order} />
        ) : (
          <EmptyState icon="cart-outline" title={t('detail.notStarted')} text={t('order.notYet')} />
        )
      }
    </RequestScreen>
  );
}

function Order(orderProps: OrderProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { request, order } = orderProps;
  const [previewing, setPreviewing] = useState<{ revision?: number }>();
  const preview = () => setPreviewing({});
  const mayChange = order.actions.some(({ name }) => name === 'send_order');
  // A form stays, with what was typed, if the goods arrive meanwhile.
  const [openedAsForm] = useState(mayChange);

  const summary = (
    <>
      <Panel>
        <Row
          title={selectedOfferOf(request)?.supplier.name ?? request.title}
          note={showLineCount(request)}
          value={showAmount(request.total)}
        />
      </Panel>
      <OrderStatus {...orderProps} />
      {mayChange && hasUnsentRevision(order) && (
        <Banner tone="amber" icon="send-outline">
          {t('order.sendRevision', { sentRevision: order.sentRevision })}
        </Banner>
      )}
      <WaitingChange {...orderProps} />
      <OrderedLines {...orderProps} />
      <EarlierRevisions {...orderProps} onOpen={(revision) => setPreviewing({ revision })} />
    </>
  );
  return (
    <>
      {mayChange || openedAsForm ? (
        <OrderForm {...orderProps} onPreview={preview}>
          {summary}
        </OrderForm>
      ) : (
        <Body>
          {summary}
          <RowsCard>
            {(['deliverTo', 'paymentTerms', 'quoteReference'] as const).map((term) => (
              <View key={term} className="py-2.5">
                <Note>{t(`order.${term}`)}</Note>
                <Text selectable>{order[term] || '–'}</Text>
              </View>
            ))}
          </RowsCard>
          <Button look="tint" icon="eye-outline" label={t('order.preview')} disabled={!online} onPress={preview} />
        </Body>
      )}
      {previewing && (
        <DocumentSheet request={request} kind="order" {...previewing} onClose={() => setPreviewing(undefined)} />
      )}
    </>
  );
}
