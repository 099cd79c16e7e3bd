import { SCORES } from '../stories';

// A batch answers for each of its requests, so the call itself is open to everyone.
export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /home/next
  ok  ok  ok  ok  ok  ok  ok   GET /approvals
  ok  ok  ok  ok  ok  ok  ok   POST /approvals
  ok  ok  ok  ok  ok  ok  ok   GET /evaluations/waiting
  ok  ok  ok  ok  ok  ok  ok   POST /evaluations
`;

export const goodCalls = ({ approver, buyer, offered, paid }) => ({
  async 'POST /approvals'() {
    const { id, version } = await offered();
    return { as: approver, body: { requests: [{ requestId: id, version, action: 'select_offer' }] } };
  },
  async 'POST /evaluations'() {
    const { id, version } = await paid();
    return { as: buyer, body: { ...SCORES, requests: [{ requestId: id, version }] } };
  },
});
