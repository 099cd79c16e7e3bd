export type { CodeOf } from './catalogue-types';
export * from './field-errors';
export * from './message';
export * from './translator';
