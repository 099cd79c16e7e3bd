import type { RequestDetail } from '@countersign/core';
import { createContext } from 'react';

/** The request that a screen is about. Every form on the screen follows it. */
export const ShownRequestContext = createContext<RequestDetail | null>(null);
