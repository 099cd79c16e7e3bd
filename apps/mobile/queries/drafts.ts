import {
  LineInput,
  type Instant,
  type Me,
  type NumberedRequest,
  type RequestDetail,
  type RequestInput,
} from '@countersign/core';
import { matchQuery, useQuery, useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '@/context/account';
import { draftFiles } from '@/device/draft-files';
import { store } from '@/device/store';
import type { LocalFile } from '@/device/types';
import { NOT_PERSISTED } from './offline-cache';
import { requestKeys } from './requests';

export interface DraftValues extends Omit<RequestInput, 'fileIds' | 'noticeDays'> {
  categoryId: string;
  suggestedSupplierId: string;
  /** Kept so that the draft can show it offline. */
  suggestedSupplierName: string;
  renewsOn: string;
  noticeDays: string;
  /** The request that this one will renew. */
  renewalOf?: NumberedRequest;
}

/** Also fills in the drafts of an earlier release, which lack these fields. */
export const NOTHING_CHOSEN = {
  categoryId: '',
  suggestedSupplierId: '',
  suggestedSupplierName: '',
  renewsOn: '',
  noticeDays: '',
};

/** A line whose sheet is still open, exactly as typed. An index past the last line means a new line. */
export interface OpenLine {
  index: number;
  typed: LineInput;
}

/** A request as far as it has been typed. It lives on the device, for its author alone. */
export interface Draft {
  id: string;
  /** On changes to a returned request, whose id the draft shares: the version that they started from. */
  basedOn?: number;
  values: DraftValues;
  openLine?: OpenLine;
  files: LocalFile[];
  savedAt: Instant;
}

const LIST_KEY = ['drafts', 'list'];

const prefixFor = ({ id }: Me) => `draft/${id}/`;
const keysUnder = async (prefix: string) => (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

async function read(key: string): Promise<Draft | null> {
  return JSON.parse((await store.getItem(key)) ?? 'null') as Draft | null;
}

/** Copying a file takes a while, so reads and writes queue up to stay in order. */
let lastQueued: Promise<unknown> = Promise.resolve();

function enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = lastQueued.then(work, work);
  lastQueued = turn;
  return turn;
}

async function write(key: string, draft: Draft | null): Promise<void> {
  const [before, after] = [(await read(key))?.files ?? [], draft?.files ?? []];
  const missingFrom = (files: LocalFile[]) => (file: LocalFile) => !files.some(({ id }) => id === file.id);
  await Promise.all(after.filter(missingFrom(before)).map(draftFiles.keep));
  await (draft ? store.setItem(key, JSON.stringify(draft)) : store.removeItem(key));
  await Promise.all(before.filter(missingFrom(after)).map(draftFiles.drop));
}

/** The drafts of new requests, newest first. */
export function useDrafts(): Draft[] {
  const prefix = prefixFor(useUser());
  async function readAll() {
    const keys = await keysUnder(prefix);
    const drafts = (await Promise.all(keys.map(read))).filter((draft) => draft !== null);
    return drafts.filter(({ basedOn }) => basedOn === undefined).sort((a, b) => b.savedAt - a.savedAt);
  }
  return useQuery({ queryKey: LIST_KEY, queryFn: () => enqueue(readAll), ...NOT_PERSISTED }).data ?? [];
}

/** The draft as an editor finds it on opening, or null. */
export function useStoredDraft(id: string) {
  const key = prefixFor(useUser()) + id;
  async function open() {
    const draft = await read(key);
    if (!draft) return null;
    const files = await Promise.all(draft.files.map(draftFiles.reopen));
    return { ...draft, values: { ...NOTHING_CHOSEN, ...draft.values }, files };
  }
  return useQuery({
    queryKey: ['drafts', 'opened', id],
    queryFn: () => enqueue(open),
    staleTime: 'static',
    ...NOT_PERSISTED,
  });
}

/** Saves a draft, or with null deletes it and its files. */
export function useWriteDraft() {
  const prefix = prefixFor(useUser());
  const queryClient = useQueryClient();
  return async (id: string, draft: Omit<Draft, 'id' | 'savedAt'> | null) => {
    await enqueue(() => write(prefix + id, draft && { ...draft, id, savedAt: Date.now() }));
    await queryClient.invalidateQueries({ queryKey: LIST_KEY });
  };
}

/**
 * Deletes the changes to a returned request as soon as the app learns that it has moved on. The editor cannot do so
 * when the reply to Submit was lost, or when the request was submitted or cancelled elsewhere.
 */
export function useRemoveOutdatedDrafts(): void {
  const prefix = prefixFor(useUser());
  const queryClient = useQueryClient();
  useEffect(() => {
    async function removeIfOutdated({ id, version }: RequestDetail) {
      const { basedOn = version } = (await read(prefix + id)) ?? {};
      if (basedOn < version) await write(prefix + id, null);
    }
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const query = event.query as Query;
      if (!matchQuery({ queryKey: requestKeys.details }, query)) return;
      const request = query.state.data as RequestDetail;
      // If this fails, it is tried again when the request is next loaded.
      if (request.status !== 'draft') enqueue(() => removeIfOutdated(request)).catch(() => undefined);
    });
  }, [prefix, queryClient]);
}

/** Also counts unsent changes to returned requests. */
export function useDraftCount() {
  const prefix = prefixFor(useUser());
  const count = async () => (await keysUnder(prefix)).length;
  return useQuery({ queryKey: [...LIST_KEY, 'count'], queryFn: () => enqueue(count), ...NOT_PERSISTED });
}

/** Deletes all of this person's drafts and their files. */
export function useRemoveDrafts() {
  const prefix = prefixFor(useUser());
  return () => enqueue(async () => Promise.all((await keysUnder(prefix)).map((key) => write(key, null))));
}

export function draftValuesOf(request: RequestDetail): DraftValues {
  const { title, neededBy, costCentre, currency, justification } = request;
  const supplier = request.suggestedSupplier?.active ? request.suggestedSupplier : undefined;
  return {
    categoryId: request.categoryId ?? '',
    suggestedSupplierId: supplier?.id ?? '',
    suggestedSupplierName: supplier?.name ?? '',
    renewsOn: request.renewsOn ?? '',
    noticeDays: String(request.noticeDays ?? ''),
    title,
    neededBy,
    costCentre,
    currency,
    justification,
    lines: request.lines.map((line) => LineInput.parse(line)),
  };
}
