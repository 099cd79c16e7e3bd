export * from './administration';
export * from './operator';
export * from './purchasing';
