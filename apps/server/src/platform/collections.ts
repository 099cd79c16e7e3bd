// Only for released migrations, which are never edited. Other code imports it from core.
export { groupBy } from '@countersign/core';
