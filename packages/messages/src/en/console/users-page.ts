export const usersPage = {
  title: 'Users',
  counts_one: '{{count, number}} person · {{active, number}} active',
  counts_other: '{{count, number}} people · {{active, number}} active',
  roles: 'Roles',
  approvalLimit: 'Approval limit',
  addUser: 'Add user',
  searchHint: 'Name, e-mail or department',
  anyRole: 'Any role',
} as const;
