export const rebuild = {} as const;
