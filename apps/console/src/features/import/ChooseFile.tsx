import { isCodingKind, LIST_KINDS, SHEET_LAYOUTS, shownFields, type ListKind } from '@countersign/core';
import { Button, Center, Grid, Group, Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import {
  mdiAccountCheckOutline,
  mdiAccountMultipleOutline,
  mdiBankOutline,
  mdiBookOpenOutline,
  mdiPercentOutline,
  mdiShapeOutline,
  mdiStoreOutline,
  mdiSwapHorizontal,
  mdiTrayArrowUp,
  mdiWalletOutline,
} from '@mdi/js';
import { useState } from 'react';
import { useCodesInvoices } from '../../company/coding-choices';
import { useSummary } from '../../company/queries';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/IconDisc';
import { Badge } from '../../ui/badges';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { useAccountSummary } from '../bank-accounts/queries';
import classes from './Import.module.css';
import { UploadProgress } from './UploadProgress';
import { ACCEPTED_FILES, type ImportState } from './useImport';

const ICONS: Record<ListKind, string> = {
  users: mdiAccountMultipleOutline,
  suppliers: mdiStoreOutline,
  'cost-centres': mdiWalletOutline,
  'exchange-rates': mdiSwapHorizontal,
  categories: mdiShapeOutline,
  'review-rules': mdiAccountCheckOutline,
  'bank-accounts': mdiBankOutline,
  'ledger-accounts': mdiBookOpenOutline,
  'tax-codes': mdiPercentOutline,
  'creditor-numbers': mdiStoreOutline,
};

const isForReviews = (kind: ListKind) => kind === 'categories' || kind === 'review-rules';

/** A company that has no reviews or categories is offered their imports only if it comes from their page. */
function useOfferedKinds(chosen: ListKind, offersOthers: boolean): readonly ListKind[] {
  const [cameFromReviews] = useState(isForReviews(chosen));
  const inUse = Object.values(useSummary({ enabled: offersOthers }).data?.reviews ?? {}).some(Boolean);
  const withReviews = inUse || cameFromReviews || isForReviews(chosen);
  const withAccounts = useAccountSummary()?.inUse === true || chosen === 'bank-accounts';
  return LIST_KINDS.filter((kind) => !isCodingKind(kind)).filter((kind) =>
    isForReviews(kind) ? withReviews : kind !== 'bank-accounts' || withAccounts,
  );
}

function DropArea({ kind, onFile }: { kind: ListKind; onFile: (file: File) => void }) {
  const [dragging, setDragging] = useState(false);
  return (
    <div className={classes.drop} data-dragging={dragging || undefined}>
      <EmptyState
        icon={mdiTrayArrowUp}
        title={t('importPage.file.drop')}
        action={<Button component="span">{t('importPage.file.choose')}</Button>}
      >
        {t('importPage.file.formats')}
        <br />
        {t('importPage.file.limits', { rows: SHEET_LAYOUTS[kind].maxRows })}
      </EmptyState>
      <input
        type="file"
        aria-label={t('importPage.file.choose')}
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
  const shown = shownFields(kind, useCodesInvoices());
  const groups = [
    {
      title: t('importPage.needed'),
      tone: 'violet',
      fields: shown.filter(({ use }) => use === 'required'),
    },
    {
      title: t('importPage.optional'),
      tone: 'grey',
      fields: shown.filter(({ use }) => use === 'optional'),
    },
  ] as const;
  return (
    <Card title={t('importPage.file.columns')}>
      <Stack gap={12}>
        {groups
          .filter(({ fields }) => fields.length > 0)
          .map(({ title, tone, fields }) => (
            <div key={title}>
              <Text fz={13} fw={600} mb={6}>
                {title}
              </Text>
              <Group gap={6}>
                {fields.map(({ name, column }) => (
                  <Badge key={name} tone={tone} label={t(`sheetColumn.${column}`)} />
                ))}
              </Group>
            </div>
          ))}
        <Text fz={13} c="dimmed" mt={4}>
          {t(`importPage.kind.${kind}.matching`)}
        </Text>
        <Text fz={13} c="dimmed">
          {t(`importPage.kind.${kind}.hint`)}
        </Text>
      </Stack>
    </Card>
  );
}

interface Props {
  kind: ListKind;
  importState: ImportState;
  onKind?: (kind: string) => void;
}

export function ChooseFile({ kind, importState: { opening, open, uploaded }, onKind }: Props) {
  const kinds = useOfferedKinds(kind, onKind !== undefined);
  return (
    <>
      {onKind && (
        <Radio.Group aria-label={t('importPage.file.whatToImport')} value={kind} onChange={onKind}>
          <SimpleGrid cols={{ base: 1, xs: 2, md: kinds.length > 4 ? 3 : 4 }}>
            {kinds.map((each) => (
              <Radio.Card key={each} value={each} radius="lg" className={classes.kind} disabled={opening.isPending}>
                <Group gap={12} wrap="nowrap">
                  <IconDisc icon={ICONS[each]} tone={each === kind ? 'ink' : 'grey'} />
                  <div>
                    <Text fw={600}>{t(`importPage.kind.${each}.name`)}</Text>
                    <Text size="xs" c="dimmed">
                      {t(`importPage.kind.${each}.source`)}
                    </Text>
                  </div>
                  <Radio.Indicator ml="auto" visibleFrom="xl" />
                </Group>
              </Radio.Card>
            ))}
          </SimpleGrid>
        </Radio.Group>
      )}
      {opening.error && (
        <Banner tone="red">
          {t.parts(
            'importPage.file.unreadable',
            { name: <b key="name">{opening.variables.name}</b> },
            { reason: opening.error.message },
          )}
        </Banner>
      )}
      <Grid>
        <Grid.Col span={{ base: 12, md: 8 }} display="grid">
          {opening.isPending ? (
            <Center className={classes.drop} role="status" p={20}>
              <UploadProgress
                uploaded={uploaded}
                task={t('importPage.file.reading', { name: opening.variables.name })}
              />
            </Center>
          ) : (
            <DropArea kind={kind} onFile={open} />
          )}
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 4 }} display="grid">
          <ExpectedColumns kind={kind} />
        </Grid.Col>
      </Grid>
    </>
  );
}
