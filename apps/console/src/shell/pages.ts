import { REPORT_PAGES } from '../reports/pages';
import { SPREADSHEET_PAGES } from '../spreadsheets/pages';
import type { ConsolePage } from './page';

// In the side bar, reports take 10 to 40, the company's lists 50 to 80, and Import 90.
export const PAGES: ConsolePage[] = [...REPORT_PAGES, ...SPREADSHEET_PAGES];
