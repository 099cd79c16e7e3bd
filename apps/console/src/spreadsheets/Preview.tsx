import { RATE_JUMP_PERCENT, type PreviewedImport } from '@countersign/core';
import { Button, Text } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { useMemo } from 'react';
import { isSessionEnd, isUnanswered } from '../api';
import { ActionBar } from '../ui/ActionBar';
import { Banner } from '../ui/Banner';
import { confirm } from '../ui/confirm';
import { formatCount } from '../ui/format';
import { Icon } from '../ui/Icon';
import { Stranded } from '../users/Stranded';
import { Figures } from './Figures';
import { rateJumps, type PreviewRow } from './preview-columns';
import { PreviewTable } from './PreviewTable';
import { ReadingNotes } from './ReadingNotes';
import { isDatedToday, rowsToSave } from './rows-to-save';
import { stepDownNote, type StepProps } from './useImport';
import { Working } from './Working';

/** What needs a look comes first. */
function rowsOf({ rows, preview }: PreviewedImport): PreviewRow[] {
  const read = preview.outcomes.map((outcome, key) => ({ key, values: rows[key] ?? {}, ...outcome }));
  return [
    ...preview.rejected.map((row, index) => ({ key: read.length + index, outcome: 'rejected' as const, ...row })),
    ...['updated', 'created', 'unchanged'].flatMap((wanted) => read.filter(({ outcome }) => outcome === wanted)),
  ];
}

/** What an edit of the same records would ask first. */
function questionOn({ preview: { stranded } }: PreviewedImport, rows: PreviewRow[]) {
  if (stranded?.total)
    return { title: 'Change what these people may do?', body: <Stranded {...stranded} />, destructive: true };
  const jumps = rows.flatMap((row) => (row.outcome === 'updated' && rateJumps(row) ? String(row.values.currency) : []));
  if (jumps.length === 0) return undefined;
  return {
    title: `${formatCount(jumps.length, 'rate moves', 'rates move')} by over ${RATE_JUMP_PERCENT}%`,
    body: `Check ${jumps.join(', ')}. Approval limits are compared at these rates as soon as they are saved.`,
  };
}

async function confirmStepDown(result: PreviewedImport): Promise<boolean> {
  const note = stepDownNote(result);
  if (!note) return true;
  return confirm({
    title: 'Give up your Administrator role?',
    body: `${note.message}. Only another administrator can give it back.`,
    confirmLabel: 'Import and step down',
    destructive: true,
  });
}

function Readiness({ ready, rejected }: Record<'ready' | 'rejected', number>) {
  const later =
    rejected === 1
      ? 'Fix the problem row and import it later.'
      : `Fix the ${formatCount(rejected, 'problem row')} and import them later.`;
  const instead = rejected > 0 ? 'Fix the problems, then replace the file.' : 'Everything in this file is up to date.';
  return (
    <>
      <Text span fw={600} c="var(--cs-text)">
        {ready > 0 ? `${formatCount(ready, 'row is', 'rows are')} ready.` : 'Nothing to import.'}
      </Text>{' '}
      {ready === 0 ? instead : rejected > 0 && later}
    </>
  );
}

function describeFailure(failure: Error): string {
  if (isSessionEnd(failure)) return 'Your session had ended, so nothing is imported yet';
  if (!isUnanswered(failure)) return failure.message;
  return `${failure.message}. It is not known whether the rows were imported. Try again: nothing is saved twice`;
}

export function Preview({ kind, importing, result }: StepProps) {
  const { matching, saving, save, uploaded, goTo, problemRows } = importing;
  const rows = useMemo(() => rowsOf(result), [result]);
  const ready = rowsToSave(kind, result);
  const rejected = result.preview.rejected.length;
  const failure =
    (saving.error && describeFailure(saving.error)) ??
    (saving.data && 'Nothing was saved, because the records changed meanwhile. Check the rows again');

  async function confirmAndSave() {
    if (!(await confirmStepDown(result))) return;
    const question = questionOn(result, rows);
    if (!question || (await confirm({ ...question, confirmLabel: 'Import anyway' }))) save();
  }

  const idle = failure ? <Banner tone="red">{failure}.</Banner> : <Readiness ready={ready} rejected={rejected} />;
  return (
    <>
      <ReadingNotes importing={importing} result={result} />
      <Figures
        counts={{ ...result, rejected }}
        notes={{
          created: 'Will be added',
          updated: 'Will be changed',
          unchanged: isDatedToday(kind, result) ? 'Will be dated today' : 'Already up to date',
          rejected: 'Will be skipped',
        }}
      />
      <PreviewTable kind={kind} outline={result.preview} rows={rows} />
      <ActionBar
        status={
          saving.isPending ? <Working uploaded={uploaded} task={`Importing ${formatCount(ready, 'row')}…`} /> : idle
        }
      >
        <Button variant="default" disabled={saving.isPending} onClick={() => goTo('columns')}>
          Back
        </Button>
        {rejected > 0 && (
          <Button
            variant="outline"
            loading={problemRows.busy}
            disabled={saving.isPending}
            onClick={problemRows.download}
          >
            Download problem rows
          </Button>
        )}
        <Button
          leftSection={<Icon path={mdiCheck} />}
          disabled={ready === 0 || matching.isPending}
          loading={saving.isPending}
          onClick={() => void confirmAndSave()}
        >
          Import {ready > 0 && formatCount(ready, 'row')}
        </Button>
      </ActionBar>
    </>
  );
}
