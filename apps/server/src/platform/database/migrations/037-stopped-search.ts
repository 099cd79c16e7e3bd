import { isStopped, withSearchTags, type Stage, type Status } from '@countersign/core';
import { batchesOf } from '../tables/batches';
import type { Migration } from './tools';

interface Stored {
  requests: { seq: number; status: Status; stage: Stage };
  requestSearchTexts: { seq: number; text: string };
}

export const stoppedSearch: Migration = async ({ searchTools, convert }) => {
  await searchTools.createIndex('requestSearchStoppedIndex');
  await convert<Stored>(async (db) => {
    for await (const requests of batchesOf(db, 'requests', ['seq'])) {
      const seqs = requests.filter(isStopped).map(({ seq }) => seq);
      if (seqs.length === 0) continue;
      const stopped = await db
        .selectFrom('requests')
        .innerJoin('requestSearchTexts', 'requestSearchTexts.seq', 'requests.seq')
        .select(['requests.seq', 'status', 'stage', 'text'])
        .where('requests.seq', 'in', seqs)
        .orderBy('requests.seq')
        .execute();
      await searchTools.addToIndex(
        'requestSearchStoppedIndex',
        stopped.map((request) => ({ seq: request.seq, text: withSearchTags(request.text, request) })),
      );
    }
  });
};
