export * from './field-errors';
export * from './languages';
export * from './message';
export * from './translator';
