import { checkEndingReason, EndOrderInput, isPastFinance, missingLines } from '@countersign/core';
import { t } from 'i18next';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS } from '@/components/actions/action-table';
import { FieldError } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Choices';
import { Note } from '@/components/ui/Text';
import { useApi } from '@/context/services';
import { showAmount } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';
import { GoodsList } from './GoodsList';
import type { OrderProps } from './order-labels';

function showSupplierMail({ sentRevision, supplierEmail: email }: OrderProps['order'], wanted: boolean): string {
  if (sentRevision === 0) return t('orderEnd.mail.neverSent');
  if (!email) return t('orderEnd.mail.noAddress');
  return wanted ? t('orderEnd.mail.on', { email }) : t('orderEnd.mail.off');
}

export function EndOrderSheet({ request, order, onClose }: OrderProps & { onClose: () => void }) {
  const send = useRequestWrite(request, useApi().requests.endOrder);
  const canTell = order.sentRevision > 0 && order.supplierEmail !== null;
  const form = useValidatedForm({
    start: { comment: '', tellSupplier: canTell },
    read: (values) => ({ ...values, tellSupplier: canTell && values.tellSupplier }),
    schema: EndOrderInput,
    check: checkEndingReason,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'tellSupplier' });
  const submission = useSubmission(form, async (input) => {
    await send(input);
    onClose();
  });

  return (
    <FormSheet
      title={t('action.end_order.question')}
      text={t('action.end_order.effect')}
      titleIcon={{ icon: ACTIONS.end_order.icon, tone: 'red' }}
      edited={form.formState.isDirty}
      onClose={onClose}
      submit={{
        label: t('action.end_order.label'),
        look: 'destructive',
        availability: availabilityOf(order, 'end_order'),
        submission,
      }}
    >
      <Consequences request={request} order={order} />
      <TextField form={form} name="comment" multiline label={t('order.reason')} />
      <View className="px-1">
        <Checkbox
          label={t('orderEnd.tellSupplier')}
          on={canTell && field.value}
          disabled={!canTell}
          onPress={() => field.onChange(!field.value)}
        />
        <Note>{showSupplierMail(order, field.value)}</Note>
        <FieldError message={fieldState.error?.message} />
      </View>
    </FormSheet>
  );
}

function showMoneyEffect(request: OrderProps['request'], anyArrived: boolean): string | undefined {
  const { finance } = request;
  if (Number(finance?.invoiceAmount) > 0 || Number(finance?.paid) > 0) return t('orderEnd.money.invoiced');
  if (isPastFinance(request)) return undefined;
  return anyArrived ? t('orderEnd.money.toInvoice') : t('orderEnd.money.none');
}

function Consequences({ request, order: { change } }: OrderProps) {
  const arrived = request.lines
    .map((line) => ({ ...line, quantity: line.receivedQty }))
    .filter(({ quantity }) => quantity !== '0');
  const missing = missingLines(request.lines.map((line) => ({ ...line, expectedQty: line.receivedQty })));
  const moneyEffect = showMoneyEffect(request, arrived.length > 0);
  return (
    <>
      <Panel>
        <View className="gap-2 py-3">
          <GoodsList title={t('orderEnd.arrived')} lines={arrived} />
          <GoodsList title={t('orderEnd.willNotCome')} lines={missing} />
          {moneyEffect && <Note>{moneyEffect}</Note>}
        </View>
      </Panel>
      {change && (
        <Banner tone="amber" icon="alert-outline">
          {t('orderEnd.dropsChange', { amount: showAmount(change) })}
        </Banner>
      )}
    </>
  );
}
