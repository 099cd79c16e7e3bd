import type { Reaction } from '../requests/saved';

export const mailInvitations: Reaction = () => Promise.resolve();
