import { fileURLToPath } from 'node:url';

// This file lies one folder below the workspace both as source and once built.
const near = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const LOGO_IMAGE = near('../assets/logo.png');
export const MAIL_THREAD = near('../dist/mail-thread.js');
export const HEAVY_WORK_THREAD = near('../dist/heavy-work-thread.js');
export const APP_BUILD = near('../../mobile/dist');
export const CONSOLE_BUILD = near('../../console/dist');
