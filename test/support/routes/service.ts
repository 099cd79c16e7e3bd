export const PUBLIC = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /console',
  'GET /console/*',
  'GET /health',
  'GET /installation',
];
