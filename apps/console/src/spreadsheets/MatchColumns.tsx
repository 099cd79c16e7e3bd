import { matchableFields, type SheetField } from '@countersign/core';
import { Button, Group, NativeSelect, Text } from '@mantine/core';
import { mdiChevronDown } from '@mdi/js';
import { ActionBar } from '../ui/ActionBar';
import { Badge } from '../ui/badges';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { NOTHING } from '../ui/format';
import { Icon } from '../ui/Icon';
import { Table, type Column } from '../ui/Table';
import { ReadingNotes } from './ReadingNotes';
import { ignoredHeaders, sheetProblem, type StepProps } from './useImport';

export function MatchColumns({ kind, importing, result }: StepProps) {
  const { matching, picked, pick, goTo, startOver } = importing;
  const { headers, samples, columns } = result.preview;
  const fields = matchableFields(kind, { ...columns, ...picked.columns });
  const chosen = { ...Object.fromEntries(fields.map(({ name }) => [name, columns[name] ?? null])), ...picked.columns };
  const problem = sheetProblem(result);
  const ignored = ignoredHeaders(result);
  const isJoined = ({ name }: SheetField) => name === 'name' && !chosen.name && (chosen.firstName ?? chosen.lastName);

  const table: Column<SheetField>[] = [
    {
      header: 'Field',
      width: 220,
      cell: (field) => (
        <Group gap={8} wrap="nowrap">
          <Text fw={600}>{field.label}</Text>
          {field.use === 'required' && !isJoined(field) && (
            <Badge tone={chosen[field.name] ? 'violet' : 'red'} label="Needed" />
          )}
        </Group>
      ),
    },
    {
      header: 'Column in your file',
      width: 300,
      cell: (field) => (
        <NativeSelect
          aria-label={`Column for ${field.label}`}
          miw={180}
          data={[{ value: '', label: isJoined(field) ? 'First and last name, joined' : 'Not imported' }, ...headers]}
          value={chosen[field.name] ?? ''}
          rightSection={<Icon path={mdiChevronDown} colour="var(--cs-ink)" />}
          styles={{ input: chosen[field.name] ? { fontWeight: 600 } : { color: 'var(--cs-muted)' } }}
          onChange={({ target }) => pick({ ...picked, columns: { ...chosen, [field.name]: target.value || null } })}
        />
      ),
    },
    {
      header: 'First values',
      cell: ({ name }) => (
        <Text c="dimmed" lineClamp={1}>
          {samples[headers.indexOf(chosen[name] ?? '')]?.join(' · ') || NOTHING}
        </Text>
      ),
    },
  ];

  return (
    <>
      {problem && <Banner tone="red">{problem}.</Banner>}
      <ReadingNotes importing={importing} result={result} />
      {headers.length > 0 && (
        <Card flush>
          <Table label="Matched columns" columns={table} rows={fields} rowKey={({ name }) => name} />
        </Card>
      )}
      <ActionBar
        status={
          headers.length > 0 && (
            <Text lineClamp={2}>
              {ignored.length > 0 ? `Left out: ${ignored.join(', ')}.` : 'Every column of your file is used.'}
            </Text>
          )
        }
      >
        <Button variant="default" onClick={startOver}>
          Back
        </Button>
        <Button disabled={problem !== undefined} loading={matching.isPending} onClick={() => goTo('preview')}>
          Preview rows
        </Button>
      </ActionBar>
    </>
  );
}
