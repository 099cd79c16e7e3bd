import type { ConsolePage } from '../shell/page';

export const REPORT_PAGES: ConsolePage[] = [];
