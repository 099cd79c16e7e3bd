import fc from 'fast-check';

/** Choices that are drawn from fast-check's stream of numbers, so that each can depend on what has happened so far. */
export function diceFrom(seed) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.nat(), { noHistory: true }), { seed, numRuns: 1, unbiased: true });
  const below = (bound) => numbers.next().value % bound;
  const pick = (choices) => choices[below(choices.length)];
  return {
    below,
    pick,
    chance: (percent) => below(100) < percent,
    weighted: (choices) => pick(choices.flatMap((choice) => Array(choice.weight).fill(choice))),
  };
}
