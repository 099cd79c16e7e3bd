import { field } from '@countersign/core';
import { NIL } from 'uuid';
import * as z from 'zod';

/** An id in a path. One that is malformed names nothing, so it is a 404 like any other. */
export const pathId = field.id().catch(NIL);
export const ById = z.object({ id: pathId });
