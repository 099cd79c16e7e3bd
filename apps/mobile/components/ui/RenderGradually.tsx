import { Children, useDeferredValue, type PropsWithChildren } from 'react';

/** Draws the first few children at once, and those that start out of sight just after the screen has appeared. */
export function RenderGradually({ atOnce = 0, children }: PropsWithChildren<{ atOnce?: number }>) {
  const all = Children.toArray(children);
  const count = useDeferredValue(Infinity, all.length > atOnce ? atOnce : Infinity);
  return all.slice(0, count);
}
