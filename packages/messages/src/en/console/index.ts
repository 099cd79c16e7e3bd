export * from './audit-page';
export * from './import-page';
