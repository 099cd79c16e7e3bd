export const usersPage = {
  title: 'Users',
  counts_one: '{{count, number}} person',
  counts_other: '{{count, number}} people',
  active_one: '{{count, number}} active',
  active_other: '{{count, number}} active',
  roles: 'Roles',
  approvalLimit: 'Approval limit',
  addUser: 'Add user',
  searchHint: 'Name, e-mail or department',
  anyRole: 'Any role',
} as const;
