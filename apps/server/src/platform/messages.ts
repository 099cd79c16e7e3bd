import { messageFormats } from '@countersign/core';
import { createTranslator, messageMaker } from '@countersign/messages';
import * as commands from '@countersign/messages/en/commands';
import * as server from '@countersign/messages/en/server';
import * as shared from '@countersign/messages/en/shared';

const catalogue = { ...shared, ...server, ...commands };

/** Makes a message, to be put into words where it leaves the server. */
export const msg = messageMaker<typeof catalogue>();

/** Words for answers, mails, pages and documents. Call it as they are made, never at the top of a module. */
export const t = createTranslator(catalogue, messageFormats());
