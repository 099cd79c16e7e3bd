export const ACCESS = `
  req oth pre buy app fin adm
  ok  ok  ok  ok  ok  ok  ok   GET /line-suggestions
  403 403 403 ok  403 403 ok   GET /suppliers/:id/lead-time
`;

export const goodCalls = ({ supplier }) => ({
  'GET /line-suggestions': () => ({ query: { q: 'vice' } }),
  'GET /suppliers/:id/lead-time': () => ({ params: supplier }),
});
