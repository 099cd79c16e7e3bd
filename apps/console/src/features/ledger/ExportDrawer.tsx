import { lastMonthEnd, ThroughInput, type LedgerExport } from '@countersign/core';
import { Text } from '@mantine/core';
import { mdiBookArrowRightOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDrawer } from '../../forms/FormDrawer';
import { TextField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api, randomText } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { download } from '../../ui/download';
import { formatDay } from '../../ui/format';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';

function WithoutTaxCodeBanner({ through }: ThroughInput) {
  const { data } = useQuery({
    queryKey: ['without-tax-code', through],
    queryFn: () => api.ledger.withoutTaxCode({ through }),
    enabled: ThroughInput.safeParse({ through }).success,
  });
  if (!data?.invoices) return null;
  const { invoices: count, requests } = data;
  return <Banner tone="amber">{t('ledgerPage.exports.withoutTaxCode', { count, requests })}</Banner>;
}

export function ExportDrawer({ latest, onClose }: { latest: LedgerExport | undefined; onClose: () => void }) {
  const { today } = useMe().company;
  const monthEnd = lastMonthEnd(today);
  const [suggested] = useState(latest && latest.through >= monthEnd ? today : monthEnd);
  const [key] = useState(randomText);
  const form = useSavingForm({
    schema: ThroughInput,
    values: { through: suggested },
    async save({ through }) {
      const { id, number, entries } = await api.ledger.export({ through }, `${key} ${through}`);
      if (number === null) toast(t('ledgerPage.exports.nothingNew', { through: formatDay(through) }));
      else {
        download(api.ledger.fileEndpoint(id, 'documents.zip').url);
        toast(t('ledgerPage.exports.made', { number, count: entries }));
      }
      onClose();
    },
  });
  const chosen = useWatch({ control: form.control, name: 'through' });

  return (
    <FormDrawer
      title={t('ledgerPage.exports.add')}
      icon={mdiBookArrowRightOutline}
      form={form}
      submitLabel={t('ledgerPage.exports.submit')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="through"
        label={t('ledgerPage.exports.through')}
        type="date"
        // The export may already be made, so a retry must ask for the same one.
        disabled={form.maybeSaved}
        first
      />
      <WithoutTaxCodeBanner through={chosen} />
      <Text c="dimmed">{t('ledgerPage.exports.drawerHint')}</Text>
    </FormDrawer>
  );
}
