import { on } from '../request-call';

export const ACCESS = `
  req oth pre buy app fin adm
  404 404 403 ok  403 404 403  POST /requests/:id/split
  404 404 403 ok  403 403 403  POST /requests/:id/{confirm-order,change-order,withdraw-change,end-order,reorder}
  404 404 403 403 ok  403 403  POST /requests/:id/decide-change
  404 404 403 ok  403 403 403  POST /requests/:id/returns
  404 404 403 ok  403 403 403  POST /requests/:id/returns/:itemId/void
  403 403 403 ok  403 403 ok   GET /expected-deliveries
  403 403 403 ok  403 403 ok   GET /expected-deliveries/:id
`;

export function goodCalls({ buyer, approver, day, preApproved, approved, delivered }) {
  const comment = { comment: 'As agreed' };
  const oneMore = ({ lines }) => ({ amount: '1250', lines: [{ lineId: lines[0].id, quantity: '4' }], ...comment });
  const oneBack = ({ lines }) => ({
    returnedOn: day(),
    lines: [{ lineId: lines[0].id, quantity: '1' }],
    replacement: true,
    ...comment,
  });

  const placed = async () => buyer.requests.markOrdered(await approved(), {});
  const changing = () => approved().then((request) => buyer.requests.changeOrder(request, oneMore(request)));
  const ended = async () => buyer.requests.endOrder(await approved(), comment);
  const sentBack = () => delivered().then((request) => buyer.requests.returnGoods(request, oneBack(request)));

  return {
    'POST /requests/:id/split': on(preApproved, buyer, ({ lines }) => ({ parts: [{ lineIds: [lines[1].id] }] })),
    'POST /requests/:id/confirm-order': on(placed, buyer, { deliveryOn: day(5), ...comment }),
    'POST /requests/:id/change-order': on(approved, buyer, oneMore),
    'POST /requests/:id/withdraw-change': on(changing, buyer, comment),
    'POST /requests/:id/decide-change': on(changing, approver, { outcome: 'approved' }),
    'POST /requests/:id/end-order': on(approved, buyer, comment),
    'POST /requests/:id/reorder': on(ended, buyer, {}),
    'POST /requests/:id/returns': on(delivered, buyer, oneBack),
    'POST /requests/:id/returns/:itemId/void': on(sentBack, buyer, comment, ({ returns }) => returns),
    'GET /expected-deliveries/:id': on(approved, buyer),
  };
}
