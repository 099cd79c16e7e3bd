import type { Migration } from './tools';

export const dailyUploads: Migration = ({ convert }) =>
  convert((db) =>
    db.schema.createIndex('files_ownerId_uploadedAt').on('files').columns(['ownerId', 'uploadedAt']).execute(),
  );
