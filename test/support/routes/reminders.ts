export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /me/mail
  ok  ok  ok  ok  ok  ok  ok   PUT /me/mail
`;

export const goodCalls = () => ({ 'PUT /me/mail': () => ({ body: { timing: 'at_once' } }) });
