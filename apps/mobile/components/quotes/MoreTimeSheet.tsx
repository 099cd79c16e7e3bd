import { addDays, checkNotPast, InvitationInput, type InvitationView, type RequestDetail } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { useToast } from '@/components/ui/Toast';
import { useToday } from '@/context/account';
import { useApi } from '@/context/services';
import { showShortDay } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';

const USUAL_EXTRA_DAYS = 3;

export interface InvitationSheetProps {
  request: RequestDetail;
  invitation: InvitationView;
  onClose: () => void;
}

export function MoreTimeSheet({ request, invitation, onClose }: InvitationSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const toast = useToast();
  const supplier = invitation.supplier.name;
  const form = useValidatedForm({
    start: { replyBy: addDays(invitation.live ? invitation.replyBy : today, USUAL_EXTRA_DAYS) },
    extraValues: { supplierIds: [invitation.supplierId], extend: true },
    schema: InvitationInput,
    check: ({ replyBy }) => checkNotPast('replyBy', replyBy, today),
  });
  const send = useRequestWrite(request, useApi().requests.inviteSuppliers);
  const submission = useSubmission(form, async (input) => {
    await send(input);
    toast(t('quotes.moreTimeGiven', { supplier, day: showShortDay(input.replyBy) }));
    onClose();
  });

  return (
    <FormSheet
      title={t('quotes.moreTime')}
      text={t('quotes.moreTimeText', { supplier })}
      titleIcon={{ icon: 'calendar-arrow-right', tone: 'blue' }}
      edited={submission.edited}
      onClose={onClose}
      submit={{
        label: t('quotes.sendDate'),
        availability: availabilityOf(request.quotes, 'invite_suppliers'),
        submission,
      }}
    >
      <DateField
        form={form}
        name="replyBy"
        label={t('quotes.replyBy')}
        earliest={invitation.live ? addDays(invitation.replyBy, 1) : today}
      />
    </FormSheet>
  );
}
