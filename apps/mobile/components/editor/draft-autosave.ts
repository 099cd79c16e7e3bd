import type { LineInput, RequestDetail, RequestInput } from '@countersign/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ValidatedForm } from '@/components/form/validated-form';
import { useWriteDraft, type Draft, type DraftValues, type OpenLine } from '@/queries/drafts';

const PAUSE_MS = 300;

export type RequestFormState = ValidatedForm<HeaderValues, RequestInput>;

/** The lines are held beside the form, so that a keystroke costs the same however many there are. */
export type HeaderValues = Omit<DraftValues, 'lines'> & { lines?: undefined };

interface AutosaveOptions extends Pick<Draft, 'id' | 'files'> {
  returned?: RequestDetail;
  original: DraftValues;
  /** The stored draft, as it was when the editor opened. */
  draft?: Draft | null;
  form: RequestFormState;
  lines: LineInput[];
}

/** Saves the draft whenever typing pauses, and when the editor closes. An untouched form leaves no draft. */
export function useDraftAutosave({ id, returned, original, draft: found, form, lines, files }: AutosaveOptions) {
  const { getValues, subscribe } = form;
  const writeDraft = useWriteDraft();
  const [outcome, setOutcome] = useState<'none' | 'stored' | 'failed'>(found ? 'stored' : 'none');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const openLine = useRef(found?.openLine);
  const saveAfterPause = useRef<() => void>(undefined);
  const discarded = useRef(false);
  const lastSaved = useRef({ lines, files });
  const movedOn = returned !== undefined && returned.status !== 'draft';

  async function save({ evenUntouched }: { evenUntouched: boolean }) {
    clearTimeout(timer.current);
    timer.current = undefined;
    lastSaved.current = { lines, files };
    const values = { ...getValues(), lines };
    const touched =
      files.length > 0 || openLine.current !== undefined || JSON.stringify(values) !== JSON.stringify(original);
    const wanted = !discarded.current && !movedOn && (touched || evenUntouched);
    const draft = wanted ? { basedOn: returned?.version, values, files, openLine: openLine.current } : null;
    try {
      await writeDraft(id, draft);
      setOutcome(draft ? 'stored' : 'none');
      return true;
    } catch {
      setOutcome('failed');
      return false;
    }
  }

  const saveChanges = useEffectEvent(() => void save({ evenUntouched: false }));

  useEffect(() => {
    if (lines !== lastSaved.current.lines || files !== lastSaved.current.files) saveChanges();
  }, [lines, files]);

  useEffect(() => {
    saveAfterPause.current = () => {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => saveChanges(), PAUSE_MS);
    };
    const stop = subscribe({ formState: { values: true }, callback: saveAfterPause.current });
    return () => {
      stop();
      if (timer.current) saveChanges();
    };
  }, [subscribe]);

  return {
    /** The request is no longer with its requester, so there is nothing to keep changes for. */
    movedOn,
    stored: outcome === 'stored' && !movedOn,
    failed: outcome === 'failed',
    saveNow: () => save({ evenUntouched: true }),
    keepOpenLine: (line: OpenLine | undefined) => {
      if (line === openLine.current) return;
      openLine.current = line;
      saveAfterPause.current?.();
    },
    discard: () => {
      discarded.current = true;
      void save({ evenUntouched: false });
    },
  };
}
