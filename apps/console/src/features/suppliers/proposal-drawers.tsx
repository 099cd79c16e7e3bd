import { ApiError } from '@countersign/client';
import { field, type WaitingSupplier } from '@countersign/core';
import { fieldError } from '@countersign/messages';
import { mdiStoreOffOutline, mdiStoreOutline, mdiStorePlusOutline } from '@mdi/js';
import { useState } from 'react';
import { z } from 'zod';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useCreateOnce } from '../../forms/useCreateOnce';
import { useSavingForm } from '../../forms/useSavingForm';
import { api, randomText } from '../../services/api';
import { t } from '../../ui/messages';
import { toast, toastFailure } from '../../ui/toast';
import { SupplierField } from './SupplierField';
import { SupplierFields, SupplierForm, supplierValues } from './SupplierFields';

interface Props {
  proposed: WaitingSupplier;
  onClose: () => void;
}

export function CorrectProposalDrawer({ proposed: { id, details }, onClose }: Props) {
  const add = useCreateOnce(
    (supplier: z.output<typeof SupplierForm>, key) => api.supplierProposals.accept(id, { supplier }, key),
    { update: (added, input) => api.suppliers.update(added.id, { ...input, version: added.version }) },
  );
  const form = useSavingForm({
    schema: SupplierForm,
    values: supplierValues(details),
    async save(input) {
      const { name } = await add(input);
      toast(t('proposedSuppliers.added', { name }));
      onClose();
    },
  });
  return (
    <FormDrawer
      title={details.name}
      subtitle={t('proposedSuppliers.correctSubtitle')}
      icon={mdiStorePlusOutline}
      form={form}
      submitLabel={t('suppliersPage.addSupplier')}
      onClose={onClose}
    >
      <SupplierFields control={form.control} />
    </FormDrawer>
  );
}

const showAnsweredEarlier = () => toastFailure({ message: t('proposedSuppliers.answeredEarlier') });

const Choice = z.object({ supplierId: field.id(fieldError('sourcing.chooseSupplier')) });

export function ExistingSupplierDrawer({ proposed: { id, details }, onClose }: Props) {
  const [key] = useState(randomText);
  const form = useSavingForm({
    schema: Choice,
    values: { supplierId: '' },
    async save(input) {
      const chosen = await api.supplierProposals.accept(id, input, key);
      if (chosen.id === input.supplierId) toast(t('proposedSuppliers.chosen', { name: chosen.name }));
      else showAnsweredEarlier();
      onClose();
    },
  });
  return (
    <FormDrawer
      title={details.name}
      subtitle={t('proposedSuppliers.useExistingSubtitle')}
      icon={mdiStoreOutline}
      form={form}
      submitLabel={t('proposedSuppliers.useSupplier')}
      onClose={onClose}
    >
      <SupplierField control={form.control} name="supplierId" label={t('common.supplier')} first />
    </FormDrawer>
  );
}

const Reason = z.object({ comment: field.requiredLine(500, fieldError('proposal.sayWhy')) });

export function DeclineProposalDrawer({ proposed: { id, details }, onClose }: Props) {
  const [key] = useState(randomText);
  const form = useSavingForm({
    schema: Reason,
    values: { comment: '' },
    async save(input) {
      try {
        await api.supplierProposals.decline(id, input, key);
        toast(t('proposedSuppliers.declined', { name: details.name }));
      } catch (failure) {
        if (!(failure instanceof ApiError && failure.code === 'idempotency_key_reused')) throw failure;
        showAnsweredEarlier();
      }
      onClose();
    },
  });
  return (
    <FormDrawer
      title={details.name}
      subtitle={t('proposedSuppliers.declineSubtitle')}
      icon={mdiStoreOffOutline}
      form={form}
      submitLabel={t('proposedSuppliers.decline')}
      onClose={onClose}
    >
      <TextField control={form.control} name="comment" label={t('proposedSuppliers.reason')} first />
    </FormDrawer>
  );
}
