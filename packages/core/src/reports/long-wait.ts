export const LONG_WAIT_DAYS = 3;
