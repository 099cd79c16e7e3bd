import { RATE_JUMP_PERCENT, type PreviewedImport } from '@countersign/core';
import { Button, Text } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { useMemo } from 'react';
import { isSessionEnd, isUnanswered } from '../../services/api';
import { ActionBar } from '../../ui/ActionBar';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { StuckRequestsPreview } from '../users/StuckRequestsPreview';
import { PreviewTable } from './PreviewTable';
import { ReadingNotes } from './ReadingNotes';
import { ResultCounts } from './ResultCounts';
import { UploadProgress } from './UploadProgress';
import { rateJumps, type PreviewRow } from './preview-columns';
import { isDatedToday, rowsToSave } from './rows-to-save';
import { stepDownNote, type ImportStepProps } from './useImport';

/** Problems come first, then updates, new rows and unchanged ones. */
function rowsOf({ rows, preview }: PreviewedImport): PreviewRow[] {
  const read = preview.outcomes.map((outcome, key) => ({ key, values: rows[key] ?? {}, ...outcome }));
  return [
    ...preview.rejected.map((row, index) => ({ key: read.length + index, outcome: 'rejected' as const, ...row })),
    ...['updated', 'created', 'unchanged'].flatMap((wanted) => read.filter(({ outcome }) => outcome === wanted)),
  ];
}

/** An import asks for the same confirmations as editing these records by hand. */
function confirmationFor({ preview: { stranded } }: PreviewedImport, rows: PreviewRow[]) {
  if (stranded?.total)
    return {
      title: t('importPage.confirm.stuckTitle'),
      body: <StuckRequestsPreview {...stranded} />,
      destructive: true,
    };
  const jumps = rows.flatMap((row) => (row.outcome === 'updated' && rateJumps(row) ? String(row.values.currency) : []));
  if (jumps.length === 0) return undefined;
  return {
    title: t('importPage.confirm.ratesTitle', { count: jumps.length, percent: RATE_JUMP_PERCENT }),
    body: t('importPage.confirm.ratesBody', { currencies: jumps }),
  };
}

async function confirmStepDown(result: PreviewedImport): Promise<boolean> {
  const note = stepDownNote(result);
  if (!note) return true;
  return confirm({
    title: t('importPage.confirm.stepDownTitle'),
    body: t('importPage.confirm.stepDownBody', { note: note.message }),
    confirmLabel: t('importPage.confirm.stepDown'),
    destructive: true,
  });
}

function Readiness({ ready, rejected }: Record<'ready' | 'rejected', number>) {
  const later = t('importPage.preview.fixLater', { count: rejected });
  const instead = rejected > 0 ? t('importPage.preview.fixFirst') : t('importPage.preview.allUpToDate');
  return (
    <>
      <Text span fw={600} c="var(--cs-text)">
        {ready > 0 ? t('importPage.preview.ready', { count: ready }) : t('importPage.preview.nothing')}
      </Text>{' '}
      {ready === 0 ? instead : rejected > 0 && later}
    </>
  );
}

function describeFailure(failure: Error): string {
  if (isSessionEnd(failure)) return t('importPage.preview.sessionEnded');
  if (!isUnanswered(failure)) return failure.message;
  return t('importPage.preview.noAnswer', { reason: failure.message });
}

export function Preview({ kind, importState, result }: ImportStepProps) {
  const { matching, saving, save, uploaded, goTo, problemRows } = importState;
  const rows = useMemo(() => rowsOf(result), [result]);
  const ready = rowsToSave(kind, result);
  const rejected = result.preview.rejected.length;
  const failure =
    (saving.error && describeFailure(saving.error)) ?? (saving.data && t('importPage.preview.changedMeanwhile'));

  async function confirmAndSave() {
    if (!(await confirmStepDown(result))) return;
    const question = confirmationFor(result, rows);
    if (!question || (await confirm({ ...question, confirmLabel: t('importPage.confirm.anyway') }))) save();
  }

  const idle = failure ? (
    <Banner tone="red">{t('importPage.sentence', { text: failure })}</Banner>
  ) : (
    <Readiness ready={ready} rejected={rejected} />
  );
  return (
    <>
      <ReadingNotes importState={importState} result={result} />
      <ResultCounts
        counts={{ ...result, rejected }}
        notes={{
          created: t('importPage.preview.willAdd'),
          updated: t('importPage.preview.willChange'),
          unchanged: isDatedToday(kind, result) ? t('importPage.preview.willDate') : t('importPage.upToDate'),
          rejected: t('importPage.preview.willSkip'),
        }}
      />
      {kind === 'bank-accounts' && ready > 0 && <Banner>{t('importPage.preview.mailsSuppliers')}</Banner>}
      <PreviewTable kind={kind} outline={result.preview} rows={rows} />
      <ActionBar
        status={
          saving.isPending ? (
            <UploadProgress uploaded={uploaded} task={t('importPage.preview.importing', { count: ready })} />
          ) : (
            idle
          )
        }
      >
        <Button variant="default" disabled={saving.isPending} onClick={() => goTo('columns')}>
          {t('importPage.back')}
        </Button>
        {rejected > 0 && (
          <Button
            variant="outline"
            loading={problemRows.busy}
            disabled={saving.isPending}
            onClick={problemRows.download}
          >
            {t('importPage.downloadProblems')}
          </Button>
        )}
        <Button
          leftSection={<Icon path={mdiCheck} />}
          disabled={ready === 0 || matching.isPending}
          loading={saving.isPending}
          onClick={() => void confirmAndSave()}
        >
          {ready > 0 ? t('importPage.preview.importRows', { count: ready }) : t('importPage.preview.import')}
        </Button>
      </ActionBar>
    </>
  );
}
