import { v7 } from 'uuid';

/** UUIDs that rise with time, so that their indexes grow at one end. */
export const newId = (): string => v7();
