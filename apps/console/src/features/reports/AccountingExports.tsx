import { PeriodQuery, reportPeriod } from '@countersign/core';
import { Box, Group, Text, Title } from '@mantine/core';
import { mdiCashMultiple, mdiReceiptTextOutline } from '@mdi/js';
import { useCalendar } from '../../company/financial-years';
import { Card } from '../../ui/Card';
import { ExportButton } from '../../ui/ExportButton';
import { IconDisc } from '../../ui/IconDisc';
import { FilterBar } from '../../ui/filters';
import { t } from '../../ui/messages';
import { useUrlParams } from '../../ui/useUrlParams';
import { PeriodMenu } from './PeriodMenus';
import { ReportHeader } from './ReportHeader';

const EXPORTS = [
  { name: 'invoices', icon: mdiReceiptTextOutline },
  { name: 'payments', icon: mdiCashMultiple },
] as const;

export function AccountingExports() {
  const { params, set } = useUrlParams(PeriodQuery);
  const period = reportPeriod(useCalendar(), params);
  return (
    <>
      <ReportHeader subtitle={t('accountingExports.subtitle')} />
      <FilterBar>
        <PeriodMenu {...params} onChange={set} />
      </FilterBar>
      {EXPORTS.map(({ name, icon }) => (
        <Card key={name}>
          <Group gap={16}>
            <IconDisc icon={icon} />
            <Box flex="1 1 240px">
              <Title order={2}>{t(`accountingExports.${name}.title`)}</Title>
              <Text c="dimmed">{t(`accountingExports.${name}.detail`)}</Text>
            </Box>
            <ExportButton
              name={name}
              filters={period}
              label={t(`accountingExports.${name}.export`)}
              variant="outline"
            />
          </Group>
        </Card>
      ))}
    </>
  );
}
