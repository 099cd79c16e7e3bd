import { CODING_KINDS, LIST_KINDS, type ListKind, type PreviewedImport } from '@countersign/core';
import { z } from 'zod';
import { api } from '../../services/api';
import { FormatMenu } from '../../ui/FormatMenu';
import { PageHeader } from '../../ui/PageHeader';
import { t } from '../../ui/messages';
import { useUrlParams } from '../../ui/useUrlParams';
import { ChooseFile } from './ChooseFile';
import { ImportDone } from './ImportDone';
import { ChosenFile, ImportStepper } from './ImportStepper';
import { MatchColumns } from './MatchColumns';
import { Preview } from './Preview';
import { useImport } from './useImport';

const Params = z.object({ kind: z.enum(LIST_KINDS).default('users') });
const CodingParams = z.object({ kind: z.enum(CODING_KINDS).default('ledger-accounts') });

const LATER_STEPS = { columns: MatchColumns, preview: Preview, done: ImportDone };

function summaryOf({ rows, preview }: PreviewedImport): string {
  const rowCount = rows.length + preview.rejected.length;
  const matched = t('importPage.file.columnsMatched', { count: Object.keys(preview.columns).length });
  return rowCount > 0 ? t('importPage.file.summary', { count: rowCount, matched }) : matched;
}

/** Without `onKind`, no other kind is offered. */
function ImportSteps({ kind, onKind }: { kind: ListKind; onKind?: (kind: string) => void }) {
  const importState = useImport(kind);
  const { step, previewed, saving, open } = importState;
  const LaterStep = step !== 'file' && LATER_STEPS[step];

  return (
    <>
      <PageHeader
        title={t(`importPage.kind.${kind}.title`)}
        subtitle={step === 'done' ? t('importPage.done.subtitle') : t('importPage.subtitle')}
      >
        <FormatMenu
          label={t('importPage.downloadTemplate')}
          urlOf={(format) => api.spreadsheets.templateEndpoint(kind, format).url}
        />
      </PageHeader>
      <ImportStepper current={step}>
        {previewed && (
          <ChosenFile
            name={previewed.file.name}
            summary={summaryOf(previewed.result)}
            onReplace={step === 'done' || saving.isPending ? undefined : open}
          />
        )}
      </ImportStepper>
      {previewed && LaterStep ? (
        <LaterStep kind={kind} importState={importState} result={previewed.result} />
      ) : (
        <ChooseFile kind={kind} importState={importState} onKind={onKind} />
      )}
    </>
  );
}

export function ImportPage() {
  const { params, set } = useUrlParams(Params);
  return <ImportSteps kind={params.kind} onKind={(kind) => set({ kind })} />;
}

/** A page of its own, since finance may import these. */
export const ImportAccountsPage = () => <ImportSteps kind="bank-accounts" />;

/** The same goes for the lists under Ledger. */
export const CodingImportPage = () => <ImportSteps kind={useUrlParams(CodingParams).params.kind} />;
