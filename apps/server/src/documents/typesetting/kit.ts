import { dirname, join } from 'node:path';
import { HEAVY_WORK_THREAD } from '../../paths';

const BUILD = dirname(HEAVY_WORK_THREAD);

export const TYPESETTER = join(BUILD, 'typesetter.js');

/** The build gathers the layout and the fonts here. The layout can read no file outside it. */
export const KIT = join(BUILD, 'typesetting');
