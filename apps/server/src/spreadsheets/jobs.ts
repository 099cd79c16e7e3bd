export const SPREADSHEET_JOBS = {};
