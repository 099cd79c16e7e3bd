import { checkDelivery, DELIVERY_STATUSES, DeliveryInput, type LineView, type RequestDetail } from '@countersign/core';
import { useController, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { PhotoField } from '@/components/files/FileFields';
import { useUploads } from '@/components/files/uploads';
import { useCheckedForm } from '@/components/form/checked-form';
import { DateField } from '@/components/form/DateField';
import { ConfirmEarlyDate, useEntryDays } from '@/components/form/EntryDate';
import { FieldError, FieldLabel } from '@/components/form/Field';
import { Tally } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { permitFor } from '@/components/requests/permits';
import { RequestScreen } from '@/components/requests/RequestScreen';
import { StepForm } from '@/components/requests/StepForm';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choices';
import { Section, SideBySide } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { useApi } from '@/context/services';
import { fromTyped, toTyped } from '@/i18n/format';
import { ReceiptRow } from './ReceiptRow';
import { countFullLines, suggestedStatus, type DeliveryValues } from './typed-receipts';

export function DeliveryEditorScreen({ route }: ScreenProps<'DeliveryEditor'>) {
  const { t } = useTranslation();
  return (
    <RequestScreen id={route.params.id} title={t('action.record_delivery')}>
      {(request) => <DeliveryForm request={request} />}
    </RequestScreen>
  );
}

function DeliveryForm({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const days = useEntryDays(request);
  const { requests } = useApi();
  const uploads = useUploads({ request });
  const { lines } = request;
  const allOutstanding = lines.map(({ id, outstandingQty }) => ({ lineId: id, receivedQty: toTyped(outstandingQty) }));

  const form = useCheckedForm<DeliveryValues, DeliveryInput>({
    start: {
      deliveredOn: days.today,
      backdated: false,
      noteNumber: '',
      status: null,
      lines: allOutstanding,
      comment: '',
    },
    read: (values) => ({
      ...values,
      status: values.status ?? suggestedStatus(lines, values.lines),
      lines: values.lines.map((line) => ({ ...line, receivedQty: fromTyped(line.receivedQty) || '0' })),
    }),
    schema: DeliveryInput,
    check: (input) => checkDelivery(lines, input, days),
  });

  return (
    <StepForm
      request={request}
      form={form}
      uploads={uploads}
      write={requests.recordDelivery}
      submit={{
        label: t('delivery.save'),
        permit: permitFor(request, 'record_delivery'),
        beside: <FullLines form={form} lines={lines} />,
      }}
    >
      <SideBySide>
        <DateField form={form} name="deliveredOn" label={t('delivery.date')} latest={days.today} />
        <TextField
          form={form}
          name="noteNumber"
          label={t('delivery.noteNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </SideBySide>
      <ConfirmEarlyDate form={form} name="backdated" of="deliveredOn" days={days} />
      <Section
        title={t('delivery.receivedNow')}
        aside={
          <LinkButton
            icon="check-all"
            label={t('delivery.fillAll')}
            onPress={() => form.setValue('lines', allOutstanding, { shouldDirty: true })}
          />
        }
      >
        <RowsCard>
          {lines.map((line, index) => (
            <ReceiptRow key={line.id} form={form} line={line} index={index} />
          ))}
        </RowsCard>
        <LinesError form={form} />
      </Section>
      <PhotoField label={t('delivery.photo')} uploads={uploads} />
      <StatusField form={form} lines={lines} />
      <TextField form={form} name="comment" multiline label={t('common.comment')} hint={t('delivery.commentHint')} />
    </StepForm>
  );
}

interface PartProps {
  form: UseFormReturn<DeliveryValues>;
  lines: LineView[];
}

function LinesError({ form: { control } }: Pick<PartProps, 'form'>) {
  const { errors } = useFormState({ control, name: 'lines' });
  return <FieldError message={errors.lines?.root?.message ?? errors.lines?.message} />;
}

function FullLines({ form: { control }, lines }: PartProps) {
  const { t } = useTranslation();
  const full = countFullLines(lines, useWatch({ control, name: 'lines' }));
  return <Tally label={t('delivery.inFull')} value={t('delivery.fullLines', { full, count: lines.length })} />;
}

function StatusField({ form: { control }, lines }: PartProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'status' }).field;
  const typed = useWatch({ control, name: 'lines' });
  const status = value ?? suggestedStatus(lines, typed);
  return (
    <View className="gap-1">
      <FieldLabel>{t('delivery.status')}</FieldLabel>
      <Segmented
        label={t('delivery.status')}
        options={DELIVERY_STATUSES}
        nameOf={(option) => t(`status.${option}`)}
        value={status}
        onChange={onChange}
      />
      <Note className="px-1">{t(`delivery.effect.${status}`)}</Note>
    </View>
  );
}
