/** The row that a query is sure to find. */
export function only<Found>([row]: readonly Found[]): Found {
  if (row === undefined) throw new Error('A row that must exist is missing');
  return row;
}

/** Naming a column in an update rewrites its indexes even if its value is the same. */
export function changedColumns<Columns extends object>(before: Columns, after: Columns): Partial<Columns> {
  const changes: Partial<Columns> = {};
  for (const column in after) if (after[column] !== before[column]) changes[column] = after[column];
  return changes;
}
