import {
  checkOrderChange,
  freightOf,
  OrderChangeInput,
  orderedIn,
  pricedLines,
  type ChangeOutlook,
  type OrderContent,
} from '@countersign/core';
import { t } from 'i18next';
import { useMemo } from 'react';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { TotalRow } from '@/components/form/SubmitControl';
import { TaxField } from '@/components/form/TaxField';
import { TextField } from '@/components/form/TextField';
import { useValidatedForm } from '@/components/form/validated-form';
import { ActionForm } from '@/components/requests/ActionForm';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LabelledValue } from '@/components/ui/Row';
import { useApi } from '@/context/services';
import { showMoney } from '@/i18n/format';
import { useChangePreview } from './change-preview';
import { readChange, startValues, type ChangeValues } from './change-values';
import { ChangeLines } from './ChangeLines';
import type { OrderProps } from './order-labels';

export function ChangeOrderScreen({ route }: ScreenProps<'ChangeOrder'>) {
  return (
    <RequestScreen id={route.params.id} title={t('action.change_order.label')}>
      {(request) =>
        request.order ? (
          <ChangeForm request={request} order={request.order} />
        ) : (
          <EmptyState icon="cart-outline" title={t('detail.notStarted')} text={t('order.notYet')} />
        )
      }
    </RequestScreen>
  );
}

function ChangeForm({ request, order }: OrderProps) {
  const { requests } = useApi();
  const { price } = order;
  const { currency } = price;
  const before = useMemo(() => orderedIn(request.lines, { price }), [request.lines, price]);
  const start = useMemo(() => startValues(before), [before]);
  const form = useValidatedForm<ChangeValues, OrderChangeInput>({
    start,
    read: (values) => readChange(before, values),
    schema: OrderChangeInput,
    check: (input) => checkOrderChange(before, request.lines, input),
  });
  const { control, getValues, setValue } = form;
  const { after, outlook, amountTyped, otherTotal } = useChangePreview(form, request, before);

  const verdict = outlook?.needsApproval ? t('orderChange.needsApproval') : t('orderChange.atOnce');
  return (
    <ActionForm
      request={request}
      form={form}
      write={requests.changeOrder}
      submit={{
        label: t('orderChange.save'),
        availability: availabilityOf(order, 'change_order'),
        beside: <TotalRow label={outlook ? verdict : t('order.total')} value={after ? showMoney(after.amount) : '–'} />,
      }}
    >
      <ChangeLines
        control={control}
        getValues={getValues}
        changes={form.changes}
        lines={request.lines}
        unchanged={start.lines}
        currency={currency}
      />
      <TextField
        form={form}
        name="amount"
        label={t('orderChange.newTotal')}
        hint={amountTyped ? t('common.totalPayable') : t('orderChange.totalFollows')}
        unit={currency}
        inputMode="decimal"
        onTyped={() => setValue('amountTyped', true)}
      />
      {otherTotal && (
        <View className="-my-2 items-start px-1">
          <LinkButton
            icon="restore"
            label={t('orderChange.followAgain', { amount: showMoney(otherTotal) })}
            onPress={() => setValue('amountTyped', false)}
          />
        </View>
      )}
      <TaxField form={form} name="recoverableTax" currency={currency} onTyped={() => setValue('taxTyped', true)} />
      {after && <Freight content={after} />}
      {outlook && <OutlookBanner outlook={outlook} placed={order.sentRevision > 0} />}
      <TextField form={form} name="comment" multiline label={t('order.reason')} hint={t('comment.permanent')} />
    </ActionForm>
  );
}

function Freight({ content }: { content: OrderContent }) {
  const priced = pricedLines(content.lines);
  const freight = priced && freightOf(content, priced);
  if (!freight?.minor) return null;
  return (
    <View className="px-1">
      <LabelledValue label={freight.minor > 0 ? t('order.freight') : t('order.discount')} value={showMoney(freight)} />
    </View>
  );
}

function OutlookBanner({ outlook, placed }: { outlook: ChangeOutlook; placed: boolean }) {
  if (!outlook.needsApproval) {
    return (
      <Banner tone="green" icon="check-circle-outline">
        {placed ? t('orderChange.outlook.atOnceThenSend') : t('orderChange.outlook.atOnce')}
      </Banner>
    );
  }
  const { highestTotal } = outlook;
  const tooHigh = highestTotal?.minor
    ? t('orderChange.outlook.aboveCost', { amount: showMoney(highestTotal) })
    : t('orderChange.outlook.unvalued');
  return (
    <Banner tone="violet" icon="draw-pen">
      {highestTotal ? tooHigh : t('orderChange.outlook.rises')}
    </Banner>
  );
}
