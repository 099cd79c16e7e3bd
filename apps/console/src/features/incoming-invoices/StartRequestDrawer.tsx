import { isCurrency, shortened, StartRequestInput, type IncomingInvoice, type Page } from '@countersign/core';
import { SimpleGrid } from '@mantine/core';
import { mdiClipboardPlusOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { currencyOptions } from '../../company/options';
import { FormDrawer } from '../../forms/FormDrawer';
import { NumberField, ParagraphField, SelectField, TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/messages';
import { PersonField } from '../users/PersonField';
import type { DrawerProps } from './DismissDrawer';
import { nameOf, sellerOf } from './labels';

async function allActive<Item>(
  list: (query: { active: true; limit: number; cursor?: string }) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await list({ active: true, limit: 100, cursor });
  return nextCursor ? [...items, ...(await allActive(list, nextCursor))] : items;
}

function titleFor(invoice: IncomingInvoice): string {
  const [line, another] = invoice.read.lines;
  const seller = sellerOf(invoice);
  if (line?.description && !another) return line.description;
  return seller ? t('invoiceReview.start.defaultTitle', { name: seller }) : '';
}

export function StartRequestDrawer({ invoice, amount, onDone, onClose }: DrawerProps & { amount: string }) {
  const { company } = useMe();
  const { currency } = invoice.read;
  const name = nameOf(invoice);
  const costCentres = useQuery({
    queryKey: ['active cost centres'],
    queryFn: () => allActive(api.costCentres.list),
  }).data;
  const categories = useQuery({ queryKey: ['active categories'], queryFn: () => allActive(api.categories.list) }).data;
  const form = useSavingForm({
    schema: StartRequestInput,
    values: {
      requesterId: '',
      title: shortened(titleFor(invoice), 120),
      costCentre: '',
      categoryId: null,
      amount,
      currency: currency && isCurrency(currency) ? currency : company.currency,
      justification: '',
    },
    async save(input) {
      const { startedRequest } = await api.incomingInvoices.startRequest(invoice.id, input);
      onDone(t('invoiceReview.start.done', { request: startedRequest?.number ?? '', name }));
    },
  });
  const { control } = form;
  const costCentre = { control, name: 'costCentre', label: t('common.costCentre') } as const;

  return (
    <FormDrawer
      title={t('invoiceReview.start.open')}
      subtitle={name}
      icon={mdiClipboardPlusOutline}
      form={form}
      submitLabel={t('invoiceReview.start.submit')}
      onClose={onClose}
    >
      <PersonField
        control={control}
        name="requesterId"
        label={t('invoiceReview.start.requester')}
        description={t('invoiceReview.start.requesterHint')}
        first
      />
      <TextField control={control} name="title" label={t('invoiceReview.start.title')} />
      {costCentres?.length ? (
        <SelectField
          {...costCentre}
          searchable
          options={costCentres.map((each) => ({
            value: each.code,
            label: t('common.dottedList', { items: [each.code, each.name] }),
          }))}
        />
      ) : (
        <TextField {...costCentre} />
      )}
      {categories && categories.length > 0 && (
        <SelectField
          control={control}
          name="categoryId"
          label={t('invoiceReview.start.category')}
          searchable
          options={categories.map((each) => ({ value: each.id, label: each.name }))}
        />
      )}
      <SimpleGrid cols={2} spacing={8}>
        <NumberField control={control} name="amount" label={t('invoiceReview.form.amount')} />
        <SelectField
          control={control}
          name="currency"
          label={t('common.currency')}
          searchable
          options={currencyOptions()}
        />
      </SimpleGrid>
      <ParagraphField control={control} name="justification" label={t('invoiceReview.start.justification')} />
      <Banner>{t('invoiceReview.start.note')}</Banner>
    </FormDrawer>
  );
}
