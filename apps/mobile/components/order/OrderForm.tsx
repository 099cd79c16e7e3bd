import { OrderInput } from '@countersign/core';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTION_ICONS } from '@/components/detail/action-looks';
import { useCheckedForm, useSubmission } from '@/components/form/checked-form';
import { DateField } from '@/components/form/DateField';
import { SubmissionBanner } from '@/components/form/SubmissionBanner';
import { FaultNotice, SubmitControl } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { permitFor } from '@/components/requests/permits';
import { StepExit } from '@/components/requests/StepForm';
import { Button } from '@/components/ui/Button';
import { ActionBar, FormBody } from '@/components/ui/Screen';
import { Note } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useToday } from '@/context/account';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { useRequestWrite } from '@/queries/requests';
import type { Ordering } from './OrderStatus';

const CALLS = { send_order: 'sendOrder', mark_ordered: 'markOrdered', update_order: 'updateOrder' } as const;

type OrderAction = keyof typeof CALLS;
type Press = 'main' | 'other' | 'preview';

function buttonsFor({ placedOn, supplierEmail }: Ordering['order']): { main: OrderAction; other: OrderAction } {
  if (placedOn) return { main: 'update_order', other: 'send_order' };
  return supplierEmail ? { main: 'send_order', other: 'mark_ordered' } : { main: 'mark_ordered', other: 'send_order' };
}

interface OrderFormProps extends Ordering, PropsWithChildren {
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

  const form = useCheckedForm({ start: { deliverTo, deliverBy, paymentTerms, quoteReference }, schema: OrderInput });
  const { isDirty } = form.formState;
  const send = useRequestWrite<[OrderAction, OrderInput]>(request, (target, [action, input]) =>
    requests[CALLS[action]](target, input),
  );

  const saving = (action: OrderAction) => async (input: OrderInput) => {
    await send([action, input]);
    toast(t(`order.done.${action}`, { email: supplierEmail ?? '' }));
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
    action === 'send_order' && beforeSending.mailedTo ? t('order.mailAgain') : t(`action.${action}`);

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
        <FaultNotice form={form} />
        {pressed !== 'main' && <SubmissionBanner submission={submissions[pressed]} />}
        {online && !failure && (
          <Note className="text-center">
            {supplierEmail ? t('order.goesTo', { email: supplierEmail }) : permitFor(order, 'send_order').reason}
          </Note>
        )}
        <SubmitControl
          label={labelOf(main)}
          icon={ACTION_ICONS[main]}
          permit={permitFor(order, main)}
          submission={submission('main')}
          beside={
            <Button
              look="outline"
              label={labelOf(other)}
              disabled={!online || !permitFor(order, other).enabled}
              busy={submission('other').busy}
              onPress={submission('other').run}
            />
          }
        />
      </ActionBar>
      <StepExit id={request.id} saved={saved} edited={isDirty} unanswered={unanswered} />
    </>
  );
}
