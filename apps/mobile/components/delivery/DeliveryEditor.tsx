import { checkDelivery, DELIVERY_STATUSES, DeliveryInput, type ActionName } from '@countersign/core';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { PhotoField } from '@/components/files/FileFields';
import { useUploads } from '@/components/files/uploads';
import { DateField } from '@/components/form/DateField';
import { ConfirmEarlyDate, LateEntryHint, useEntryDays } from '@/components/form/EntryDate';
import { FieldLabel } from '@/components/form/Field';
import { LinesError } from '@/components/form/LinesError';
import { TotalRow } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { useValidatedForm } from '@/components/form/validated-form';
import { ActionForm } from '@/components/requests/ActionForm';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { Badges } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choices';
import { Section, SideBySide } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { useApi } from '@/context/services';
import { isDetail, type ShownRequest } from '@/context/shown-request';
import { fromTyped, showNumber, showQuantity, toTyped } from '@/i18n/format';
import { showItems, showReturned } from './delivery-labels';
import { countFullLines, progressWith, suggestedStatus, type DeliveryValues } from './delivery-values';
import { awaitedReplacements, orderedLines, type GoodsLine } from './ordered-lines';
import { QuantityRow } from './QuantityRow';
import { RemainderBadge } from './RemainderBadge';

export function DeliveryEditorScreen({ route }: ScreenProps<'DeliveryEditor'>) {
  const { t } = useTranslation();
  return (
    <RequestScreen id={route.params.id} title={t('action.record_delivery.label')}>
      {(request) => <DeliveryForm request={request} />}
    </RequestScreen>
  );
}

export function DeliveryForm({ request }: { request: ShownRequest }) {
  const { t } = useTranslation();
  const days = useEntryDays(request);
  const { goodsIn } = useApi();
  const uploads = useUploads({ request });
  const lines = orderedLines(request);
  const replacements = showItems(lines, awaitedReplacements(request.returns));
  const allOutstanding = lines.map(({ id, outstandingQty }) => ({ lineId: id, receivedQty: toTyped(outstandingQty) }));

  const form = useValidatedForm<DeliveryValues, DeliveryInput>({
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
    <ActionForm
      request={request}
      form={form}
      uploads={uploads}
      write={goodsIn.recordDelivery}
      submit={{
        label: t('delivery.save'),
        availability: availabilityOf<ActionName>(request, 'record_delivery'),
        beside: <FullLines form={form} lines={lines} />,
      }}
    >
      {replacements !== '' && (
        <Banner tone="ink" icon="undo-variant" lead={t('returns.awaited')}>
          {`\n${replacements}`}
        </Banner>
      )}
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
      <LateEntryHint form={form} of="deliveredOn" />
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
            <QuantityRow
              key={line.id}
              form={form}
              name={`lines.${index}.receivedQty`}
              label={t('delivery.quantity', { item: line.description })}
              item={line.description}
              note={t('delivery.soFar', {
                ordered: showQuantity(line.quantity, line.unit),
                received: showNumber(line.receivedQty),
              })}
            >
              {(receivedQty) => <Remainder line={line} receivedQty={receivedQty} />}
            </QuantityRow>
          ))}
        </RowsCard>
        <LinesError form={form} />
      </Section>
      <PhotoField label={t('delivery.photo')} uploads={uploads} />
      <StatusField form={form} lines={lines} movesStage={isDetail(request) && request.stage === 'delivery'} />
      <TextField form={form} name="comment" multiline label={t('common.comment')} hint={t('delivery.commentHint')} />
    </ActionForm>
  );
}

interface PartProps {
  form: UseFormReturn<DeliveryValues>;
  lines: GoodsLine[];
}

function Remainder({ line, receivedQty }: { line: GoodsLine; receivedQty: string }) {
  const [progress = line] = progressWith([line], [{ lineId: line.id, receivedQty }]);
  return (
    <>
      {line.returnedQty !== '0' && <Note>{showReturned(line)}</Note>}
      <Badges className="pt-1.5">
        <RemainderBadge line={progress} moreMayCome />
      </Badges>
    </>
  );
}

function FullLines({ form: { control }, lines }: PartProps) {
  const { t } = useTranslation();
  const full = countFullLines(lines, useWatch({ control, name: 'lines' }));
  return <TotalRow label={t('delivery.inFull')} value={t('delivery.fullLines', { full, count: lines.length })} />;
}

function StatusField({ form: { control }, lines, movesStage }: PartProps & { movesStage: boolean }) {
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
      <Note className="px-1">{t(`delivery.${movesStage ? 'effect' : 'effectOnGoods'}.${status}`)}</Note>
    </View>
  );
}
