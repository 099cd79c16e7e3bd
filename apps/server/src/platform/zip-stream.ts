import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

export interface ZipEntry {
  path: string;
  content: Readable;
  modifiedAt: Date;
}

/**
 * Takes each entry only once the one before has been read, so a slow download holds little in memory. Nothing is
 * compressed, since PDFs, pictures and office documents already are. A failure destroys the stream.
 */
export async function zipStream(entries: AsyncIterable<ZipEntry>, signal: AbortSignal): Promise<Readable> {
  const { default: yazl } = await import('yazl');
  const zip = new yazl.ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());

  // yazl keeps what it is given until the end, so it gets each stream through a queue that forgets it.
  const waiting: Readable[] = [];
  function handOver(take: (failure: null, content: Readable) => void) {
    const content = waiting.shift();
    if (content) take(null, content);
  }

  async function fill() {
    for await (const { path, content, modifiedAt } of entries) {
      waiting.push(content);
      zip.addReadStreamLazy(path, { mtime: modifiedAt, compress: false }, handOver);
      await finished(content, { signal }).finally(() => content.destroy());
    }
    zip.end();
  }
  fill().catch((failure: unknown) => output.destroy(signal.aborted ? undefined : (failure as Error)));
  return output;
}
