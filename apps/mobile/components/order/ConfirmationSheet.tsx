import { checkNotPast, ConfirmationInput, hasUnsentRevision } from '@countersign/core';
import { t } from 'i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS } from '@/components/actions/action-table';
import { PermanenceNote } from '@/components/actions/PermanenceNote';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/context/account';
import { useApi } from '@/context/services';
import { showShortDay } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';
import type { OrderProps } from './order-labels';

/** For a confirmation that came by phone or in an ordinary mail. */
export function ConfirmationSheet({ request, order, onClose }: OrderProps & { onClose: () => void }) {
  const today = useToday();
  const send = useRequestWrite(request, useApi().requests.confirmOrder);
  const { deliverBy, revision, sentRevision } = order;
  const form = useValidatedForm({
    start: { deliveryOn: deliverBy < today ? '' : deliverBy, comment: '' },
    schema: ConfirmationInput,
    check: ({ deliveryOn }) => checkNotPast('deliveryOn', deliveryOn, today),
  });
  const submission = useSubmission(form, async (input) => {
    await send(input);
    onClose();
  });

  return (
    <FormSheet
      title={t('action.confirm_order.question')}
      text={t('action.confirm_order.effect')}
      titleIcon={{ icon: ACTIONS.confirm_order.icon, tone: 'green' }}
      edited={form.formState.isDirty}
      onClose={onClose}
      submit={{
        label: t('action.confirm_order.confirm'),
        availability: availabilityOf(order, 'confirm_order'),
        submission,
      }}
    >
      {hasUnsentRevision(order) && (
        <Banner tone="amber" icon="send-outline">
          {t('order.confirmsEarlier', { revision, sentRevision })}
        </Banner>
      )}
      <DateField
        form={form}
        name="deliveryOn"
        label={t('order.confirmedDate')}
        hint={t('order.confirmedDateHint', { day: showShortDay(deliverBy) })}
        earliest={today}
      />
      <TextField form={form} name="comment" multiline label={t('comment.optional')} />
      <PermanenceNote />
    </FormSheet>
  );
}
