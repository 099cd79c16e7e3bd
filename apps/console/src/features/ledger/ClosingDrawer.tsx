import { addDays, BALANCE_REPORTS, monthOf, ThroughInput, type BalanceReportName, type Day } from '@countersign/core';
import { Group, Skeleton, Stack, Text } from '@mantine/core';
import { mdiLockOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDrawer } from '../../forms/FormDrawer';
import { SelectField } from '../../forms/fields';
import { useSavingForm } from '../../forms/useSavingForm';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { confirm } from '../../ui/confirm';
import { formatDay, formatMoney, formatMonth } from '../../ui/format';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { toneProps } from '../../ui/tones';

const KINDS = { 'received-not-invoiced': 'receivedNotInvoiced', 'invoiced-not-paid': 'invoicedNotPaid' } as const;

export const balanceReportName = (name: BalanceReportName) => t(`reportsPage.tab.${KINDS[name]}`);

interface BalancesProps {
  asOf: Day;
  /** Passed in, because a dialog is drawn outside the session's context. */
  currency: string;
}

function Balance({ name, asOf, currency }: BalancesProps & { name: BalanceReportName }) {
  const { data, error } = useQuery({
    queryKey: ['balance-to-close', name, asOf],
    queryFn: () => api.reports[KINDS[name]]({ asOf, limit: 1 }),
  });
  const waiting = error ? <Text>{error.message}</Text> : <Skeleton height={16} width={96} />;
  return (
    <div>
      <Group justify="space-between" gap={8}>
        <Text>{balanceReportName(name)}</Text>
        {data ? <Text fw={700}>{formatMoney({ amount: data.amount, currency })}</Text> : waiting}
      </Group>
      {data && data.unrated.length > 0 && (
        <Text size="xs">{t('ledgerPage.closing.unrated', { amounts: data.unrated.map(formatMoney) })}</Text>
      )}
    </div>
  );
}

function Balances(props: BalancesProps) {
  return (
    <Stack gap={4} px={16} py={12} bdrs="md" {...toneProps('ink')}>
      <Text size="xs">{t('ledgerPage.closing.balancesOn', { day: formatDay(props.asOf) })}</Text>
      {BALANCE_REPORTS.map((name) => (
        <Balance key={name} name={name} {...props} />
      ))}
    </Stack>
  );
}

function UnrecordedBanners({ through }: ThroughInput) {
  const { data } = useQuery({ queryKey: ['unrecorded', through], queryFn: () => api.ledger.unrecorded({ through }) });
  return (['incomingInvoices', 'bankFiles'] as const).map((kind) => {
    const count = data?.[kind] ?? 0;
    return (
      count > 0 && (
        <Banner key={kind} tone="amber">
          {t(`ledgerPage.closing.${kind}`, { count })}
        </Banner>
      )
    );
  });
}

const confirmClosing = (through: Day, currency: string) =>
  confirm({
    title: t('ledgerPage.closing.confirmTitle', { through: formatDay(through) }),
    body: (
      <Stack gap={16}>
        <Text>{t('ledgerPage.closing.confirmBody')}</Text>
        <Balances asOf={through} currency={currency} />
        <UnrecordedBanners through={through} />
      </Stack>
    ),
    confirmLabel: t('ledgerPage.closing.confirm'),
    destructive: true,
  });

/** `monthEnds` are the days to choose from, newest first. */
export function ClosingDrawer({ monthEnds, onClose }: { monthEnds: Day[]; onClose: () => void }) {
  const { currency, closedThrough } = useMe().company;
  const [suggested = ''] = useState(monthEnds.at(closedThrough ? -1 : 0));
  const form = useSavingForm({
    schema: ThroughInput,
    values: { through: suggested },
    async save({ through }) {
      if (!(await confirmClosing(through, currency))) return;
      await api.ledger.close({ through });
      toast(t('ledgerPage.closing.closed', { through: formatDay(through) }));
      onClose();
    },
  });
  const through = useWatch({ control: form.control, name: 'through' });

  return (
    <FormDrawer
      title={t('ledgerPage.closing.add')}
      icon={mdiLockOutline}
      form={form}
      submitLabel={t('ledgerPage.closing.add')}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="through"
        label={t('ledgerPage.closing.month')}
        options={monthEnds.map((value) => ({ value, label: formatMonth(monthOf(value)) }))}
        first
      />
      <Balances asOf={through} currency={currency} />
      <UnrecordedBanners through={through} />
      <Text c="dimmed">{t('ledgerPage.closing.drawerHint', { firstOpen: formatDay(addDays(through, 1)) })}</Text>
    </FormDrawer>
  );
}
