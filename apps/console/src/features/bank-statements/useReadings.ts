import type { BankStatementResult } from '@countersign/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { api, isSessionEnd, isUnanswered, queryClient, refreshAll } from '../../services/api';
import { t } from '../../ui/messages';

/** What the files that were last dropped have given. */
export interface Readings {
  results: BankStatementResult[];
  problems: string[];
  /** The files that are still to be read, starting with the one under way. */
  waiting: File[];
  /** The suggestions that have been accepted since, by their tokens. */
  accepted: string[];
}

const KEY = ['statement readings'];
const NONE: Readings = { results: [], problems: [], waiting: [], accepted: [] };

const current = () => queryClient.getQueryData<Readings>(KEY);

/** Signing out empties the cache, and then a late answer must not fill it again. */
function update(change: (readings: Readings) => Partial<Readings>): void {
  queryClient.setQueryData<Readings>(KEY, (readings) => readings && { ...readings, ...change(readings) });
}

async function readWaiting(): Promise<void> {
  for (let file = current()?.waiting[0]; file; file = current()?.waiting[0]) {
    const { name } = file;
    const form = new FormData();
    form.append('file', file);
    try {
      const result = await api.bankStatements.read(form);
      update(({ results }) => ({ results: [...results, result] }));
    } catch (failure) {
      const problem = isUnanswered(failure)
        ? t('statementsPage.unanswered', { name })
        : t('statementsPage.failed', { name, problem: failure instanceof Error ? failure.message : '' });
      if (!isSessionEnd(failure)) update(({ problems }) => ({ problems: [...problems, problem] }));
    }
    update(({ waiting }) => ({ waiting: waiting.slice(1) }));
  }
  await refreshAll();
}

export function uploadStatements(files: File[]): void {
  if (current()?.waiting.length) update(({ waiting }) => ({ waiting: [...waiting, ...files] }));
  else if (files.length > 0) {
    // Banks name their files by day and number.
    const waiting = files.toSorted((one, other) => one.name.localeCompare(other.name, undefined, { numeric: true }));
    queryClient.setQueryData(KEY, { ...NONE, waiting });
    void readWaiting();
  }
}

export const noteAccepted = (tokens: string[]) => update(({ accepted }) => ({ accepted: [...accepted, ...tokens] }));

/** The server keeps no statement. So this stays in memory for a while, in case finance opens a file and comes back. */
export function useReadings(): Readings {
  return (
    useQuery<Readings>({ queryKey: KEY, queryFn: skipToken, gcTime: 30 * 60_000, structuralSharing: false }).data ??
    NONE
  );
}
