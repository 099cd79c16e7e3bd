import { closeSync, fstatSync, openSync, read } from 'node:fs';
import { promisify } from 'node:util';

const MAX_FILES = 128;
const MAX_BYTES = 8 * 1024 * 1024;

export type Content = Buffer | NodeJS.ErrnoException;

const readInto = promisify(read);

/**
 * Each item with its file's content, or with why that cannot be read. Several files are under way at once, since
 * waiting for the disk takes far longer than reading. `readFile` would make four trips to another thread for each.
 */
export async function* readingAhead<Item>(
  items: AsyncIterable<Item>,
  pathOf: (item: Item) => string,
): AsyncGenerator<[Item, Content]> {
  let bytesHeld = 0;

  async function contentOf(path: string): Promise<Buffer> {
    const file = openSync(path, 'r');
    try {
      const content = Buffer.allocUnsafe(fstatSync(file).size);
      bytesHeld += content.length;
      let filled = 0;
      while (filled < content.length) {
        const { bytesRead } = await readInto(file, content, filled, content.length - filled, filled);
        if (bytesRead === 0) break;
        filled += bytesRead;
      }
      return content.subarray(0, filled);
    } finally {
      closeSync(file);
    }
  }

  const withContent = async (item: Item): Promise<[Item, Content]> => [
    item,
    await contentOf(pathOf(item)).catch((failure: unknown) => failure as NodeJS.ErrnoException),
  ];

  const underWay: Promise<[Item, Content]>[] = [];
  for await (const item of items) {
    if (underWay.push(withContent(item)) < MAX_FILES && bytesHeld < MAX_BYTES) continue;
    yield* underWay.splice(0);
    bytesHeld = 0;
  }
  yield* underWay;
}
