import { caseless, STAGES, STATUSES, TIMED_STAGES, type RequestFilter } from '@countersign/core';
import { api } from '../api';
import { STAGE_MARKS, STATUS_MARKS } from '../ui/badges';
import { FilterBar, FilterMenu, SearchBox } from '../ui/filters';
import type { ParamChanges } from '../ui/useUrlParams';
import { DayRange } from './DayFilter';
import { Narrowed, NarrowedToSupplier } from './Narrowed';
import { useReport } from './useReport';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  ...STATUSES.map((value) => ({ value, label: STATUS_MARKS[value].label })),
];
const STAGE_OPTIONS = STAGES.map((value) => ({ value, label: STAGE_MARKS[value].label }));
const DATE_OPTIONS = [
  { value: 'approved', label: 'Given final approval' },
  { value: 'late', label: 'Delivery overdue' },
  ...TIMED_STAGES.map((value) => ({ value, label: `Moved on from ${STAGE_MARKS[value].label}` })),
];

interface ChoiceProps {
  anyLabel: string;
  choices: { key: string; name: string }[] | undefined;
  value: string | undefined;
  onChange: (key: string | undefined) => void;
}

function ChoiceMenu({ choices = [], value, ...menu }: ChoiceProps) {
  const key = value && caseless(value);
  const options = choices.map((choice) => ({ value: choice.key, label: choice.name }));
  if (key && choices.every((choice) => choice.key !== key)) options.push({ value: key, label: value });
  return <FilterMenu {...menu} options={options} value={key} />;
}

export function RequestFilters({ filter, set }: { filter: RequestFilter; set: (changes: ParamChanges) => void }) {
  const choices = useReport('filters', api.reports.filters, {}).data;
  return (
    <>
      <FilterBar>
        <SearchBox placeholder="Number, title, requester or supplier" value={filter.q} onChange={(q) => set({ q })} />
        <FilterMenu
          anyLabel="Any status"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={(status) => set({ status })}
        />
        <FilterMenu
          anyLabel="Any stage"
          options={STAGE_OPTIONS}
          value={filter.stage}
          onChange={(stage) => set({ stage })}
        />
        <ChoiceMenu
          anyLabel="Any cost centre"
          choices={choices?.costCentres}
          value={filter.costCentre}
          onChange={(costCentre) => set({ costCentre })}
        />
        <ChoiceMenu
          anyLabel="Any department"
          choices={choices?.departments}
          value={filter.department}
          onChange={(department) => set({ department, noDepartment: undefined })}
        />
      </FilterBar>
      <FilterBar>
        <FilterMenu
          anyLabel="Submitted"
          options={DATE_OPTIONS}
          value={filter.dated}
          onChange={(dated) => set({ dated })}
        />
        <DayRange from={filter.from} to={filter.to} onChange={set} />
        {filter.supplierId && (
          <NarrowedToSupplier id={filter.supplierId} onClear={() => set({ supplierId: undefined })} />
        )}
        {filter.noDepartment && <Narrowed label="No department" onClear={() => set({ noDepartment: undefined })} />}
        {filter.unrated && (
          <Narrowed label={`No rate for ${filter.unrated}`} onClear={() => set({ unrated: undefined })} />
        )}
      </FilterBar>
    </>
  );
}
