import { addMonths, daysOfMonths, financialYear, monthOf, reportPeriod, type PeriodQuery } from '@countersign/core';
import { useCalendar } from '../../company/financial-years';
import { DayRange } from '../../ui/DayFilter';
import { FilterMenu } from '../../ui/filters';
import { t } from '../../ui/messages';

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
