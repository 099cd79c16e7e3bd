import type { Migration } from './tools';

export const offersBySupplier: Migration = async ({ addIndex }) => {
  await addIndex('offers', 'supplierId, createdAt');
};
