import type { Reaction } from '../requests/saved';

export const recordWebhooks: Reaction = () => Promise.resolve();
