import { financialYear } from '@countersign/core';
import { Button, Menu } from '@mantine/core';
import { mdiContentCopy } from '@mdi/js';
import { useCalendar, useYearName, yearsAround } from '../../company/financial-years';
import { api } from '../../services/api';
import { Icon } from '../../ui/Icon';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';

function CopyFrom({ fromYear, toYear }: { fromYear: number; toYear: number }) {
  const yearName = useYearName();
  const years = { from: yearName(fromYear), to: yearName(toYear) };
  const copy = useAction(
    async () => {
      const { copied: count } = await api.costCentres.copyBudgets({ fromYear, toYear });
      toast(count > 0 ? t('costCentresPage.copy.done', { count }) : t('costCentresPage.copy.nothing', years));
    },
    () =>
      confirm({
        title: t('costCentresPage.copy.title', years),
        body: t('costCentresPage.copy.body', years),
        confirmLabel: t('costCentresPage.copy.confirm'),
      }),
  );
  return <Menu.Item onClick={copy.run}>{t('costCentresPage.copy.from', { from: years.from })}</Menu.Item>;
}

export function CopyBudgets({ toYear }: { toYear: number }) {
  const others = yearsAround(financialYear(useCalendar()).year, toYear).filter((year) => year !== toYear);
  // Budgets are nearly always copied forwards.
  const years = [...others.filter((year) => year < toYear), ...others.filter((year) => year > toYear)];
  return (
    <Menu position="bottom-end" withinPortal={false} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button variant="subtle" leftSection={<Icon path={mdiContentCopy} />}>
          {t('costCentresPage.copy.label')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {years.map((fromYear) => (
          <CopyFrom key={fromYear} fromYear={fromYear} toYear={toYear} />
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
