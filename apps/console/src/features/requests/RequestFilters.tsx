import { caseless, ORDER_STATES, STAGES, STATUSES, TIMED_STAGES, type RequestFilter } from '@countersign/core';
import { api } from '../../services/api';
import { useReport } from '../../services/useReport';
import { DayRange } from '../../ui/DayFilter';
import { RemovableFilter } from '../../ui/RemovableFilter';
import { FilterBar, FilterMenu, SearchBox } from '../../ui/filters';
import { t } from '../../ui/messages';
import type { ParamChanges } from '../../ui/useUrlParams';
import { CategoryMenu } from './CategoryMenu';
import { SupplierFilter } from './SupplierFilter';

const statusOptions = () => [
  { value: 'open', label: t('requestsPage.open') },
  ...STATUSES.map((value) => ({ value, label: t(`statusBadge.${value}`) })),
];
const stageOptions = () => STAGES.map((value) => ({ value, label: t(`stage.${value}`) }));
const orderStateOptions = () => ORDER_STATES.map((value) => ({ value, label: t(`statusBadge.${value}`) }));
const dateOptions = () => [
  { value: 'approved', label: t('requestsPage.givenFinalApproval') },
  { value: 'budget', label: t('requestsPage.countedAgainstBudget') },
  { value: 'late', label: t('requestsPage.deliveryOverdue') },
  ...TIMED_STAGES.map((value) => ({ value, label: t('requestsPage.movedOnFrom', { stage: t(`stage.${value}`) }) })),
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
        <SearchBox placeholder={t('requestsPage.searchHint')} value={filter.q} onChange={(q) => set({ q })} />
        <FilterMenu
          anyLabel={t('requestsPage.anyStatus')}
          options={statusOptions()}
          value={filter.status}
          onChange={(status) => set({ status })}
        />
        <FilterMenu
          anyLabel={t('requestsPage.anyStage')}
          options={stageOptions()}
          value={filter.stage}
          onChange={(stage) => set({ stage })}
        />
        <FilterMenu
          anyLabel={t('requestsPage.anyOrderState')}
          options={orderStateOptions()}
          value={filter.orderState}
          onChange={(orderState) => set({ orderState })}
        />
        <ChoiceMenu
          anyLabel={t('requestsPage.anyCostCentre')}
          choices={choices?.costCentres}
          value={filter.costCentre}
          onChange={(costCentre) => set({ costCentre })}
        />
        <ChoiceMenu
          anyLabel={t('requestsPage.anyDepartment')}
          choices={choices?.departments}
          value={filter.department}
          onChange={(department) => set({ department, noDepartment: undefined })}
        />
      </FilterBar>
      <FilterBar>
        <FilterMenu
          anyLabel={t('requestsPage.submitted')}
          options={dateOptions()}
          value={filter.dated}
          onChange={(dated) => set({ dated })}
        />
        <DayRange from={filter.from} to={filter.to} onChange={set} />
        {choices && (choices.categories.length > 0 || filter.categoryId) && (
          <CategoryMenu
            used={choices.categories}
            id={filter.categoryId}
            onChange={(categoryId) => set({ categoryId, noCategory: undefined })}
          />
        )}
        {filter.supplierId && <SupplierFilter id={filter.supplierId} onClear={() => set({ supplierId: undefined })} />}
        {filter.noDepartment && (
          <RemovableFilter label={t('common.noDepartment')} onClear={() => set({ noDepartment: undefined })} />
        )}
        {filter.noCategory && (
          <RemovableFilter label={t('common.noCategory')} onClear={() => set({ noCategory: undefined })} />
        )}
        {filter.unrated && (
          <RemovableFilter
            label={t('requestsPage.noRateFor', { currency: filter.unrated })}
            onClear={() => set({ unrated: undefined })}
          />
        )}
      </FilterBar>
    </>
  );
}
