import { isCodingKind, mayRead, type ListKind } from '@countersign/core';
import { Anchor, Button, Checkbox } from '@mantine/core';
import { mdiMagnify, mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Link } from 'react-router';
import { useMe } from '../services/session';
import { ExportButton } from '../ui/ExportButton';
import { Icon } from '../ui/Icon';
import { FilterChip } from '../ui/filters';
import { t } from '../ui/messages';
import { UnlessReadOnly, useReadOnly } from '../ui/read-only';
import { EmptyState } from '../ui/states';
import type { ParamChanges } from '../ui/useUrlParams';

// What the lists of people, suppliers, cost centres and rates have in common.

const LIST_PATHS: Partial<Record<ListKind, string>> = {
  'review-rules': '/reviews',
  categories: '/reviews/categories',
  'ledger-accounts': '/ledger/accounts',
  'tax-codes': '/ledger/tax-codes',
  'creditor-numbers': '/ledger/creditor-numbers',
};

export const listPath = (kind: ListKind) => LIST_PATHS[kind] ?? `/${kind}`;

interface ActionProps {
  kind: ListKind;
  filters: object;
  /** Left out for a list that nothing is added to. */
  addLabel?: string;
  onAdd?: () => void;
}

export function ListActions({ kind, filters, addLabel, onAdd }: ActionProps) {
  return (
    <>
      <ExportButton name={kind} filters={filters} />
      <UnlessReadOnly>
        <Button
          component={Link}
          to={`${isCodingKind(kind) ? '/ledger' : ''}/import?kind=${kind}`}
          variant="outline"
          leftSection={<Icon path={mdiTrayArrowUp} />}
        >
          {t('companyList.import')}
        </Button>
        {onAdd && (
          <Button leftSection={<Icon path={mdiPlus} />} onClick={onAdd}>
            {addLabel}
          </Button>
        )}
      </UnlessReadOnly>
    </>
  );
}

export function ActiveChips({ params, set }: { params: { active?: boolean }; set: (changes: ParamChanges) => void }) {
  return [true, false].map((active) => (
    <FilterChip
      key={String(active)}
      label={active ? t('statusBadge.active') : t('statusBadge.deactivated')}
      on={params.active === active}
      onChange={(on) => set({ active: on ? active : undefined })}
    />
  ));
}

export function NothingMatches() {
  return (
    <EmptyState icon={mdiMagnify} title={t('common.nothingMatches')}>
      {t('companyList.nothingMatchesHint')}
    </EmptyState>
  );
}

interface ActiveProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  name: Path<Values>;
  description: ReactNode;
}

export function ActiveField<Values extends FieldValues, Input>({
  control,
  name,
  description,
}: ActiveProps<Values, Input>) {
  const { value, ...field } = useController({ control, name }).field;
  return (
    <Checkbox
      {...field}
      disabled={useReadOnly()}
      mt={8}
      checked={Boolean(value)}
      label={t('statusBadge.active')}
      description={description}
    />
  );
}

export function HistoryLink({ subjectId }: { subjectId: string }) {
  if (!mayRead(useMe(), ['admin'])) return null;
  return (
    <Anchor
      component={Link}
      to={`/audit?subjectId=${subjectId}`}
      fz={13}
      mt="auto"
      py={4}
      style={{ alignSelf: 'start' }}
    >
      {t('companyList.history')}
    </Anchor>
  );
}
