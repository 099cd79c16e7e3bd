import type { ListKind, SheetOutline } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { useState } from 'react';
import { Card } from '../../ui/Card';
import { PageArrows } from '../../ui/PageArrows';
import { Table } from '../../ui/Table';
import { FilterChip } from '../../ui/filters';
import { t } from '../../ui/messages';
import type { RowResult } from './ResultCounts';
import { previewColumns, type PreviewRow } from './preview-columns';

const PAGE_SIZE = 25;

interface Props {
  kind: ListKind;
  outline: SheetOutline;
  rows: PreviewRow[];
}

export function PreviewTable({ kind, outline, rows }: Props) {
  const [{ only, skipped }, show] = useState<{ only?: RowResult; skipped: number }>({ skipped: 0 });
  const results = [...new Set(rows.map(({ outcome }) => outcome))];
  const matching = only ? rows.filter(({ outcome }) => outcome === only) : rows;
  const page = matching.slice(skipped, skipped + PAGE_SIZE);

  return (
    <Card flush>
      <Group gap={8} px={20} py={10}>
        <FilterChip
          label={t('importPage.table.all', { rows: rows.length })}
          on={!only}
          onChange={() => show({ skipped: 0 })}
        />
        {results.length > 1 &&
          results.map((result) => (
            <FilterChip
              key={result}
              label={t(`importPage.results.${result}`)}
              on={only === result}
              onChange={(on) => show({ only: on ? result : undefined, skipped: 0 })}
            />
          ))}
        <Text fz={13} c="dimmed" ml="auto" aria-live="polite">
          {matching.length > PAGE_SIZE
            ? t('table.rangeOfTotal', { first: skipped + 1, last: skipped + page.length, total: matching.length })
            : !only && results.includes('rejected') && t('importPage.table.problemsFirst')}
        </Text>
        {matching.length > PAGE_SIZE && (
          <PageArrows
            hasPrevious={skipped > 0}
            hasNext={skipped + PAGE_SIZE < matching.length}
            previous={() => show({ only, skipped: skipped - PAGE_SIZE })}
            next={() => show({ only, skipped: skipped + PAGE_SIZE })}
          />
        )}
      </Group>
      <Table
        label={t('importPage.table.label')}
        columns={previewColumns(kind, outline, page)}
        rows={page}
        rowKey={({ key }) => key}
      />
    </Card>
  );
}
