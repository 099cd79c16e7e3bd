import { furtherBudgetFields, matchableFields, type AnyField } from '@countersign/core';
import { Button, Group, NativeSelect, Text } from '@mantine/core';
import { mdiChevronDown } from '@mdi/js';
import { useYearName } from '../../company/financial-years';
import { ActionBar } from '../../ui/ActionBar';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Table, type Column } from '../../ui/Table';
import { Badge } from '../../ui/badges';
import { EMPTY_CELL } from '../../ui/format';
import { t } from '../../ui/messages';
import { ReadingNotes } from './ReadingNotes';
import { ignoredHeaders, sheetProblem, type ImportStepProps } from './useImport';

type LabelledField = AnyField & { label: string };

export function MatchColumns({ kind, importState, result }: ImportStepProps) {
  const { matching, picked, pick, goTo, startOver } = importState;
  const { headers, samples, columns } = result.preview;
  const yearName = useYearName();
  const named = { ...columns, ...picked.columns };
  const further = furtherBudgetFields(kind, Object.keys(named)).map((field) => ({
    ...field,
    label: t('sheetCell.budgetFor', { year: yearName(field.year) }),
  }));
  const fields = matchableFields(kind, named).flatMap((field): LabelledField[] => [
    { ...field, label: t(`sheetColumn.${field.column}`) },
    ...(field.name === 'budget' ? further : []),
  ]);
  const chosen = { ...Object.fromEntries(fields.map(({ name }) => [name, columns[name] ?? null])), ...picked.columns };
  const problem = sheetProblem(result);
  const ignored = ignoredHeaders(result);
  const isJoined = ({ name }: AnyField) => name === 'name' && !chosen.name && (chosen.firstName ?? chosen.lastName);

  const table: Column<LabelledField>[] = [
    {
      header: t('importPage.columns.field'),
      width: 220,
      cell: (field) => (
        <Group gap={8} wrap="nowrap">
          <Text fw={600}>{field.label}</Text>
          {field.use === 'required' && !isJoined(field) && (
            <Badge tone={chosen[field.name] ? 'violet' : 'red'} label={t('importPage.needed')} />
          )}
        </Group>
      ),
    },
    {
      header: t('importPage.columns.column'),
      width: 300,
      cell: (field) => (
        <NativeSelect
          aria-label={t('importPage.columns.columnFor', { field: field.label })}
          miw={180}
          data={[
            {
              value: '',
              label: isJoined(field) ? t('importPage.columns.joinedName') : t('importPage.columns.notImported'),
            },
            ...headers,
          ]}
          value={chosen[field.name] ?? ''}
          rightSection={<Icon path={mdiChevronDown} colour="var(--cs-ink)" />}
          styles={{ input: chosen[field.name] ? { fontWeight: 600 } : { color: 'var(--cs-muted)' } }}
          onChange={({ target }) => pick({ ...picked, columns: { ...chosen, [field.name]: target.value || null } })}
        />
      ),
    },
    {
      header: t('importPage.columns.samples'),
      cell: ({ name }) => (
        <Text c="dimmed" lineClamp={1}>
          {t('common.dottedList', { items: samples[headers.indexOf(chosen[name] ?? '')] ?? [] }) || EMPTY_CELL}
        </Text>
      ),
    },
  ];

  return (
    <>
      {problem && <Banner tone="red">{t('importPage.sentence', { text: problem })}</Banner>}
      <ReadingNotes importState={importState} result={result} />
      {headers.length > 0 && (
        <Card flush>
          <Table label={t('importPage.columns.table')} columns={table} rows={fields} rowKey={({ name }) => name} />
        </Card>
      )}
      <ActionBar
        status={
          headers.length > 0 && (
            <Text lineClamp={2}>
              {ignored.length > 0
                ? t('importPage.columns.leftOut', { headers: ignored })
                : t('importPage.columns.allUsed')}
            </Text>
          )
        }
      >
        <Button variant="default" onClick={startOver}>
          {t('importPage.back')}
        </Button>
        <Button disabled={problem !== undefined} loading={matching.isPending} onClick={() => goTo('preview')}>
          {t('importPage.columns.next')}
        </Button>
      </ActionBar>
    </>
  );
}
