import { addDays, checkNotPast, InvitationInput, type Day, type Named, type RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { DateField } from '@/components/form/DateField';
import { Field, FieldError, FieldLabel, PickedValue } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { DiscardSheet, LeaveGuard } from '@/components/form/LeaveGuard';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { Checkbox } from '@/components/ui/Choices';
import { Note } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/account';
import { useApi } from '@/context/services';
import { labelled } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';
import { showNames } from './invited-suppliers';
import { SupplierChoice } from './SupplierChoice';

const USUAL_REPLY_DAYS = 7;

function suggestedReplyDay(today: Day, neededBy: Day): Day {
  const usual = addDays(today, USUAL_REPLY_DAYS);
  return today <= neededBy && neededBy < usual ? neededBy : usual;
}

export function InviteSheet({ request, onClose }: { request: RequestDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const toast = useToast();
  const [step, setStep] = useState<'choosing' | 'terms' | 'choosingAgain'>('choosing');
  const [chosen, setChosen] = useState<Named[]>([]);
  const [asking, setAsking] = useState(false);
  const shareable = request.files.filter(({ attachedTo, hidden }) => attachedTo === null && !hidden);
  const form = useValidatedForm({
    start: {
      supplierIds: Array<string>(),
      replyBy: suggestedReplyDay(today, request.neededBy),
      message: '',
      fileIds: Array<string>(),
    },
    // A ticked file may have been deleted since.
    read: (values) => ({ ...values, fileIds: values.fileIds.filter((id) => shareable.some((file) => file.id === id)) }),
    schema: InvitationInput,
    check: ({ replyBy }) => checkNotPast('replyBy', replyBy, today),
  });
  const suppliers = useController({ control: form.control, name: 'supplierIds' });
  const files = useController({ control: form.control, name: 'fileIds' });
  const { value: shared, onChange: share } = files.field;

  const send = useRequestWrite(request, useApi().requests.inviteSuppliers);
  const submission = useSubmission(form, async (input) => {
    await send(input);
    toast(t('quotes.sent', { count: input.supplierIds.length }));
    onClose();
  });

  if (step !== 'terms') {
    const dismiss = chosen.length > 0 ? () => setAsking(true) : onClose;
    return (
      <>
        <SupplierChoice
          request={request}
          chosen={chosen}
          onChange={(next) => {
            setChosen(next);
            suppliers.field.onChange(next.map(({ id }) => id));
          }}
          onNext={() => setStep('terms')}
          onClose={step === 'choosing' ? dismiss : () => setStep('terms')}
        />
        {asking && <DiscardSheet onKeep={() => setAsking(false)} onDiscard={onClose} />}
        <LeaveGuard unsaved={form.formState.isDirty} />
      </>
    );
  }
  return (
    <FormSheet
      title={t('quotes.invite')}
      text={t('quotes.inviteText')}
      titleIcon={{ icon: 'email-fast-outline', tone: 'blue' }}
      edited={form.formState.isDirty}
      onClose={onClose}
      submit={{
        label: t('quotes.send'),
        icon: 'send-outline',
        availability: availabilityOf(request.quotes, 'invite_suppliers'),
        submission,
      }}
    >
      <Field label={t('quotes.suppliers')} error={suppliers.fieldState.error?.message}>
        <Touchable
          aria-label={labelled(t('quotes.suppliers'), showNames(chosen))}
          onPress={() => setStep('choosingAgain')}
          className="flex-1 rounded-sheet"
        >
          <PickedValue value={showNames(chosen)} placeholder={t('common.choose')} icon="pencil-outline" />
        </Touchable>
      </Field>
      <DateField form={form} name="replyBy" label={t('quotes.replyBy')} earliest={today} />
      <TextField form={form} name="message" label={t('quotes.message')} multiline />
      {shareable.length > 0 && (
        <View role="group" aria-label={t('quotes.files')}>
          <FieldLabel>{t('quotes.files')}</FieldLabel>
          {shareable.map(({ id, name }) => (
            <Checkbox
              key={id}
              label={name}
              on={shared.includes(id)}
              onPress={() => share(shared.includes(id) ? shared.filter((other) => other !== id) : [...shared, id])}
            />
          ))}
        </View>
      )}
      <FieldError message={files.fieldState.error?.message} />
      <Note className="px-1">{t('quotes.privacy')}</Note>
    </FormSheet>
  );
}
