import { addMonths, daysOfMonths, financialYear, monthOf, reportPeriod, type PeriodQuery } from '@countersign/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { useMe } from '../session/me';
import { FilterMenu } from '../ui/filters';
import { DayRange } from './DayFilter';

const EARLIER_YEARS = 5;

export function useCalendar() {
  const { data } = useQuery({ queryKey: ['company'], queryFn: api.company.get });
  return { today: useMe().company.today, financialYearStartMonth: data?.financialYearStartMonth ?? 1 };
}

export function YearMenu({ year, onChange }: { year?: number; onChange: (change: { year?: string }) => void }) {
  const calendar = useCalendar();
  const thisYear = financialYear(calendar).year;
  const earlier = Array.from({ length: EARLIER_YEARS }, (_, back) => thisYear - 1 - back);
  const options = [...new Set([...earlier, year ?? thisYear])]
    .filter((each) => each !== thisYear)
    .map((each) => ({
      value: String(each),
      label: calendar.financialYearStartMonth === 1 ? String(each) : `${each}–${each + 1}`,
    }));
  return (
    <FilterMenu
      anyLabel="This year"
      options={options}
      value={year?.toString()}
      onChange={(chosen) => onChange({ year: chosen })}
    />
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
