import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { Link } from 'react-router';
import { listPath } from '../../company/list-parts';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/IconDisc';
import { t } from '../../ui/messages';
import { WelcomeBanner } from '../users/WelcomeBanner';
import { ResultCounts } from './ResultCounts';
import { isDatedToday, rowsToSave } from './rows-to-save';
import type { ImportStepProps } from './useImport';

export function ImportDone({
  kind,
  importState: { saving, startOver, problemRows },
  result: previewed,
}: ImportStepProps) {
  const result = saving.data ?? previewed;
  const rejected = previewed.rows.length + previewed.preview.rejected.length - result.rows.length;
  return (
    <>
      <ResultCounts
        counts={{ ...result, rejected }}
        notes={{
          created: t('importPage.done.added'),
          updated: t('importPage.done.saved'),
          unchanged: isDatedToday(kind, result) ? t('importPage.done.datedToday') : t('importPage.upToDate'),
          rejected: t('importPage.done.skipped'),
        }}
      />
      <Card>
        <Stack align="center" gap={4} py={32} ta="center">
          <IconDisc icon={mdiCheck} tone="green" size={80} />
          <div role="status">
            <Title order={2} fz="xl" mt={12} mb={4}>
              {t('importPage.done.imported', { count: rowsToSave(kind, result) })}
            </Title>
            <Text c="dimmed">
              {rejected > 0
                ? t('importPage.done.rowsSkipped', { count: rejected })
                : t(kind === 'bank-accounts' ? 'importPage.done.toConfirm' : 'importPage.done.inEffect')}
            </Text>
          </div>
          <Group gap={8} justify="center" mt={16}>
            <Button variant="default" onClick={startOver}>
              {t('importPage.done.another')}
            </Button>
            {rejected > 0 && (
              <Button variant="outline" loading={problemRows.busy} onClick={problemRows.download}>
                {t('importPage.downloadProblems')}
              </Button>
            )}
            <Button component={Link} to={listPath(kind)}>
              {t(`importPage.kind.${kind}.see`)}
            </Button>
          </Group>
        </Stack>
        {kind === 'users' && <WelcomeBanner />}
      </Card>
    </>
  );
}
