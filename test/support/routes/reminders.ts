export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /me/mail
  ok  ok  ok  ok  ok  ok  ok   PUT /me/mail
  ok  ok  ok  ok  ok  ok  ok   PUT /me/language
`;

export const goodCalls = () => ({
  'PUT /me/mail': () => ({ body: { timing: 'at_once' } }),
  'PUT /me/language': () => ({ body: { language: 'en' } }),
});
