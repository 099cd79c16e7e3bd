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
import { api } from '../api';
import { useMe } from '../session/me';
import { FilterMenu } from '../ui/filters';
import { Icon } from '../ui/Icon';
import { DayRange } from './DayFilter';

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

  const nameOf = (each: number) => (each === thisYear ? 'This year' : financialYearName(financialYear(calendar, each)));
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

/** The usual periods by name, and any other by its days. */
export function PeriodMenu({ from, to, onChange }: PeriodQuery & { onChange: (period: PeriodQuery) => void }) {
  const calendar = useCalendar();
  const thisYear = financialYear(calendar);
  const monthsAgo = (months: number) => addMonths(monthOf(calendar.today), -months);
  const usual = [
    { label: 'Last year', ...financialYear(calendar, thisYear.year - 1) },
    { label: 'This month', ...daysOfMonths(monthsAgo(0)) },
    { label: 'Last month', ...daysOfMonths(monthsAgo(1)) },
    { label: 'Last 12 months', ...daysOfMonths(monthsAgo(11), 12) },
  ];
  const isChosen = (period: PeriodQuery) => period.from === from && period.to === to;
  const periods = (from ?? to) && !usual.some(isChosen) ? [...usual, { label: 'Chosen days', from, to }] : usual;

  function choose(label: string | undefined) {
    const period = periods.find((each) => each.label === label);
    onChange({ from: period?.from, to: period?.to });
  }
  return (
    <>
      <FilterMenu
        anyLabel="This year"
        options={periods.map(({ label }) => ({ label, value: label }))}
        value={periods.find(isChosen)?.label}
        onChange={choose}
      />
      <DayRange {...reportPeriod(calendar, { from, to })} onChange={onChange} />
    </>
  );
}
