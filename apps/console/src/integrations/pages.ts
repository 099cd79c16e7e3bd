import type { ConsolePage } from '../shell/page';

export const INTEGRATION_PAGES: ConsolePage[] = [];
