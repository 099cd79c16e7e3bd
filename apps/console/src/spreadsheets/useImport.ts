import {
  formFieldsOf,
  MAX_FILE_BYTES,
  type ListKind,
  type PickedChoices,
  type PreviewedImport,
} from '@countersign/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, isUnanswered, refreshAll } from '../api';
import { confirm } from '../ui/confirm';
import { t } from '../ui/messages';
import { toastFailure } from '../ui/toast';
import { useLeaveGuard } from '../ui/useLeaveGuard';
import { download } from './download';

export const STEPS = ['file', 'columns', 'preview', 'done'] as const;
export type Step = (typeof STEPS)[number];

export const ACCEPTED_FILES = '.xlsx,.csv,.tsv,.txt,.zip';

interface Upload {
  file: File;
  choices: PickedChoices;
}

interface Checked extends Upload {
  kind: ListKind;
  result: PreviewedImport;
  /** A try to import it got no answer, so it may have been saved. */
  inDoubt?: true;
}

/** A preview shows what stepping down would do. An import may do it only after the person was asked. */
function formOf({ file, choices }: Upload, stepDown = true): FormData {
  const form = new FormData();
  for (const [name, text] of formFieldsOf({ ...choices, stepDown })) form.append(name, text);
  form.append('file', file);
  return form;
}

/** What is imported must be what was previewed, even if the file on disk changes meanwhile. */
async function copyOf(file: File): Promise<File> {
  if (file.size > MAX_FILE_BYTES) throw new Error(t('refusal.file_too_large'));
  return new File([await file.arrayBuffer()], file.name);
}

function downloadBytes(name: string, bytes: ArrayBuffer): void {
  const href = URL.createObjectURL(new Blob([bytes]));
  download(href, name);
  URL.revokeObjectURL(href);
}

/** A problem with the file as a whole, which leaves no rows to show. */
export const sheetProblem = ({ problems, preview }: PreviewedImport) =>
  preview.rejected.length === 0 ? problems[0]?.message : undefined;

export const stepDownNote = ({ notes }: PreviewedImport) => notes.find(({ code }) => code === 'step_down');

export const ignoredHeaders = ({ preview: { headers, columns } }: PreviewedImport) =>
  headers.filter((header) => !Object.values(columns).includes(header));

const confirmLeaving = (inDoubt = false) =>
  confirm({
    title: t('importPage.leave.title'),
    body: inDoubt ? t('importPage.leave.maybeImported') : t('importPage.leave.notImported'),
    confirmLabel: t('importPage.leave.confirm'),
    cancelLabel: t('importPage.leave.cancel'),
    destructive: true,
  });

export function useImport(kind: ListKind) {
  const [reached, goTo] = useState<Step>('file');
  const [lastChecked, setChecked] = useState<Checked>();
  // A link can change the kind at any step, and a file is never imported as another kind than it was previewed as.
  const checked = lastChecked?.kind === kind ? lastChecked : undefined;
  const step: Step = checked ? reached : 'file';
  const [uploaded, setUploaded] = useState(0);
  const watching = { onProgress: setUploaded };
  const onMutate = () => setUploaded(0);

  async function check(upload: Upload) {
    const result = await api.spreadsheets.preview(kind, formOf(upload), watching);
    if (result.preview.headers.length + result.preview.choices.length === 0) throw new Error(sheetProblem(result));
    return { ...upload, kind, result };
  }

  const matching = useMutation({ mutationFn: check, onMutate, onError: toastFailure, gcTime: 0 });
  const saving = useMutation({
    async mutationFn(seen: Checked) {
      const { problems, created, updated, unchanged } = seen.result;
      const form = formOf(seen, stepDownNote(seen.result) !== undefined);
      const result = await api.spreadsheets.import(kind, form, { skipProblems: problems.length > 0 }, watching);
      // If the retry changes nothing, the unanswered attempt was saved, so show the preview's counts.
      const doneBefore = seen.inDoubt && result.created + result.updated === 0;
      return doneBefore ? { ...result, created, updated, unchanged } : result;
    },
    onMutate,
    onError(failure, seen) {
      if (isUnanswered(failure)) setChecked({ ...seen, inDoubt: true });
    },
    async onSuccess({ saved }, seen) {
      if (!saved) return setChecked(await check(seen));
      goTo('done');
      void refreshAll();
    },
    gcTime: 0,
  });
  const opening = useMutation({
    mutationFn: async (file: File) => check({ file: await copyOf(file), choices: {} }),
    onMutate,
    onSuccess(next) {
      setChecked(next);
      goTo(sheetProblem(next.result) || ignoredHeaders(next.result).length > 0 ? 'columns' : 'preview');
    },
    gcTime: 0,
  });
  const downloading = useMutation({
    mutationFn: (upload: Upload) => api.spreadsheets.problemRows(kind, 'xlsx', formOf(upload)),
    onSuccess: (bytes) => downloadBytes(`${kind}-problems.xlsx`, bytes),
    onError: toastFailure,
  });
  useLeaveGuard(
    step === 'columns' || step === 'preview',
    () => confirmLeaving(saving.isPending || checked?.inDoubt),
    ({ pathname, search }) => pathname + search,
  );

  function show(next: Checked) {
    setChecked(next);
    if (sheetProblem(next.result)) goTo('columns');
  }

  function startOver() {
    for (const mutation of [opening, matching, saving]) mutation.reset();
    setChecked(undefined);
    goTo('file');
  }

  return {
    step,
    goTo,
    startOver,
    checked,
    uploaded,
    opening,
    matching,
    saving,
    open: (file: File) => {
      startOver();
      opening.mutate(file);
    },
    picked: (matching.isPending ? matching.variables : checked)?.choices ?? {},
    // Only the latest call's `onSuccess` runs, so a slow answer cannot replace a newer one.
    pick: (choices: PickedChoices) => checked && matching.mutate({ file: checked.file, choices }, { onSuccess: show }),
    save: () => checked && saving.mutate(checked),
    problemRows: { download: () => checked && downloading.mutate(checked), busy: downloading.isPending },
  };
}

export type Importing = ReturnType<typeof useImport>;

export interface StepProps {
  kind: ListKind;
  importing: Importing;
  result: PreviewedImport;
}
