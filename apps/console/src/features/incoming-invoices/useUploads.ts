import { useEffect, useRef, useState } from 'react';
import { api, isUnanswered, refreshAll } from '../../services/api';

const AT_ONCE = 3;

export interface Uploads {
  total: number;
  done: number;
  added: number;
  repeated: number;
  /** `retry` is the file, if it failed only for want of an answer. */
  problems: { name: string; message: string; retry?: File }[];
}

const NONE: Uploads = { total: 0, done: 0, added: 0, repeated: 0, problems: [] };

async function upload(file: File, onProgress: (share: number) => void): Promise<Omit<Uploads, 'total' | 'done'>> {
  const form = new FormData();
  form.set('file', file);
  try {
    return await api.incomingInvoices.add(form, {}, { onProgress });
  } catch (failure) {
    const problem = { name: file.name, message: (failure as Error).message };
    return { added: 0, repeated: 0, problems: [isUnanswered(failure) ? { ...problem, retry: file } : problem] };
  }
}

/** Sends files a few at a time. Files that are added meanwhile join the batch. */
export function useUploads() {
  const [uploads, setUploads] = useState(NONE);
  const [sending, setSending] = useState<Record<number, number>>({});
  const queue = useRef({ files: [] as File[], lanes: new Set<number>() });
  useEffect(() => () => void queue.current.files.splice(0), []);

  async function runLane(lane: number) {
    const { files, lanes } = queue.current;
    const noteProgress = (share: number) => setSending((shares) => ({ ...shares, [lane]: share }));
    lanes.add(lane);
    for (let file = files.shift(); file; file = files.shift()) {
      const { added, repeated, problems } = await upload(file, noteProgress);
      noteProgress(0);
      setUploads((before) => ({
        total: before.total,
        done: before.done + 1,
        added: before.added + added,
        repeated: before.repeated + repeated,
        problems: [...before.problems, ...problems],
      }));
    }
    lanes.delete(lane);
    if (lanes.size === 0) await refreshAll();
  }

  function add(chosen: File[]) {
    const { files, lanes } = queue.current;
    const isNewBatch = lanes.size === 0;
    setUploads((before) =>
      isNewBatch ? { ...NONE, total: chosen.length } : { ...before, total: before.total + chosen.length },
    );
    files.push(...chosen);
    for (let lane = 0; lane < AT_ONCE; lane++) if (!lanes.has(lane) && files.length > 0) void runLane(lane);
  }

  // Sending a file counts as half of its work, and reading it as the other half.
  const underWay = Object.values(sending).reduce((sum, share) => sum + share / 2, 0);
  return { ...uploads, add, busy: uploads.done < uploads.total, share: (uploads.done + underWay) / uploads.total };
}
