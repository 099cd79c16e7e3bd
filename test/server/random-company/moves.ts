import { APPROVAL_MOVES } from './approval-moves';
import { FINANCE_MOVES } from './finance-moves';
import { FULFILMENT_MOVES } from './fulfilment-moves';
import { ORDER_MOVES } from './order-moves';
import { REVIEW_MOVES } from './review-moves';

/**
 * One move for each button. `on` names the list that holds its item, and `fits` rules out the scenes in which its call
 * would mean another button. `attempt` draws an input, and gives whether that is `malformed` or else `valid` by the
 * rules, the code of its `refusal` where only one fits, the client's `call`, and how to `apply` a success to the test's
 * record.
 */
export const MOVES = [...APPROVAL_MOVES, ...REVIEW_MOVES, ...FULFILMENT_MOVES, ...ORDER_MOVES, ...FINANCE_MOVES];

/** Every way in which these people could try a move on a request. */
export function scenesFor({ on, fits = () => true }, company, people, request) {
  const items = on ? request[on] : [undefined];
  return people.flatMap((person) => items.map((item) => ({ company, person, request, item }))).filter(fits);
}
