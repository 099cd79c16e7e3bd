import type { ConsolePage } from '../shell/page';

export const SPREADSHEET_PAGES: ConsolePage[] = [];
