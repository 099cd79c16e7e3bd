export * from './administration';
export * from './purchasing';
