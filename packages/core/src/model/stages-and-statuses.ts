/** The stages at which a request can wait for someone, in order. */
export const WORKING_STAGES = [
  'request',
  'pre_approval',
  'offer',
  'final_approval',
  'delivery',
  'finance',
  'evaluation',
] as const;
export type WorkingStage = (typeof WORKING_STAGES)[number];

export const STAGES = [...WORKING_STAGES, 'done'] as const;
export type Stage = (typeof STAGES)[number];

export const STATUSES = ['draft', 'pending', 'approved', 'rejected', 'cancelled', 'closed'] as const;
export type Status = (typeof STATUSES)[number];

const UNDECIDED_STAGES = ['pre_approval', 'offer', 'final_approval'] as const;

/** The stages at which a request can have each status. Rejecting and cancelling leave the stage as it was. */
export const STAGES_BY_STATUS: Record<Status, readonly Stage[]> = {
  draft: ['request'],
  pending: UNDECIDED_STAGES,
  approved: ['delivery', 'finance', 'evaluation'],
  rejected: UNDECIDED_STAGES,
  cancelled: ['request', ...UNDECIDED_STAGES],
  closed: ['done'],
};
