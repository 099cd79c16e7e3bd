export * from './formats';
export * from './kinds';
export * from './reading';
export * from './schemas';
export type { Cell, SheetRow } from './sheet';
export { changedFields, isNumeric, valuesOf, writeCell } from './values';
