import { hasUnsentRevision, OrderInput } from '@countersign/core';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS } from '@/components/actions/action-table';
import { DateField } from '@/components/form/DateField';
import { SubmissionBanner } from '@/components/form/SubmissionBanner';
import { FieldErrorCount, SubmitControl } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { ReturnToRequest } from '@/components/requests/ActionForm';
import { Button } from '@/components/ui/Button';
import { ActionBar, FormBody } from '@/components/ui/Screen';
import { Note } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useToday } from '@/context/account';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { useRequestWrite } from '@/queries/requests';
import type { OrderProps } from './order-labels';

type OrderAction = 'send_order' | 'mark_ordered' | 'update_order';
type Press = 'main' | 'other' | 'preview';

function buttonsFor(order: OrderProps['order']): { main: OrderAction; other: OrderAction } {
  if (order.placedOn && !hasUnsentRevision(order)) return { main: 'update_order', other: 'send_order' };
  return order.supplierEmail
    ? { main: 'send_order', other: 'mark_ordered' }
    : { main: 'mark_ordered', other: 'send_order' };
}

interface OrderFormProps extends OrderProps, PropsWithChildren {
  onPreview: () => void;
}

export function OrderForm({ request, order, onPreview, children }: OrderFormProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const online = useOnline();
  const { requests } = useApi();
  const { deliverTo, deliverBy, paymentTerms, quoteReference, supplierEmail } = order;
  const [beforeSending, setBeforeSending] = useState(order);
  const { main, other } = buttonsFor(beforeSending);
  const [saved, setSaved] = useState(false);
  const [pressed, setPressed] = useState<Press>('main');

  const form = useValidatedForm({ start: { deliverTo, deliverBy, paymentTerms, quoteReference }, schema: OrderInput });
  const { isDirty } = form.formState;
  const send = useRequestWrite<[OrderAction, OrderInput]>(request, (target, [action, input]) =>
    requests[ACTIONS[action].call](target, input),
  );

  const saving = (action: OrderAction) => async (input: OrderInput) => {
    await send([action, input]);
    toast(t(`action.${action}.done`, { email: supplierEmail ?? '' }));
    setSaved(true);
  };
  const submissions = {
    main: useSubmission(form, saving(main)),
    other: useSubmission(form, saving(other)),
    preview: useSubmission(form, async (input) => {
      // The server draws the PDF from what it has stored.
      if (isDirty) await send(['update_order', input]);
      form.reset(form.getValues());
      onPreview();
    }),
  };
  const { busy, failure, unanswered, events } = submissions[pressed];
  // The buttons follow the order, except while the person's own try may be what changed it: Retry must repeat that try.
  if (!unanswered && !saved && beforeSending !== order) setBeforeSending(order);

  /** One button works at a time, and only the last one pressed shows its failure. */
  const submission = (press: Press) => ({
    busy: pressed === press && (busy || saved),
    failure: pressed === press && failure,
    unanswered,
    events: pressed === press ? events : [],
    run: () => {
      if (busy || saved) return;
      setPressed(press);
      submissions[press].run();
    },
  });

  const labelOf = (action: OrderAction) =>
    action === 'send_order' && beforeSending.mailedTo && !hasUnsentRevision(beforeSending)
      ? t('action.send_order.again')
      : t(`action.${action}.label`);

  return (
    <>
      <FormBody>
        {children}
        <TextField form={form} name="deliverTo" multiline label={t('order.deliverTo')} />
        <DateField
          form={form}
          name="deliverBy"
          label={t('order.deliverBy')}
          hint={t('order.deliverByHint')}
          earliest={today}
        />
        <TextField form={form} name="paymentTerms" label={t('order.paymentTerms')} />
        <TextField form={form} name="quoteReference" label={t('order.quoteReference')} autoCorrect={false} />
        {order.sentRevision > 0 && isDirty && (
          <Note className="px-1">{t('order.makesRevision', { revision: order.revision + 1 })}</Note>
        )}
        <Button
          look="tint"
          icon="eye-outline"
          label={isDirty ? t('order.saveAndPreview') : t('order.preview')}
          disabled={!online}
          busy={submission('preview').busy}
          onPress={submission('preview').run}
        />
      </FormBody>
      <ActionBar>
        <FieldErrorCount form={form} />
        {pressed !== 'main' && <SubmissionBanner submission={submissions[pressed]} />}
        {online && !failure && (
          <Note className="text-center">
            {supplierEmail ? t('order.goesTo', { email: supplierEmail }) : availabilityOf(order, 'send_order').reason}
          </Note>
        )}
        <SubmitControl
          label={labelOf(main)}
          icon={ACTIONS[main].icon}
          availability={availabilityOf(order, main)}
          submission={submission('main')}
          beside={
            <Button
              look="outline"
              label={labelOf(other)}
              disabled={!online || !availabilityOf(order, other).enabled}
              busy={submission('other').busy}
              onPress={submission('other').run}
            />
          }
        />
      </ActionBar>
      <ReturnToRequest id={request.id} saved={saved} edited={isDirty} unanswered={unanswered} />
    </>
  );
}
