// Core answers in messages. Its tests read them in English, as people do.
import { messageFormats } from '@countersign/core';
import { createTranslator, fromFieldError } from '@countersign/messages';
import * as shared from '@countersign/messages/en/shared';

export const t = createTranslator({ ...shared }, messageFormats());

export const issueText = (issue) => t(fromFieldError(issue.message));
