export const restoreCheck = {
  leavers: 'Deactivate the people who have left since then. Until you do, they can sign in again.',
  settings: 'Repeat later changes to roles, limits, deputies, suppliers, sign-in and settings.',
  records:
    'Record again what was ordered, delivered, invoiced or paid since then, so that nothing is ordered or paid twice.',
  stoppedRequests: 'Reject or cancel again the requests that were stopped since then.',
} as const;
