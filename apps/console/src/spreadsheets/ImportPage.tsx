import { LIST_KINDS, type PreviewedImport } from '@countersign/core';
import { z } from 'zod';
import { api } from '../api';
import { PageHeader } from '../ui/PageHeader';
import { t } from '../ui/messages';
import { useUrlParams } from '../ui/useUrlParams';
import { ChooseFile } from './ChooseFile';
import { Done } from './Done';
import { FormatMenu } from './FormatMenu';
import { MatchColumns } from './MatchColumns';
import { Preview } from './Preview';
import { ChosenFile, Steps } from './Steps';
import { useImport } from './useImport';

const Params = z.object({ kind: z.enum(LIST_KINDS).default('users') });

const LATER_STEPS = { columns: MatchColumns, preview: Preview, done: Done };

function summaryOf({ rows, preview }: PreviewedImport): string {
  const rowCount = rows.length + preview.rejected.length;
  const matched = t('importPage.file.columnsMatched', { count: Object.keys(preview.columns).length });
  return rowCount > 0 ? t('importPage.file.summary', { count: rowCount, matched }) : matched;
}

export function ImportPage() {
  const { params, set } = useUrlParams(Params);
  const { kind } = params;
  const importing = useImport(kind);
  const { step, checked, saving, open } = importing;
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
      <Steps current={step}>
        {checked && (
          <ChosenFile
            name={checked.file.name}
            summary={summaryOf(checked.result)}
            onReplace={step === 'done' || saving.isPending ? undefined : open}
          />
        )}
      </Steps>
      {checked && LaterStep ? (
        <LaterStep kind={kind} importing={importing} result={checked.result} />
      ) : (
        <ChooseFile kind={kind} importing={importing} onKind={(chosen) => set({ kind: chosen })} />
      )}
    </>
  );
}
