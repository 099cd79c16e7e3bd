import type { OfferView, Supplier } from '@countersign/core';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/form/Field';
import { OptionRow, PickerField } from '@/components/form/PickerField';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/Loaded';
import { Column } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { dotted } from '@/i18n/format';
import { useSuppliers } from '@/queries/suppliers';
import { showReputation } from './offer-words';

type Known = OfferView['supplier'] & { category?: string };

export function SupplierField<Values extends FieldValues>({
  start,
  ...props
}: Pick<FieldProps<Values>, 'form' | 'name'> & { start?: Known }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(start);
  return (
    <PickerField
      {...props}
      label={t('offer.supplier')}
      icon="magnify"
      hint={chosen && describe(chosen)}
      nameOf={() => chosen?.name ?? ''}
    >
      {({ value, onPick }) => (
        <SupplierList
          value={value}
          onPick={(supplier) => {
            setChosen(supplier);
            onPick(supplier.id);
          }}
        />
      )}
    </PickerField>
  );
}

const describe = (supplier: Known) => dotted(showReputation(supplier), supplier.category);

function SupplierList({ value, onPick }: { value: string; onPick: (supplier: Supplier) => void }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const suppliers = useSuppliers({ q, active: true });
  return (
    <>
      <Column className="pb-2">
        <SearchPill hint={t('offer.supplierName')} value={q} onSearch={setQ} />
      </Column>
      <PagedList
        query={suppliers}
        skeleton={<RowsSkeleton />}
        empty={<EmptyState icon="magnify" title={t('offer.noSupplier')} text={t('offer.noSupplierText')} />}
      >
        {(supplier) => (
          <OptionRow
            option={{ id: supplier.id, title: supplier.name, note: describe(supplier) }}
            value={value}
            onPick={() => onPick(supplier)}
          />
        )}
      </PagedList>
    </>
  );
}
