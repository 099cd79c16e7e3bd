import { dirname, join } from 'node:path';
import { HEAVY_WORK_THREAD } from '../../paths';

/** The build gathers the layout and the fonts here. Typst can read no file outside it. */
export const KIT = join(dirname(HEAVY_WORK_THREAD), 'typesetting');
