import { SCORES } from '../stories';

// A batch answers for each of its requests, so the call itself is open to all who may take such a step.
export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /home/next
  ok  ok  ok  ok  ok  ok  ok   GET /approvals
  403 ok  ok  403 ok  ok  403  POST /approvals
  ok  ok  ok  ok  ok  ok  ok   GET /evaluations/waiting
  403 403 403 ok  403 403 403  POST /evaluations
`;

export const goodCalls = ({ admin, approver, buyer, finance, offered, paid }) => ({
  async 'POST /approvals'() {
    // Owning a cost centre makes finance a reviewer.
    await admin.costCentres.create({ code: crypto.randomUUID(), name: 'Accounts', ownerId: finance.id });
    const { id, version } = await offered();
    return { as: approver, body: { requests: [{ requestId: id, version, action: 'select_offer' }] } };
  },
  async 'POST /evaluations'() {
    const { id, version } = await paid();
    return { as: buyer, body: { ...SCORES, requests: [{ requestId: id, version }] } };
  },
});
