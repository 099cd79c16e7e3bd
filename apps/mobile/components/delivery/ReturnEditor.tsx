import { checkReturn, ReturnInput, type ActionName, type Day } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { PhotoField } from '@/components/files/FileFields';
import { useUploads } from '@/components/files/uploads';
import { DateField } from '@/components/form/DateField';
import { LateEntryHint } from '@/components/form/EntryDate';
import { FieldLabel } from '@/components/form/Field';
import { LinesError } from '@/components/form/LinesError';
import { TextField } from '@/components/form/TextField';
import { useValidatedForm } from '@/components/form/validated-form';
import { ActionForm } from '@/components/requests/ActionForm';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { RowsCard } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { useToday } from '@/context/account';
import { useApi } from '@/context/services';
import type { ShownRequest } from '@/context/shown-request';
import { dotted, fromTyped, showQuantity } from '@/i18n/format';
import { showReturned } from './delivery-labels';
import { orderedLines, type GoodsLine } from './ordered-lines';
import { QuantityRow } from './QuantityRow';

const ANSWERS = ['yes', 'no'] as const;

interface ReturnValues {
  returnedOn: Day;
  lines: { lineId: string; quantity: string }[];
  replacement: boolean;
  comment: string;
}

const isHere = ({ receivedQty }: GoodsLine) => receivedQty !== '0';

export function ReturnEditorScreen({ route }: ScreenProps<'ReturnEditor'>) {
  return (
    <RequestScreen id={route.params.id} title={t('action.return_goods.label')}>
      {(request) => <ReturnForm request={request} />}
    </RequestScreen>
  );
}

export function ReturnForm({ request }: { request: ShownRequest }) {
  const today = useToday();
  const { goodsIn } = useApi();
  const uploads = useUploads({ request });
  const lines = orderedLines(request);
  // A row stays when someone else returns the last of it, since it may hold a quantity that must be corrected.
  const [wasHere] = useState(() => lines.map(isHere));

  const form = useValidatedForm<ReturnValues, ReturnInput>({
    start: {
      returnedOn: today,
      lines: lines.map(({ id }) => ({ lineId: id, quantity: '0' })),
      replacement: true,
      comment: '',
    },
    read: (values) => ({
      ...values,
      lines: values.lines.map((line) => ({ ...line, quantity: fromTyped(line.quantity) || '0' })),
    }),
    schema: ReturnInput,
    check: (input) => checkReturn(lines, input, today),
  });

  const rows = lines.flatMap((line, index) =>
    isHere(line) || wasHere[index] ? (
      <QuantityRow
        key={line.id}
        form={form}
        name={`lines.${index}.quantity`}
        label={t('returns.quantity', { item: line.description })}
        item={line.description}
        note={dotted(t('delivery.here', { quantity: showQuantity(line.receivedQty, line.unit) }), showReturned(line))}
      />
    ) : (
      []
    ),
  );

  return (
    <ActionForm
      request={request}
      form={form}
      uploads={uploads}
      write={goodsIn.returnGoods}
      submit={{ label: t('returns.save'), availability: availabilityOf<ActionName>(request, 'return_goods') }}
    >
      <DateField form={form} name="returnedOn" label={t('returns.date')} latest={today} />
      <LateEntryHint form={form} of="returnedOn" />
      <Section title={t('returns.goingBack')}>
        {rows.length > 0 ? <RowsCard>{rows}</RowsCard> : <Note>{t('receiving.nothingToReturn')}</Note>}
        <LinesError form={form} />
      </Section>
      <ReplacementField form={form} />
      <TextField
        form={form}
        name="comment"
        multiline
        label={t('returns.reason')}
        placeholder={t('returns.reasonHint')}
      />
      <PhotoField label={t('delivery.photo')} uploads={uploads} />
    </ActionForm>
  );
}

function ReplacementField({ form: { control } }: { form: UseFormReturn<ReturnValues> }) {
  const { value, onChange } = useController({ control, name: 'replacement' }).field;
  const answer = value ? 'yes' : 'no';
  return (
    <View className="gap-1">
      <FieldLabel>{t('returns.question')}</FieldLabel>
      <Segmented
        label={t('returns.question')}
        options={ANSWERS}
        nameOf={(option) => t(`returns.answers.${option}`)}
        value={answer}
        onChange={(option) => onChange(option === 'yes')}
      />
      <Note className="px-1">{t(`returns.effect.${answer}`)}</Note>
    </View>
  );
}
