import { fileURLToPath } from 'node:url';

/** This file runs from `src/platform/` in tests, and from `dist/` once it is built. */
const WORKSPACE = import.meta.url.replace(/(src\/platform|dist)\/[^/]+$/, '');

const inWorkspace = (path: string) => fileURLToPath(new URL(path, WORKSPACE));

export const LOGO_IMAGE = inWorkspace('assets/logo.png');
export const MAIL_THREAD = inWorkspace('dist/mail-thread.js');
export const WORKER_THREAD = inWorkspace('dist/worker-thread.js');
export const MEMORY_WATCH_THREAD = inWorkspace('dist/memory-watch-thread.js');
export const WORKER_PROCESS = inWorkspace('dist/worker-process.js');
/** The build gathers the PDF layout and the fonts here. The layout can read no file outside it. */
export const TYPESETTING_FOLDER = inWorkspace('dist/typesetting');
export const APP_BUILD = inWorkspace('../mobile/dist');
export const CONSOLE_BUILD = inWorkspace('../console/dist');
