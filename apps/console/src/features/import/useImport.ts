import {
  formFieldsOf,
  MAX_FILE_BYTES,
  type ListKind,
  type PickedChoices,
  type PreviewedImport,
} from '@countersign/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { api, isUnanswered, refreshAll } from '../../services/api';
import { confirm } from '../../ui/confirm';
import { download } from '../../ui/download';
import { t } from '../../ui/messages';
import { toastFailure } from '../../ui/toast';

export const IMPORT_STEPS = ['file', 'columns', 'preview', 'done'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

export const ACCEPTED_FILES = '.xlsx,.csv,.tsv,.txt,.zip';

interface Upload {
  file: File;
  choices: PickedChoices;
}

interface PreviewedFile extends Upload {
  kind: ListKind;
  result: PreviewedImport;
  /** An attempt to import it got no answer, so it may have been saved. */
  maybeSaved?: true;
}

/** `stepDown` lets the file remove the importer's own Administrator role. An import sets it only once confirmed. */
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

const confirmLeaving = (maybeSaved = false) =>
  confirm({
    title: t('importPage.leave.title'),
    body: maybeSaved ? t('importPage.leave.maybeImported') : t('importPage.leave.notImported'),
    confirmLabel: t('importPage.leave.confirm'),
    cancelLabel: t('importPage.leave.cancel'),
    destructive: true,
  });

export function useImport(kind: ListKind) {
  const [reached, goTo] = useState<ImportStep>('file');
  const [lastPreviewed, setPreviewed] = useState<PreviewedFile>();
  // A link can change the kind at any step, and a file is never imported as another kind than it was previewed as.
  const previewed = lastPreviewed?.kind === kind ? lastPreviewed : undefined;
  const step: ImportStep = previewed ? reached : 'file';
  const [uploaded, setUploaded] = useState(0);
  const withProgress = { onProgress: setUploaded };
  const onMutate = () => setUploaded(0);

  async function loadPreview(upload: Upload) {
    const result = await api.spreadsheets.preview(kind, formOf(upload), withProgress);
    if (result.preview.headers.length + result.preview.choices.length === 0) throw new Error(sheetProblem(result));
    return { ...upload, kind, result };
  }

  const matching = useMutation({ mutationFn: loadPreview, onMutate, onError: toastFailure, gcTime: 0 });
  const saving = useMutation({
    async mutationFn(upload: PreviewedFile) {
      const { problems, created, updated, unchanged } = upload.result;
      const form = formOf(upload, stepDownNote(upload.result) !== undefined);
      const result = await api.spreadsheets.import(kind, form, { skipProblems: problems.length > 0 }, withProgress);
      // If the retry changes nothing, the unanswered attempt was saved, so show the preview's counts.
      const doneBefore = upload.maybeSaved && result.created + result.updated === 0;
      return doneBefore ? { ...result, created, updated, unchanged } : result;
    },
    onMutate,
    onError(failure, upload) {
      if (isUnanswered(failure)) setPreviewed({ ...upload, maybeSaved: true });
    },
    async onSuccess({ saved }, upload) {
      if (!saved) return setPreviewed(await loadPreview(upload));
      goTo('done');
      void refreshAll();
    },
    gcTime: 0,
  });
  const opening = useMutation({
    mutationFn: async (file: File) => loadPreview({ file: await copyOf(file), choices: {} }),
    onMutate,
    onSuccess(next) {
      setPreviewed(next);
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
    () => confirmLeaving(saving.isPending || previewed?.maybeSaved),
    ({ pathname, search }) => pathname + search,
  );

  function show(next: PreviewedFile) {
    setPreviewed(next);
    if (sheetProblem(next.result)) goTo('columns');
  }

  function startOver() {
    for (const mutation of [opening, matching, saving]) mutation.reset();
    setPreviewed(undefined);
    goTo('file');
  }

  return {
    step,
    goTo,
    startOver,
    previewed,
    uploaded,
    opening,
    matching,
    saving,
    open: (file: File) => {
      startOver();
      opening.mutate(file);
    },
    picked: (matching.isPending ? matching.variables : previewed)?.choices ?? {},
    // Only the latest call's `onSuccess` runs, so a slow answer cannot replace a newer one.
    pick: (choices: PickedChoices) =>
      previewed && matching.mutate({ file: previewed.file, choices }, { onSuccess: show }),
    save: () => previewed && saving.mutate(previewed),
    problemRows: { download: () => previewed && downloading.mutate(previewed), busy: downloading.isPending },
  };
}

export type ImportState = ReturnType<typeof useImport>;

export interface ImportStepProps {
  kind: ListKind;
  importState: ImportState;
  result: PreviewedImport;
}
