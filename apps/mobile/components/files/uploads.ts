import {
  checkRequestFileCount,
  checkUpload,
  type CheckResult,
  type FileItem,
  type RequestDetail,
} from '@countersign/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrashRecovery } from '@/components/form/crash-recovery';
import type { LocalFile } from '@/device/types';
import { showMessage } from '@/i18n';
import { labelled } from '@/i18n/format';
import { messageOf } from '@/queries/failures';
import { useFileCalls } from '@/queries/files';

export interface Upload {
  file: LocalFile;
  /** From 0 to 1 while it is being sent. */
  progress?: number;
  failure?: unknown;
  /** The file's id on the server, once it has arrived. */
  savedAs?: string;
}

export type Uploads = ReturnType<typeof useUploads>;

interface UploadsOptions {
  /** The request that the files are for, whose own files count towards the limit. */
  request?: Pick<RequestDetail, 'id' | 'files'>;
  start?: LocalFile[];
  /** Sends each file as it is picked. Otherwise files stay on the device until their form is sent. */
  atOnce?: boolean;
  /** Says whether a file may join those picked so far. */
  check?: (file: LocalFile, picked: LocalFile[]) => CheckResult;
}

/** Files on their way from this device to the server. */
export function useUploads({ request, start = [], atOnce, check = checkUpload }: UploadsOptions) {
  const { t } = useTranslation();
  const calls = useFileCalls();
  const { recovered, keep } = useCrashRecovery<LocalFile[]>(atOnce ? 'uploads' : 'attachments');
  const [files, setFiles] = useState(recovered ?? start);
  useEffect(() => keep(files.length > 0 && !atOnce ? files : undefined), [files, atOnce, keep]);
  const [states, setStates] = useState<Record<string, Omit<Upload, 'file'>>>({});
  const [problem, setProblem] = useState<string>();
  const sent = useRef(new Map<string, { result: Promise<FileItem>; stop: AbortController }>());

  const items = files.map((file): Upload => ({ file, ...states[file.id] }));
  // After a lost reply the request may already have the form's own files.
  const others = request?.files.filter(({ id }) => items.every(({ savedAs }) => savedAs !== id)) ?? [];
  const count = files.length + others.filter(({ hidden }) => !hidden).length;
  const setUploadState = ({ id }: LocalFile, state: Omit<Upload, 'file'>) =>
    setStates((all) => ({ ...all, [id]: state }));
  const drop = ({ id }: LocalFile) => setFiles((all) => all.filter((file) => file.id !== id));

  async function transfer(file: LocalFile, signal: AbortSignal) {
    setUploadState(file, { progress: 0 });
    try {
      const saved = await calls.upload(file, atOnce ? request?.id : undefined, {
        signal,
        onProgress: (progress) => setUploadState(file, { progress }),
      });
      setUploadState(file, { savedAs: saved.id });
      if (atOnce) drop(file);
      return saved;
    } catch (failure) {
      sent.current.delete(file.id);
      setUploadState(file, { failure });
      throw failure;
    }
  }

  /** Sends a file once, however often its form is tried. Returns null if that fails, which the file then shows. */
  function send(file: LocalFile): Promise<FileItem | null> {
    const stop = new AbortController();
    const sending = sent.current.get(file.id) ?? { result: transfer(file, stop.signal), stop };
    sent.current.set(file.id, sending);
    return sending.result.catch(() => null);
  }

  function accept(picked: LocalFile[]) {
    const limited = request !== undefined || !atOnce;
    const accepted: LocalFile[] = [];
    const refusals: string[] = [];
    for (const file of picked) {
      const refusal =
        check(file, [...files, ...accepted]) ??
        (limited ? checkRequestFileCount(count + accepted.length + 1) : undefined);
      if (refusal) refusals.push(labelled(file.name, showMessage(refusal.message)));
      else accepted.push(file);
    }
    setProblem(refusals.join('\n'));
    setFiles((all) => [...all, ...accepted]);
    if (atOnce) for (const file of accepted) void send(file);
  }

  /** A try whose reply was lost may have attached the file to the request. In that case it is not deleted. */
  function deleteIfPrivate(saved: FileItem) {
    // If this fails, the file stays among the person's private ones, where they can delete it.
    return calls.remove(saved, { onlyPrivate: true }).catch(() => undefined);
  }

  async function sendEach(except?: LocalFile) {
    const wanted = files.filter(({ id }) => id !== except?.id);
    const results = await Promise.all(wanted.map(async (file) => ({ file, saved: await send(file) })));
    return results.map(({ file, saved }) => {
      if (!saved) throw new Error(t('files.notAllSent'));
      return { file, saved };
    });
  }

  return {
    files,
    items,
    /** The request's files that did not come from this form. */
    others,
    count,
    /** Why the last pick was refused. */
    problem,
    add: (picking: Promise<LocalFile[]>) => picking.then(accept, (failure: unknown) => setProblem(messageOf(failure))),
    retry: (file: LocalFile) => void send(file),

    remove: (file: LocalFile) => {
      const sending = sent.current.get(file.id);
      sending?.stop.abort();
      sending?.result.then(deleteIfPrivate, () => undefined);
      drop(file);
    },

    /** Returns the ids to name in the form's `fileIds`. `except` is a file that the form sends by itself. */
    sendAll: async (except?: LocalFile) => (await sendEach(except)).map(({ saved }) => saved.id),
    sendEach,

    /** Attaches a file that was picked for a retry, when it turns out that the first try was already saved. */
    attachLate: async (file: LocalFile, saved: FileItem, requestId: string) => {
      const options = { signal: new AbortController().signal, onProgress: () => undefined };
      await calls.upload({ ...file, id: `${file.id}/${requestId}` }, requestId, options);
      await deleteIfPrivate(saved);
    },
  };
}
