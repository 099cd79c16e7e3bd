import { messageFormats } from '@countersign/core';
import { createTranslator } from '@countersign/messages';
import * as commands from '@countersign/messages/en/commands';
import * as server from '@countersign/messages/en/server';
import * as shared from '@countersign/messages/en/shared';

export const ENGLISH = { ...shared, ...server, ...commands };

/** For commands, logs and webhooks, which are always in English. Everything else takes `translatorFor`. */
export const t = createTranslator(ENGLISH, messageFormats());
