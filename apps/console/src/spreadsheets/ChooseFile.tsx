import { LIST_KINDS, MAX_IMPORT_ROWS, recordFields, type ListKind } from '@countersign/core';
import { Button, Center, Grid, Group, Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import { mdiTrayArrowUp } from '@mdi/js';
import { useState } from 'react';
import { Badge } from '../ui/badges';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { formatDecimal } from '../ui/format';
import { IconDisc } from '../ui/IconDisc';
import { EmptyState } from '../ui/states';
import classes from './Import.module.css';
import { ACCEPTED_FILES, type Importing } from './useImport';
import { KINDS } from './wording';
import { Working } from './Working';

function DropArea({ onFile }: { onFile: (file: File) => void }) {
  const [dragging, setDragging] = useState(false);
  return (
    <div className={classes.drop} data-dragging={dragging || undefined}>
      <EmptyState
        icon={mdiTrayArrowUp}
        title="Drop your spreadsheet here"
        action={<Button component="span">Choose a file</Button>}
      >
        Excel (XLSX) or CSV, as you already have it.
        <br />
        Up to {formatDecimal(MAX_IMPORT_ROWS)} rows and 25 MB.
      </EmptyState>
      <input
        type="file"
        aria-label="Choose a file"
        title=""
        accept={ACCEPTED_FILES}
        onDragEnter={() => setDragging(true)}
        onDragLeave={() => setDragging(false)}
        onDrop={() => setDragging(false)}
        onChange={({ target }) => target.files?.[0] && onFile(target.files[0])}
      />
    </div>
  );
}

function ExpectedColumns({ kind }: { kind: ListKind }) {
  const groups = [
    { title: 'Needed', tone: 'violet', fields: recordFields(kind).filter(({ use }) => use === 'required') },
    { title: 'Optional', tone: 'grey', fields: recordFields(kind).filter(({ use }) => use === 'optional') },
  ] as const;
  return (
    <Card title="Columns">
      <Stack gap={12}>
        {groups
          .filter(({ fields }) => fields.length > 0)
          .map(({ title, tone, fields }) => (
            <div key={title}>
              <Text fz={13} fw={600} mb={6}>
                {title}
              </Text>
              <Group gap={6}>
                {fields.map(({ label }) => (
                  <Badge key={label} tone={tone} label={label} />
                ))}
              </Group>
            </div>
          ))}
        <Text fz={13} c="dimmed" mt={4}>
          A row with a known {KINDS[kind].matchedBy} updates that record. A field without a column stays as it is, and
          nothing is removed.
        </Text>
        <Text fz={13} c="dimmed">
          {KINDS[kind].hint}
        </Text>
      </Stack>
    </Card>
  );
}

interface Props {
  kind: ListKind;
  importing: Importing;
  onKind: (kind: string) => void;
}

export function ChooseFile({ kind, importing: { opening, open, uploaded }, onKind }: Props) {
  return (
    <>
      <Radio.Group aria-label="What to import" value={kind} onChange={onKind}>
        <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }}>
          {LIST_KINDS.map((each) => (
            <Radio.Card key={each} value={each} radius="lg" className={classes.kind} disabled={opening.isPending}>
              <Group gap={12} wrap="nowrap">
                <IconDisc icon={KINDS[each].icon} tone={each === kind ? 'ink' : 'grey'} />
                <div>
                  <Text fw={600}>{KINDS[each].name}</Text>
                  <Text size="xs" c="dimmed">
                    {KINDS[each].source}
                  </Text>
                </div>
                <Radio.Indicator ml="auto" visibleFrom="xl" />
              </Group>
            </Radio.Card>
          ))}
        </SimpleGrid>
      </Radio.Group>
      {opening.error && (
        <Banner tone="red">
          <b>{opening.variables.name}</b> could not be read. {opening.error.message}.
        </Banner>
      )}
      <Grid>
        <Grid.Col span={{ base: 12, md: 8 }} display="grid">
          {opening.isPending ? (
            <Center className={classes.drop} role="status" p={20}>
              <Working uploaded={uploaded} task={`Reading ${opening.variables.name}…`} />
            </Center>
          ) : (
            <DropArea onFile={open} />
          )}
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 4 }} display="grid">
          <ExpectedColumns kind={kind} />
        </Grid.Col>
      </Grid>
    </>
  );
}
