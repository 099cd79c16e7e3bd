import type { SchemaStep } from './tools';

export const dailyUploads: SchemaStep = ({ convert }) =>
  convert((db) =>
    db.schema.createIndex('files_ownerId_uploadedAt').on('files').columns(['ownerId', 'uploadedAt']).execute(),
  );
