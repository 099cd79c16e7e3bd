import { ApiError } from '@countersign/client';
import {
  CHECK_HOLD_AFTER_DAYS,
  field,
  holdCheckDay,
  type Dispute,
  type OpenInvoice,
  type OpenInvoicesReport,
} from '@countersign/core';
import { fieldError } from '@countersign/messages';
import { Group, Radio, Stack, Text, VisuallyHidden } from '@mantine/core';
import { mdiPauseCircleOutline } from '@mdi/js';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { SmallButton } from '../../ui/SmallButton';
import type { Column } from '../../ui/Table';
import { confirm } from '../../ui/confirm';
import { formatDay } from '../../ui/format';
import { t } from '../../ui/messages';
import { toast, toastFailure } from '../../ui/toast';
import { useAction } from '../../ui/useAction';

const HoldInput = z.object({
  scope: z.enum(['invoice', 'supplier']),
  comment: field.paragraph().min(1, fieldError('paying.sayWhyHeld')),
});

/** A hold is right whatever else has happened to the request, so it goes to its newest version. A repeat changes nothing. */
async function holdInvoice({ id, request }: OpenInvoice, comment: string): Promise<void> {
  const current = await api.requests.get(request.id);
  const dispute = current.finance?.invoices.find((invoice) => invoice.id === id)?.dispute;
  if (dispute?.reason !== comment) await api.requests.holdInvoice(current, id, { comment });
}

interface HoldDrawerProps {
  supplier: OpenInvoice['supplier'];
  /** Without one, only the whole supplier can be held. */
  invoice?: OpenInvoice;
  onClose: () => void;
}

export function HoldDrawer({ supplier, invoice, onClose }: HoldDrawerProps) {
  const form = useSavingForm({
    schema: HoldInput,
    values: { scope: 'invoice', comment: '' },
    async save({ scope, comment }): Promise<void> {
      try {
        await (invoice && scope === 'invoice'
          ? holdInvoice(invoice, comment)
          : api.suppliers.hold(supplier.id, { comment }));
      } catch (failure) {
        // An earlier try was saved after all, and its reason stays.
        if (!(form.maybeSaved && failure instanceof ApiError && failure.code === 'already_held')) throw failure;
        toastFailure(failure);
      }
      onClose();
    },
  });
  const { value, onChange } = useController({ control: form.control, name: 'scope' }).field;
  return (
    <FormDrawer
      title={t('holds.title')}
      subtitle={t('holds.subtitle', { count: CHECK_HOLD_AFTER_DAYS })}
      icon={mdiPauseCircleOutline}
      form={form}
      submitLabel={t('holds.submit')}
      onClose={onClose}
    >
      {invoice ? (
        <Radio.Group label={t('holds.scope')} value={value} onChange={onChange}>
          <Stack gap={8} mt={8} px={4}>
            <Radio value="invoice" label={t('holds.thisInvoice', { number: invoice.number })} />
            <Radio
              value="supplier"
              label={t('holds.wholeSupplier', { supplier: supplier.name })}
              disabled={invoice.supplierDispute !== null}
            />
          </Stack>
        </Radio.Group>
      ) : (
        <Text>{t('holds.supplierEffect', { supplier: supplier.name })}</Text>
      )}
      <TextField
        control={form.control}
        name="comment"
        label={t('holds.reason')}
        description={t(invoice && value === 'invoice' ? 'holds.reasonHint' : 'holds.supplierReasonHint')}
        first
      />
    </FormDrawer>
  );
}

interface ReleaseOrKeepProps {
  /** The invoice's number or the supplier's name. */
  name: string;
  dispute: Dispute;
  release: () => Promise<unknown>;
  hold: (input: { comment: string }) => Promise<unknown>;
}

function ReleaseOrKeep({ name, dispute, release, hold }: ReleaseOrKeepProps) {
  const { today } = useMe().company;
  const { reason } = dispute;
  const releasing = useAction(
    () => release().then(() => toast(t('holds.released', { name }))),
    () =>
      confirm({
        title: t('holds.releaseQuestion', { name }),
        body: t('holds.releaseEffect', { reason }),
        confirmLabel: t('holds.release'),
      }),
  );
  const keeping = useAction(() => hold({ comment: reason }).then(() => toast(t('holds.kept', { name }))));
  return (
    <Group gap={8} justify="flex-end">
      {holdCheckDay(dispute) <= today && (
        <SmallButton aria-label={t('holds.keepNamed', { name })} loading={keeping.busy} onClick={keeping.run}>
          {t('holds.keep')}
        </SmallButton>
      )}
      <SmallButton aria-label={t('holds.releaseNamed', { name })} loading={releasing.busy} onClick={releasing.run}>
        {t('holds.release')}
      </SmallButton>
    </Group>
  );
}

export const holdColumn = (onHold: (invoice: OpenInvoice) => void): Column<OpenInvoice> => ({
  header: t('holds.hold'),
  heading: <VisuallyHidden>{t('holds.hold')}</VisuallyHidden>,
  width: 1,
  align: 'right',
  cell(invoice) {
    const { id, number, request, dispute } = invoice;
    return dispute ? (
      <ReleaseOrKeep
        name={number}
        dispute={dispute}
        release={() => api.requests.releaseInvoice(request, id, {})}
        hold={(input) => api.requests.holdInvoice(request, id, input)}
      />
    ) : (
      <SmallButton variant="subtle" aria-label={t('holds.holdNamed', { name: number })} onClick={() => onHold(invoice)}>
        {t('holds.hold')}
      </SmallButton>
    );
  },
});

export function HeldSuppliers({ suppliers }: { suppliers: OpenInvoicesReport['heldSuppliers'] }) {
  const mayRelease = useMe().roles.includes('finance');
  return suppliers.map(({ id, name, dispute }) => (
    <Banner
      key={id}
      tone="amber"
      action={
        mayRelease && (
          <ReleaseOrKeep
            name={name}
            dispute={dispute}
            release={() => api.suppliers.release(id, {})}
            hold={(input) => api.suppliers.hold(id, input)}
          />
        )
      }
    >
      {t('holds.supplierHeld', { name, day: formatDay(dispute.heldOn), reason: dispute.reason })}
    </Banner>
  ));
}
