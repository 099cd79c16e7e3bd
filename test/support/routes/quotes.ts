export const PUBLIC = ['GET /quote/:token', 'POST /quote/:token', 'GET /quote/:token/files/:fileId'];
