import { PeriodQuery, reportPeriod } from '@countersign/core';
import { Box, Group, Text, Title } from '@mantine/core';
import { mdiCashMultiple, mdiReceiptTextOutline } from '@mdi/js';
import { ExportButton } from '../../spreadsheets/ExportButton';
import { Card } from '../../ui/Card';
import { FilterBar } from '../../ui/filters';
import { IconDisc } from '../../ui/IconDisc';
import { useUrlParams } from '../../ui/useUrlParams';
import { PeriodMenu, useCalendar } from '../PeriodMenus';
import { ReportHeader } from './ReportHeader';

const BOOKS = [
  {
    name: 'invoices',
    icon: mdiReceiptTextOutline,
    title: 'Invoices and credit notes',
    detail:
      'Those recorded in the period, each with its net amount, recoverable tax, due date, supplier and cost centre.',
  },
  {
    name: 'payments',
    icon: mdiCashMultiple,
    title: 'Payments and refunds',
    detail: 'Those paid in the period, each with its reference, supplier and cost centre.',
  },
];

export function Books() {
  const { params, set } = useUrlParams(PeriodQuery);
  const period = reportPeriod(useCalendar(), params);
  return (
    <>
      <ReportHeader subtitle="One row for each entry, in its own currency. Voided entries are left out" />
      <FilterBar>
        <PeriodMenu {...params} onChange={set} />
      </FilterBar>
      {BOOKS.map(({ name, icon, title, detail }) => (
        <Card key={name}>
          <Group gap={16}>
            <IconDisc icon={icon} />
            <Box flex="1 1 240px">
              <Title order={2}>{title}</Title>
              <Text c="dimmed">{detail}</Text>
            </Box>
            <ExportButton name={name} filters={period} label={`Export ${name}`} variant="outline" />
          </Group>
        </Card>
      ))}
    </>
  );
}
