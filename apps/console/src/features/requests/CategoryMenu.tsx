import type { FilterChoices } from '@countersign/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { FilterMenu } from '../../ui/filters';
import { t } from '../../ui/messages';

interface Props {
  used: FilterChoices['categories'];
  id: string | undefined;
  onChange: (id: string | undefined) => void;
}

export function CategoryMenu({ used, id, onChange }: Props) {
  const options = used.map(({ key, name }) => ({ value: key, label: name }));
  // A link can name a category that no request has.
  const unusedId = used.some(({ key }) => key === id) ? undefined : id;
  const { data: unused } = useQuery({
    queryKey: ['category', unusedId],
    queryFn: unusedId ? () => api.categories.get(unusedId) : skipToken,
  });
  if (unusedId) options.push({ value: unusedId, label: unused?.name ?? t('common.category') });
  return <FilterMenu anyLabel={t('requestsPage.anyCategory')} options={options} value={id} onChange={onChange} />;
}
