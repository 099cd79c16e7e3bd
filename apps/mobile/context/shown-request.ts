import type { ExpectedDelivery, RequestDetail } from '@countersign/core';
import { createContext } from 'react';

/** A whole request, or the part of it that goods-in sees. */
export type ShownRequest = RequestDetail | ExpectedDelivery;

export const isDetail = (request: ShownRequest): request is RequestDetail => 'timeline' in request;

/** The request that a screen is about. Every form on the screen follows it. */
export const ShownRequestContext = createContext<ShownRequest | null>(null);
