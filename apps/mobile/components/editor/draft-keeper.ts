import type { LineInput, RequestInput } from '@countersign/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CheckedForm } from '@/components/form/checked-form';
import { useWriteDraft, type Draft, type DraftValues } from '@/queries/drafts';

const PAUSE_MS = 300;

export type RequestFormState = CheckedForm<HeaderValues, RequestInput>;

/** The lines are held beside the form, so that a keystroke costs the same however many there are. */
export type HeaderValues = Omit<DraftValues, 'lines'> & { lines?: undefined };

interface Typing extends Pick<Draft, 'id' | 'basedOn' | 'files'> {
  original: DraftValues;
  form: RequestFormState;
  lines: LineInput[];
}

/** Saves the draft whenever typing pauses, and when the editor closes. An untouched form leaves no draft. */
export function useDraftKeeper({ id, basedOn, original, form: { getValues, subscribe }, lines, files }: Typing) {
  const writeDraft = useWriteDraft();
  const [outcome, setOutcome] = useState<'none' | 'stored' | 'failed'>('none');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [untouched] = useState(JSON.stringify(original));
  const discarded = useRef(false);
  const lastSaved = useRef({ lines, files });

  async function save({ evenUntouched }: { evenUntouched: boolean }) {
    clearTimeout(timer.current);
    timer.current = undefined;
    lastSaved.current = { lines, files };
    const values = { ...getValues(), lines };
    const touched = files.length > 0 || JSON.stringify(values) !== untouched;
    const draft = !discarded.current && (touched || evenUntouched) ? { basedOn, values, files } : null;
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
    const stop = subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timer.current);
        timer.current = setTimeout(() => saveChanges(), PAUSE_MS);
      },
    });
    return () => {
      stop();
      if (timer.current) saveChanges();
    };
  }, [subscribe]);

  return {
    stored: outcome === 'stored',
    failed: outcome === 'failed',
    saveNow: () => save({ evenUntouched: true }),
    discard: () => {
      discarded.current = true;
      void save({ evenUntouched: false });
    },
  };
}
