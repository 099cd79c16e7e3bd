import { ConfirmationSheet } from './ConfirmationSheet';
import { EndOrderSheet } from './EndOrderSheet';
import { ReorderSheet } from './ReorderSheet';

/** By the names that the table of actions gives them. */
export const ORDER_SHEETS = { confirmation: ConfirmationSheet, ending: EndOrderSheet, reorder: ReorderSheet };
