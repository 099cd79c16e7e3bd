export * from './field-errors';
export * from './message';
export * from './translator';
