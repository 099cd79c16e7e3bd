export const role = {
  requester: 'Requester',
  pre_approver: 'Pre-approver',
  buyer: 'Buyer',
  final_approver: 'Final approver',
  finance: 'Finance',
  admin: 'Administrator',
  receiver: 'Receiver',
} as const;
