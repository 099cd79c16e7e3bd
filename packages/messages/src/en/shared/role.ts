export const role = {
  requester: 'Requester',
  pre_approver: 'Pre-approver',
  buyer: 'Buyer',
  final_approver: 'Final approver',
  finance: 'Finance',
  auditor: 'Auditor',
  admin: 'Administrator',
  receiver: 'Receiver',
} as const;
