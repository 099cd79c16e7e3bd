import { MOST_SUGGESTIONS_AT_ONCE, type BankSuggestion } from '@countersign/core';
import { Button, Checkbox, Group, Text } from '@mantine/core';
import { mdiCheck, mdiCheckAll } from '@mdi/js';
import { useState } from 'react';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SmallButton } from '../../ui/SmallButton';
import { Table, type Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { Badge } from '../../ui/badges';
import { formatDay, formatMoney } from '../../ui/format';
import { firstFew } from '../../ui/format-lists';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { InvoiceLinks } from './InvoiceLinks';
import { noteAccepted } from './useReadings';

type OnRefused = (token: string, detail: string) => void;

const suppliersOf = ({ suppliers }: BankSuggestion) =>
  t('common.commaList', { items: firstFew(suppliers.map(({ name }) => name)) });
const nameOf = (suggestion: BankSuggestion) => `${suppliersOf(suggestion)}, ${formatMoney(suggestion)}`;

const cautionsOf = ({ direction, cautions }: BankSuggestion) => [
  ...(direction === 'in' ? [t('statementsPage.voids')] : []),
  ...cautions.map((caution) => t(`statementsPage.cautions.${caution}`)),
];

function useAccept(suggestions: BankSuggestion[], onRefused: OnRefused) {
  return useAction(async () => {
    let count = 0;
    for (let start = 0; start < suggestions.length; start += MOST_SUGGESTIONS_AT_ONCE) {
      const tokens = suggestions.slice(start, start + MOST_SUGGESTIONS_AT_ONCE).map(({ token }) => token);
      const { refused } = await api.bankStatements.accept(tokens);
      for (const { index, detail } of refused) onRefused(tokens[index] ?? '', detail);
      noteAccepted(tokens.filter((_, index) => !refused.some((each) => each.index === index)));
      count += tokens.length - refused.length;
    }
    if (count > 0) toast(t('statementsPage.accepted', { count }));
  });
}

function AcceptButton({ suggestion, onRefused }: { suggestion: BankSuggestion; onRefused: OnRefused }) {
  const { run, busy } = useAccept([suggestion], onRefused);
  return (
    <SmallButton
      icon={mdiCheck}
      loading={busy}
      onClick={run}
      aria-label={t('statementsPage.acceptNamed', { name: nameOf(suggestion) })}
    >
      {t('statementsPage.accept')}
    </SmallButton>
  );
}

/** Those that deserve a second look start without a tick. */
export function Suggestions({ suggestions }: { suggestions: BankSuggestion[] }) {
  const [ticks, setTicks] = useState<Partial<Record<string, boolean>>>({});
  const [refusals, setRefusals] = useState<Partial<Record<string, string>>>({});
  const onRefused: OnRefused = (token, detail) => setRefusals((before) => ({ ...before, [token]: detail }));
  const isTicked = (row: BankSuggestion) => !refusals[row.token] && (ticks[row.token] ?? cautionsOf(row).length === 0);
  const ticked = suggestions.filter(isTicked);
  const acceptTicked = useAccept(ticked, onRefused);

  const tickColumn: Column<BankSuggestion> = {
    header: t('statementsPage.accept'),
    heading: null,
    width: 40,
    cell: (row) => (
      <Checkbox
        aria-label={t('statementsPage.tick', { name: nameOf(row) })}
        checked={isTicked(row)}
        disabled={refusals[row.token] !== undefined}
        onChange={({ target: { checked } }) => setTicks((before) => ({ ...before, [row.token]: checked }))}
      />
    ),
  };
  const columns: Column<BankSuggestion>[] = [
    {
      header: t('statementsPage.onStatement'),
      width: '30%',
      cell: ({ name, text, bookedOn }) => (
        <TwoLines
          main={name}
          below={
            <Text span inherit lineClamp={2} title={text}>
              {[formatDay(bookedOn), text].filter(Boolean).join(' · ')}
            </Text>
          }
        />
      ),
    },
    { header: t('bankFile.column.amount'), align: 'right', nowrap: true, cell: (row) => <b>{formatMoney(row)}</b> },
    {
      header: t('statementsPage.match'),
      cell: (row) => (
        <>
          <TwoLines main={<b>{suppliersOf(row)}</b>} below={<InvoiceLinks invoices={row.invoices} />} />
          {cautionsOf(row).map((caution) => (
            <Text key={caution} size="xs" fw={600} c="var(--cs-amber-text)">
              {caution}
            </Text>
          ))}
          {refusals[row.token] && (
            <Text size="xs" fw={600} c="var(--cs-red-text)" role="alert">
              {refusals[row.token]}
            </Text>
          )}
        </>
      ),
    },
    {
      header: t('statementsPage.agrees'),
      minor: true,
      cell: ({ reasons }) => (
        <Group gap={4}>
          {(['amount', ...reasons] as const).map((reason) => (
            <Badge key={reason} tone="green" icon={mdiCheck} label={t(`statementsPage.reasons.${reason}`)} />
          ))}
        </Group>
      ),
    },
    {
      header: t('statementsPage.suggestions'),
      heading: null,
      align: 'right',
      cell: (row) => !refusals[row.token] && <AcceptButton suggestion={row} onRefused={onRefused} />,
    },
  ];

  const several = suggestions.length > 1;
  const button = (
    <Button
      leftSection={<Icon path={mdiCheckAll} />}
      disabled={ticked.length === 0}
      loading={acceptTicked.busy}
      onClick={acceptTicked.run}
    >
      {t('statementsPage.acceptTicked', { count: ticked.length })}
    </Button>
  );
  return (
    <Card flush title={t('statementsPage.suggestions')} aside={several && button}>
      <Table
        label={t('statementsPage.suggestions')}
        rows={suggestions}
        columns={several ? [tickColumn, ...columns] : columns}
        rowKey={({ token }) => token}
      />
    </Card>
  );
}
