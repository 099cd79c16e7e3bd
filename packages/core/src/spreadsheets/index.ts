export {
  ColumnChoices,
  formFieldsOf,
  ImportChoices,
  withChoice,
  withRowKept,
  type OfferedChoice,
  type PickedChoices,
} from './choices';
export * from './bank-account-rows';
export { currencyNamedIn } from './currency-marks';
export * from './formats';
export { furtherBudgetFields, furtherBudgetName, type FurtherBudgets } from './further-budgets';
export * from './kinds';
export * from './read-sheet';
export { costCentreToRow, peopleCell, ruleToRow } from './review-rows';
export { problemAt, type GoodRow } from './rows';
export * from './schemas';
export { HEADER_SEARCH_ROWS, UNCALCULATED, type Cell, type ReadProblem, type Sheet, type SheetRow } from './sheet';
export { rowToSupplierInput, supplierToRow } from './supplier-rows';
export type { ReadingOptions } from './table';
export { changedFields, isNumeric, valuesOf, writeCell } from './values';
export * from './size-limits';
export * from './translate-reading';
export { importVocabulary } from './vocabulary';
export { sheetWords } from './words';
