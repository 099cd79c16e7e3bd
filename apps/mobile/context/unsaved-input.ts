import { createContext } from 'react';

/** What people have entered on one screen, by the name of the form that holds it. */
export interface UnsavedInput {
  latest: Map<string, unknown>;
  /** What the forms held when the screen crashed, until they open again. */
  beforeCrash: Map<string, unknown>;
}

export const UnsavedInputContext = createContext<UnsavedInput | null>(null);
