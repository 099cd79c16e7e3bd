import { messageFormats } from '@countersign/core';
import { createTranslator } from '@countersign/messages';
import * as pages from '@countersign/messages/en/console';
import * as shared from '@countersign/messages/en/shared';
import { LOCALE } from './format';

export const t = createTranslator({ ...shared, ...pages }, messageFormats(LOCALE));
