import { Tinypool } from 'tinypool';
import { TYPESETTER } from '../paths';

/** Typst is native code, and only the end of a process gives back the memory that a document this long took. */
const LONG_DOCUMENT_BYTES = 300_000;

const newTypesetter = () =>
  new Tinypool({
    filename: TYPESETTER,
    name: 'typeset',
    runtime: 'child_process',
    serialization: 'advanced',
    env: { RAYON_NUM_THREADS: '1' },
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
    // A process that fails between documents is replaced at the next.
  }).on('error', () => undefined);

/** Each process is a pool of its own, since a shared pool can hand the next document to a process that it is stopping. */
export function openTypesetters() {
  const idle: Tinypool[] = [];
  const busy = new Set<Tinypool>();
  return {
    async run(input: unknown, { signal }: { signal?: AbortSignal }): Promise<Uint8Array> {
      const typesetter = idle.pop() ?? newTypesetter();
      let pdf: Uint8Array | undefined;
      busy.add(typesetter);
      try {
        return (pdf = (await typesetter.run(input, { signal })) as Uint8Array);
      } finally {
        busy.delete(typesetter);
        if (pdf && pdf.length < LONG_DOCUMENT_BYTES) idle.push(typesetter);
        else await typesetter.destroy();
      }
    },
    async destroy(): Promise<void> {
      await Promise.all([...idle, ...busy].map((typesetter) => typesetter.destroy()));
    },
  };
}
