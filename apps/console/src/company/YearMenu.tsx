import { financialYear, financialYearName, type YearQuery } from '@countersign/core';
import { Button, Menu } from '@mantine/core';
import { mdiCalendarMonthOutline, mdiCheck, mdiChevronDown } from '@mdi/js';
import { Icon } from '../ui/Icon';
import { t } from '../ui/messages';
import { useCalendar, yearsAround } from './financial-years';

export function YearMenu({ year, onChange }: YearQuery & { onChange: (query: YearQuery) => void }) {
  const calendar = useCalendar();
  const thisYear = financialYear(calendar).year;
  const chosen = year ?? thisYear;
  const years = yearsAround(thisYear, chosen);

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
