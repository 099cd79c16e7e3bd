import { LIST_KINDS, type PreviewedImport } from '@countersign/core';
import { z } from 'zod';
import { api } from '../api';
import { formatCount } from '../ui/format';
import { PageHeader } from '../ui/PageHeader';
import { useUrlParams } from '../ui/useUrlParams';
import { ChooseFile } from './ChooseFile';
import { Done } from './Done';
import { FormatMenu } from './FormatMenu';
import { MatchColumns } from './MatchColumns';
import { Preview } from './Preview';
import { ChosenFile, Steps } from './Steps';
import { useImport } from './useImport';
import { KINDS } from './wording';

const Params = z.object({ kind: z.enum(LIST_KINDS).default('users') });

const LATER_STEPS = { columns: MatchColumns, preview: Preview, done: Done };

function factsOf({ rows, preview }: PreviewedImport): string {
  const rowCount = rows.length + preview.rejected.length;
  const matched = `${formatCount(Object.keys(preview.columns).length, 'column')} matched`;
  return rowCount > 0 ? `${formatCount(rowCount, 'row')} · ${matched}` : matched;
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
        title={`Import ${KINDS[kind].name.toLowerCase()}`}
        subtitle={step === 'done' ? 'Every change is in the audit log.' : 'Nothing is saved until you confirm.'}
      >
        <FormatMenu label="Download template" urlOf={(format) => api.spreadsheets.templateEndpoint(kind, format).url} />
      </PageHeader>
      <Steps current={step}>
        {checked && (
          <ChosenFile
            name={checked.file.name}
            facts={factsOf(checked.result)}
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
