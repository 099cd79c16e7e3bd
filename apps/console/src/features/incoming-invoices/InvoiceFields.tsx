import { isBackdated, type IncomingInvoice, type InvoiceFormValues, type InvoiceInput } from '@countersign/core';
import { Button, SimpleGrid } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { LateEntryHint } from '../../company/LateEntryHint';
import { CheckField, NumberField, SelectField, TextField } from '../../forms/fields';
import { useMe } from '../../services/session';
import { Icon } from '../../ui/Icon';
import { formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';

interface Props {
  invoice: IncomingInvoice;
  control: Control<InvoiceFormValues, unknown, InvoiceInput>;
}

/** True from the first time that `condition` is, so that a field does not go away while it is being edited. */
function useOnceTrue(condition: boolean): [boolean, () => void] {
  const [was, setWas] = useState(condition);
  if (condition && !was) setWas(true);
  return [was, () => setWas(true)];
}

export function InvoiceFields({ invoice: { order, read, findings }, control }: Props) {
  const { today } = useMe().company;
  const { credit, alreadyPaid, sharedInvoice, issuedOn, recoverableTax, prepaid, discountPercent } = useWatch({
    control,
  });
  const { errors } = useFormState({ control });
  const [showsMore, showMore] = useOnceTrue([recoverableTax, prepaid, discountPercent].some(Boolean));
  // The server's errors have no type. On these fields, they say that the number is already recorded.
  const isRefused = [errors.invoiceNumber, errors.sharedInvoice].some((error) => error && !error.type);
  const [mayBeDuplicate] = useOnceTrue(isRefused || findings.some(({ code }) => code === 'duplicate'));
  const unit = order?.total.currency ?? read.currency?.slice(0, 3);
  const field = (name: keyof InvoiceFormValues, label: string) => ({ control, name, label });

  return (
    <>
      <SimpleGrid cols={2} spacing={8} verticalSpacing={10}>
        <TextField {...field('invoiceNumber', t('invoiceReview.form.number'))} />
        <NumberField
          {...field('invoiceAmount', t(sharedInvoice ? 'invoiceReview.form.share' : 'invoiceReview.form.amount'))}
          unit={unit}
        />
        <TextField {...field('issuedOn', t('invoiceReview.form.issuedOn'))} type="date" />
        <TextField {...field('dueDate', t('invoiceReview.form.dueDate'))} type="date" />
        {showsMore && (
          <NumberField {...field('recoverableTax', t('invoiceReview.form.tax'))} unit={unit} whenEmpty={null} />
        )}
        {showsMore && !credit && !alreadyPaid && (
          <>
            <NumberField {...field('prepaid', t('invoiceReview.form.prepaid'))} unit={unit} whenEmpty={null} />
            <NumberField
              {...field('discountPercent', t('invoiceReview.form.discountPercent'))}
              unit="%"
              whenEmpty={null}
            />
            <TextField {...field('discountUntil', t('invoiceReview.form.discountUntil'))} type="date" />
          </>
        )}
      </SimpleGrid>
      <LateEntryHint day={issuedOn} />
      {!showsMore && (
        <UnlessReadOnly>
          <Button
            variant="subtle"
            size="compact-sm"
            w="fit-content"
            flex="none"
            leftSection={<Icon path={mdiPlus} size={16} />}
            onClick={({ currentTarget: { form } }) => {
              flushSync(showMore);
              form?.querySelector<HTMLElement>('[name=recoverableTax]')?.focus();
            }}
          >
            {t('invoiceReview.form.more')}
          </Button>
        </UnlessReadOnly>
      )}
      <SimpleGrid cols={2} spacing={8} verticalSpacing={10}>
        <CheckField {...field('credit', t('invoiceReview.form.credit'))} />
        <CheckField {...field('sharedInvoice', t('invoiceReview.form.shared'))} />
        {!credit && <CheckField {...field('alreadyPaid', t('invoiceReview.form.alreadyPaid'))} />}
        {!credit && <CheckField {...field('directDebit', t('invoiceReview.form.directDebit'))} />}
        {mayBeDuplicate && <CheckField {...field('differentInvoice', t('invoiceReview.form.different'))} />}
        {order && issuedOn && isBackdated(issuedOn, { ...order, today }) && (
          <CheckField {...field('backdated', t('invoiceReview.form.backdated'))} />
        )}
      </SimpleGrid>
      {sharedInvoice && (
        <NumberField
          {...field('sharedTotal', t('invoiceReview.form.sharedTotal'))}
          description={t('invoiceReview.form.sharedHint')}
          unit={unit}
          whenEmpty={null}
        />
      )}
      {credit && order && order.invoices.length > 0 && (
        <SelectField
          {...field('creditsInvoiceId', t('invoiceReview.form.credits'))}
          options={order.invoices.map(({ id, number, amount }) => ({
            value: id,
            label: t('common.dottedList', { items: [number, formatMoney(amount)] }),
          }))}
        />
      )}
    </>
  );
}
