import { checkRequestFileCount, checkUpload, type FileItem, type RequestDetail } from '@countersign/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@/device/types';
import { messageOf } from '@/queries/failures';
import { useFileCalls } from '@/queries/files';

export interface Upload {
  file: LocalFile;
  /** From 0 to 1 while it is being sent. */
  progress?: number;
  failure?: unknown;
}

export type Uploads = ReturnType<typeof useUploads>;

interface UploadPlan {
  /** The request that the files are for, whose own files count towards the limit. */
  request?: RequestDetail;
  start?: LocalFile[];
  /** Sends each file as it is picked. Otherwise files stay on the device until their form is sent. */
  atOnce?: boolean;
}

/** Files on their way from this device to the server. */
export function useUploads({ request, start = [], atOnce }: UploadPlan) {
  const { t } = useTranslation();
  const calls = useFileCalls();
  const [files, setFiles] = useState(start);
  const [states, setStates] = useState<Record<string, Omit<Upload, 'file'>>>({});
  const [problem, setProblem] = useState<string>();
  const sent = useRef(new Map<string, { result: Promise<FileItem>; stop: AbortController }>());

  const count = files.length + (request?.files.filter(({ hidden }) => !hidden).length ?? 0);
  const note = ({ id }: LocalFile, state: Omit<Upload, 'file'>) => setStates((all) => ({ ...all, [id]: state }));
  const drop = ({ id }: LocalFile) => setFiles((all) => all.filter((file) => file.id !== id));

  async function transfer(file: LocalFile, signal: AbortSignal) {
    note(file, { progress: 0 });
    try {
      const saved = await calls.upload(file, atOnce ? request?.id : undefined, {
        signal,
        onProgress: (progress) => note(file, { progress }),
      });
      note(file, {});
      if (atOnce) drop(file);
      return saved;
    } catch (failure) {
      sent.current.delete(file.id);
      note(file, { failure });
      throw failure;
    }
  }

  /** Sends a file once, however often its form is tried. Gives null if that fails, which the file then shows. */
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
      const refusal = checkUpload(file) ?? (limited ? checkRequestFileCount(count + accepted.length + 1) : undefined);
      if (refusal) refusals.push(`${file.name}: ${refusal.message}`);
      else accepted.push(file);
    }
    setProblem(refusals.join('\n'));
    setFiles((all) => [...all, ...accepted]);
    if (atOnce) for (const file of accepted) void send(file);
  }

  return {
    files,
    items: files.map((file): Upload => ({ file, ...states[file.id] })),
    count,
    /** Why the last pick was refused. */
    problem,
    add: (picking: Promise<LocalFile[]>) => picking.then(accept, (failure: unknown) => setProblem(messageOf(failure))),
    retry: (file: LocalFile) => void send(file),

    remove: (file: LocalFile) => {
      const sending = sent.current.get(file.id);
      sending?.stop.abort();
      // If this fails, the file stays among the person's private ones, where they can delete it.
      sending?.result.then(calls.remove).catch(() => undefined);
      drop(file);
    },

    /** Gives the ids to name in the form's `fileIds`. */
    sendAll: async () => {
      const saved = (await Promise.all(files.map(send))).filter((file) => file !== null);
      if (saved.length < files.length) throw new Error(t('files.notAllSent'));
      return saved.map(({ id }) => id);
    },
  };
}
