import { expect, test } from 'vitest';
import { withSteadyShapes } from './steady-shapes';

test('only object literals that add to a leading spread are changed', () => {
  const untouched = 'const { ...a } = { ...b }; ({ ...a } = { c, ...d }); f(...a, [...b, c], "{ ...a, b }");';
  expect(withSteadyShapes(untouched)).toBe(untouched);
  expect(withSteadyShapes('x = { ...a, b: { ...c, ...d } };')).toBe(
    'x = { ...null, ...a, b: { ...null, ...c, ...d } };',
  );
});
