import { setApiErrorLanguage } from '@countersign/client';
import { messageFormats } from '@countersign/core';
import { createTranslator, messageMaker } from '@countersign/messages';
import * as pages from '@countersign/messages/en/console';
import * as shared from '@countersign/messages/en/shared';
import { LOCALE } from './format';

const catalogue = { ...shared, ...pages };
setApiErrorLanguage(catalogue);

export const t = createTranslator(catalogue, messageFormats(LOCALE));

/** For a constant, which is made before the language is known. Word it with `t` when it is shown. */
export const msg = messageMaker<typeof catalogue>();
