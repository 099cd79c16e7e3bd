import {
  addMonths,
  daysOfMonths,
  financialYear,
  financialYearName,
  monthOf,
  reportPeriod,
  type PeriodQuery,
  type YearQuery,
} from '@countersign/core';
import { Button, Menu } from '@mantine/core';
import { mdiCalendarMonthOutline, mdiCheck, mdiChevronDown } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { DayRange } from '../../ui/DayFilter';
import { Icon } from '../../ui/Icon';
import { FilterMenu } from '../../ui/filters';
import { t } from '../../ui/messages';

const EARLIER_YEARS = 5;

export function useCalendar() {
  const { data } = useQuery({ queryKey: ['company'], queryFn: api.company.get });
  return { today: useMe().company.today, financialYearStartMonth: data?.financialYearStartMonth ?? 1 };
}

export function YearMenu({ year, onChange }: YearQuery & { onChange: (query: YearQuery) => void }) {
  const calendar = useCalendar();
  const thisYear = financialYear(calendar).year;
  const chosen = year ?? thisYear;
  const years = Array.from({ length: 1 + EARLIER_YEARS }, (_, back) => thisYear - back);

  const nameOf = (each: number) =>
    each === thisYear ? t('filters.thisYear') : financialYearName(financialYear(calendar, each));
  return (
    <Menu position="bottom-end" withinPortal={false} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          variant="outline"
          leftSection={<Icon path={mdiCalendarMonthOutline} />}
          rightSection={<Icon path={mdiChevronDown} />}
        >
          {nameOf(chosen)}
        </Button>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {years.map((each) => (
          <Menu.Item
            key={each}
            rightSection={each === chosen && <Icon path={mdiCheck} size={16} />}
            onClick={() => onChange({ year: each === thisYear ? undefined : each })}
          >
            {nameOf(each)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

/** A menu of the usual periods, and two date fields for any other. */
export function PeriodMenu({ from, to, onChange }: PeriodQuery & { onChange: (period: PeriodQuery) => void }) {
  const calendar = useCalendar();
  const thisYear = financialYear(calendar);
  const monthsAgo = (months: number) => addMonths(monthOf(calendar.today), -months);
  const usual = [
    { value: 'lastYear', label: t('filters.lastYear'), ...financialYear(calendar, thisYear.year - 1) },
    { value: 'thisMonth', label: t('filters.thisMonth'), ...daysOfMonths(monthsAgo(0)) },
    { value: 'lastMonth', label: t('filters.lastMonth'), ...daysOfMonths(monthsAgo(1)) },
    { value: 'last12Months', label: t('filters.last12Months'), ...daysOfMonths(monthsAgo(11), 12) },
  ];
  const custom = { value: 'custom', label: t('filters.chosenDays'), from, to };
  const isChosen = (period: PeriodQuery) => period.from === from && period.to === to;
  const periods = (from ?? to) && !usual.some(isChosen) ? [...usual, custom] : usual;

  function choose(value: string | undefined) {
    const period = periods.find((each) => each.value === value);
    onChange({ from: period?.from, to: period?.to });
  }
  return (
    <>
      <FilterMenu
        anyLabel={t('filters.thisYear')}
        options={periods}
        value={periods.find(isChosen)?.value}
        onChange={choose}
      />
      <DayRange {...reportPeriod(calendar, { from, to })} onChange={onChange} />
    </>
  );
}
