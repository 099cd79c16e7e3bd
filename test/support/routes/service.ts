export const PUBLIC = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /console',
  'GET /console/*',
  'GET /health',
  'GET /installation',
];

export const ACCESS = `
  req oth pre buy app fin adm
  403 403 403 403 403 403 ok   GET /metrics
`;
