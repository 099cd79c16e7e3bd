export const auditPage = {} as const;
