import { totalsPerCurrency, type BankStatementResult, type BankSuggestion } from '@countersign/core';
import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { mdiBankCheck, mdiBankOutline } from '@mdi/js';
import { Link } from 'react-router';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/IconDisc';
import { Table, type Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { formatMoney } from '../../ui/format';
import { formatAmounts } from '../../ui/format-lists';
import { t } from '../../ui/messages';
import { bankFilePath } from '../bank-files/queries';
import { InvoiceLinks } from './InvoiceLinks';
import { Suggestions } from './Suggestions';
import type { Readings } from './useReadings';

const distinct = <Item,>(items: Item[], keyOf: (item: Item) => string) => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** A statement and its notification may both suggest the same. */
const targetOf = ({ direction, invoices }: BankSuggestion) => [direction, ...invoices.map(({ id }) => id)].join(' ');

const FileButton = ({ fileId: id }: { fileId: string }) => (
  <Button component={Link} to={bankFilePath({ id })} size="xs" h={32} variant="outline" flex="none">
    {t('statementsPage.openFile')}
  </Button>
);

const returnColumns = (): Column<BankStatementResult['returned'][number]>[] => [
  {
    header: t('bankPage.invoices'),
    cell: ({ supplier, invoices }) => (
      <TwoLines main={<b>{supplier.name}</b>} below={<InvoiceLinks invoices={invoices} />} />
    ),
  },
  { header: t('bankFile.column.amount'), align: 'right', nowrap: true, cell: (row) => <b>{formatMoney(row)}</b> },
  { header: t('statementsPage.reason'), cell: ({ reason }) => reason },
  {
    header: t('statementsPage.openFile'),
    heading: null,
    align: 'right',
    cell: ({ fileId }) => <FileButton fileId={fileId} />,
  },
];

/** What the statements did, and then only what needs a look. Alerts stand above every page. */
export function StatementOutcome({ results, accepted }: Pick<Readings, 'results' | 'accepted'>) {
  const all = distinct(
    results.flatMap(({ suggestions }) => suggestions),
    targetOf,
  );
  const suggestions = all.filter(({ token }) => !accepted.includes(token));
  const acceptedDebits = all.filter(({ token, direction }) => direction === 'out' && accepted.includes(token));
  const count = results.reduce(
    (total, { paid }) => total + paid.invoices,
    acceptedDebits.flatMap(({ invoices }) => invoices).length,
  );
  const totals = totalsPerCurrency([...results.flatMap(({ paid }) => paid.totals), ...acceptedDebits]);
  const debits = results.flatMap((result) => result.debits);
  const returned = results.flatMap((result) => result.returned);
  const doubts = distinct(
    results.flatMap((result) => result.doubts),
    ({ message }) => message,
  );
  const warnings = distinct(
    results.flatMap((result) => result.warnings),
    ({ message }) => message,
  );
  const isCalm = [suggestions, returned, doubts, warnings, ...results.map(({ alerts }) => alerts)].every(
    ({ length }) => length === 0,
  );
  const facts = [
    ...(totals.length > 0 ? [formatAmounts(totals)] : []),
    t('statementsPage.debits', { count: debits.length }),
    t('statementsPage.recorded', { count: debits.filter(({ matched }) => matched).length + acceptedDebits.length }),
  ];

  return (
    <>
      <Card>
        <Group gap={16} wrap="nowrap" role="status">
          <IconDisc icon={count > 0 ? mdiBankCheck : mdiBankOutline} tone={count > 0 ? 'green' : 'grey'} size={56} />
          <Box flex={1}>
            <Text size="xl" fw={700}>
              {count > 0 ? t('statementsPage.paid', { count }) : t('statementsPage.nothingPaid')}
            </Text>
            <Text c="dimmed">{facts.join(' · ')}</Text>
            {isCalm && <Text c="dimmed">{t('statementsPage.allDone')}</Text>}
          </Box>
        </Group>
      </Card>
      {warnings.map(({ message }) => (
        <Banner key={message} tone="amber">
          {message}
        </Banner>
      ))}
      {doubts.length > 0 && (
        <Card title={t('statementsPage.notProved')}>
          <Stack gap={8}>
            {doubts.map(({ code, message, fileId }) => (
              <Banner
                key={message}
                tone={code === 'not_booked' ? 'ink' : 'amber'}
                action={<FileButton fileId={fileId} />}
              >
                {message}
              </Banner>
            ))}
          </Stack>
        </Card>
      )}
      {returned.length > 0 && (
        <Card flush title={t('statementsPage.cameBack')}>
          <Table
            label={t('statementsPage.cameBack')}
            rows={returned}
            columns={returnColumns()}
            rowKey={({ endToEndId }) => endToEndId}
          />
        </Card>
      )}
      {suggestions.length > 0 && <Suggestions suggestions={suggestions} />}
    </>
  );
}
