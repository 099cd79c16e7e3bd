import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { Link } from 'react-router';
import { Card } from '../ui/Card';
import { formatCount } from '../ui/format';
import { IconDisc } from '../ui/IconDisc';
import { WelcomeBanner } from '../users/WelcomeBanner';
import { Figures } from './Figures';
import { isDatedToday, rowsToSave } from './rows-to-save';
import type { StepProps } from './useImport';
import { KINDS } from './wording';

export function Done({ kind, importing: { saving, startOver, problemRows }, result: previewed }: StepProps) {
  const result = saving.data ?? previewed;
  const rejected = previewed.rows.length + previewed.preview.rejected.length - result.rows.length;
  return (
    <>
      <Figures
        counts={{ ...result, rejected }}
        notes={{
          created: 'Added',
          updated: 'Saved',
          unchanged: isDatedToday(kind, result) ? 'Dated today' : 'Already up to date',
          rejected: 'Skipped',
        }}
      />
      <Card>
        <Stack align="center" gap={4} py={32} ta="center">
          <IconDisc icon={mdiCheck} tone="green" size={80} />
          <div role="status">
            <Title order={2} fz="xl" mt={12} mb={4}>
              {formatCount(rowsToSave(kind, result), 'row')} imported
            </Title>
            <Text c="dimmed">
              {rejected > 0
                ? `${formatCount(rejected, 'row was', 'rows were')} skipped. The download says what to fix.`
                : 'The changes are in effect now.'}
            </Text>
          </div>
          <Group gap={8} justify="center" mt={16}>
            <Button variant="default" onClick={startOver}>
              Import another file
            </Button>
            {rejected > 0 && (
              <Button variant="outline" loading={problemRows.busy} onClick={problemRows.download}>
                Download problem rows
              </Button>
            )}
            <Button component={Link} to={`/${kind}`}>
              See {KINDS[kind].name.toLowerCase()}
            </Button>
          </Group>
        </Stack>
        {kind === 'users' && <WelcomeBanner />}
      </Card>
    </>
  );
}
