import { messageMaker } from '@countersign/messages';
import type { Catalogue } from '../services/language';

export { t } from '../services/language';

/** For a constant, which is made before the language is known. Word it with `t` when it is shown. */
export const msg = messageMaker<Catalogue>();
