import * as z from 'zod';
import { pageOf } from './common';
import { RequestRow } from './request-views';

export const RequestPage = pageOf(RequestRow).extend({
  nextUpdatedSince: z.string().optional().describe('On the last page of a call with `updatedSince`.'),
});
export type RequestPage = z.infer<typeof RequestPage>;
