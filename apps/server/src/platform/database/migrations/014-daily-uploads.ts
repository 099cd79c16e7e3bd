import type { Migration } from './tools';

export const dailyUploads: Migration = ({ addIndex }) => addIndex('files', 'ownerId, uploadedAt');
