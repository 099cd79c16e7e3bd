import { invalid, type Page, type PageQuery } from '@countersign/core';
import * as z from 'zod';
import { msg } from '../messages';
import { Refused } from './refused';

export const sequence = z.int().min(0);

/** PostgreSQL fails on text that holds a NUL. */
export const sortText = z.string().refine((key) => !key.includes('\0'));

/** Where the previous page ended. */
export function readCursor<Position>(
  { cursor }: Pick<PageQuery, 'cursor'>,
  shape: z.ZodType<Position>,
): Position | undefined {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refused(invalid('cursor', msg('httpProblem.badCursor')));
  }
}

/** Takes up to one row more than the limit, which tells that there is a next page. */
export function toPage<Found, Item>(
  rows: readonly Found[],
  { limit }: Pick<PageQuery, 'limit'>,
  positionOf: (row: Found) => unknown,
  toItem: (row: Found) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(positionOf(last))).toString('base64url'),
  };
}

/** For a list that is never longer than one page. */
export const onePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
